import type { Exclusion } from "@ringnote/domains/capture/exclusion";
import { formatPhoneNumber } from "@ringnote/domains/phone/formatPhoneNumber";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { t } from "../../../i18n";
import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { EmptyState } from "../../components/EmptyState";
import { FloatingButton } from "../../components/FloatingButton";
import type { IconName } from "../../components/Icon";
import { IconButton } from "../../components/IconButton";
import { ListScaffold } from "../../components/ListScaffold";
import { Row } from "../../components/Row";
import { RowGroupItem } from "../../components/RowGroup";
import { showErrorSnackbar, showSnackbar } from "../../components/Snackbar";
import { StackHeader } from "../../components/StackHeader";
import { useActivity } from "../../hooks/useActivity";
import { useRuntime } from "../../hooks/useRuntime";
import { useMembership } from "../../hooks/useSession";
import { SPACING } from "../../theme/metrics";
import { AddExclusionSheet } from "./AddExclusionSheet";

const TYPE_ICONS: Record<Exclusion["type"], IconName> = {
  phone: "phone-outline",
  email: "email-outline",
  domain: "web",
};

const ExclusionRow = ({ exclusion }: { exclusion: Exclusion }): ReactElement => {
  const { activity } = useRuntime();
  const { region } = useMembership().member;
  const value =
    exclusion.type === "phone" ? formatPhoneNumber(exclusion.value, region) : exclusion.value;

  const removeExclusion = (): Promise<void> =>
    activity.removeExclusion(exclusion.value).then(
      () =>
        showSnackbar(t("settings.exclusions.removed", { value }), {
          onUndo: () => activity.addExclusion(exclusion).catch(showErrorSnackbar),
        }),
      showErrorSnackbar,
    );

  return (
    <Row
      leading={<Avatar icon={TYPE_ICONS[exclusion.type]} />}
      title={value}
      subtitle={exclusion.label}
      trailing={
        <IconButton
          icon="close"
          color="onSurfaceVariant"
          label={t("settings.exclusions.remove", { value })}
          onPress={removeExclusion}
        />
      }
    />
  );
};

export const ExclusionsScreen = (): ReactElement => {
  const exclusions = useActivity((state) => state.exclusions);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <ListScaffold
        header={<StackHeader title={t("settings.exclusions.title")} />}
        floatingButton={
          <FloatingButton
            icon="plus"
            label={t("settings.exclusions.add")}
            onPress={() => setIsAdding(true)}
          />
        }
        data={exclusions}
        keyExtractor={({ value }) => value}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === exclusions.length - 1}>
            <ExclusionRow exclusion={item} />
          </RowGroupItem>
        )}
        ListHeaderComponent={
          exclusions.length > 0 ? (
            <AppText variant="secondary" style={styles.intro}>
              {t("settings.exclusions.intro")}
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="phone-off-outline"
            title={t("settings.exclusions.emptyTitle")}
            message={t("settings.exclusions.emptyMessage")}
          />
        }
      />
      <AddExclusionSheet isVisible={isAdding} onDismiss={() => setIsAdding(false)} />
    </>
  );
};

const styles = StyleSheet.create({
  intro: { paddingHorizontal: SPACING.xs, paddingBottom: SPACING.md },
});
