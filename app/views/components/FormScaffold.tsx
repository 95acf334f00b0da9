import { useNavigation, usePreventRemove } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { t } from "../../i18n";
import { SPACING } from "../theme/metrics";
import { confirmAction } from "./ConfirmDialog";
import { DetailScaffold, type DetailScaffoldProps } from "./DetailScaffold";

type FormScaffoldProps = DetailScaffoldProps & {
  /** Asks before the user leaves. It must be false while a save that navigates is in progress. */
  hasUnsavedChanges?: boolean;
};

export const FormScaffold = ({
  hasUnsavedChanges = false,
  contentStyle,
  ...scaffoldProps
}: FormScaffoldProps): ReactElement => {
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t("common.discard.title"),
      message: t("common.discard.message"),
      confirmLabel: t("common.discard.confirm"),
      cancelLabel: t("common.discard.cancel"),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return <DetailScaffold {...scaffoldProps} contentStyle={[styles.content, contentStyle]} />;
};

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingTop: SPACING.xs },
});
