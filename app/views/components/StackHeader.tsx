import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../i18n";
import { SPACING } from "../theme/metrics";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

type StackHeaderProps = {
  title: string;
  action?: ReactNode;
  /** Default: go back in the navigation stack. */
  onBack?: () => void;
  /** Controls that stay below the title while the content scrolls. */
  children?: ReactNode;
};

export const StackHeader = ({
  title,
  action,
  onBack,
  children,
}: StackHeaderProps): ReactElement => {
  const navigation = useNavigation();
  return (
    <View>
      <View style={styles.titleRow}>
        <IconButton
          icon="arrow-left"
          label={t("common.back")}
          onPress={onBack ?? (() => navigation.goBack())}
        />
        <AppText variant="heading" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      {children ? <View style={styles.controls}>{children}</View> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  titleRow: { flexDirection: "row", alignItems: "center", gap: 6, padding: 6 },
  title: { flex: 1 },
  controls: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
