import { displayNameSchema } from "@ringnote/domains/accounts/forms";
import { useState, type ReactElement } from "react";
import { t } from "../../../i18n";
import { BusyOverlay } from "../../components/BusyOverlay";
import { DetailScaffold } from "../../components/DetailScaffold";
import { Footnote } from "../../components/Footnote";
import { NameSheet } from "../../components/NameSheet";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";
import { StackHeader } from "../../components/StackHeader";
import { useAccountActions } from "../../hooks/useAccountActions";
import { useActivity } from "../../hooks/useActivity";
import { useMembership } from "../../hooks/useSession";
import type { RootScreenProps } from "../../navigation/types";
import { formatRegion, getTimezoneName } from "./locationOptions";
import { SimRow } from "./SimRow";
import { useUpdateProfile } from "./useUpdateProfile";

export const SettingsScreen = ({ navigation }: RootScreenProps<"Settings">): ReactElement => {
  const { member } = useMembership();
  const updateProfile = useUpdateProfile();
  const account = useAccountActions();
  const exclusionCount = useActivity((state) => state.exclusions.length);
  const hasSimChoice = useActivity(
    (state) => state.sims.length > 1 || state.selectedSimId !== null,
  );
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <DetailScaffold header={<StackHeader title={t("settings.title")} />}>
      <RowGroup>
        <Row
          icon="link-variant"
          title={t("connections.title")}
          onPress={() => navigation.navigate("Connections")}
        />
        <Row
          icon="bell-outline"
          title={t("settings.notifications.title")}
          onPress={() => navigation.navigate("Notifications")}
        />
        <Row
          icon="phone-off-outline"
          title={t("settings.exclusions.title")}
          value={exclusionCount > 0 ? String(exclusionCount) : undefined}
          onPress={() => navigation.navigate("Exclusions")}
        />
        <Row
          icon="shield-check-outline"
          title={t("settings.permissions.title")}
          onPress={() => navigation.navigate("Permissions")}
        />
        {hasSimChoice && <SimRow />}
      </RowGroup>

      <SectionTitle title={t("settings.sections.profile")} />
      <RowGroup>
        <Row
          icon="account-outline"
          title={t("settings.name")}
          value={member.displayName}
          onPress={() => setIsRenaming(true)}
        />
        <Row
          icon="web"
          title={t("settings.region")}
          value={formatRegion(member.region)}
          onPress={() => navigation.navigate("Region")}
        />
        <Row
          icon="clock-outline"
          title={t("settings.timezone")}
          value={getTimezoneName(member.timezone)}
          onPress={() => navigation.navigate("Timezone")}
        />
      </RowGroup>
      <Footnote text={t("settings.regionHint")} />

      <SectionTitle title={t("settings.sections.account")} />
      <RowGroup>
        <Row
          icon="comment-text-outline"
          title={t("settings.feedback.title")}
          onPress={() => navigation.navigate("Feedback")}
        />
        <Row
          icon="logout"
          title={t("settings.signOut.title")}
          trailing={null}
          onPress={account.confirmSignOut}
        />
      </RowGroup>
      <RowGroup>
        <Row
          icon="delete-outline"
          title={t("settings.deleteData.title")}
          subtitle={t("settings.deleteData.detail")}
          isDestructive
          onPress={account.confirmDataDeletion}
        />
        <Row
          icon="account-remove-outline"
          title={t("settings.deleteAccount.title")}
          subtitle={t("settings.deleteAccount.detail")}
          isDestructive
          onPress={account.confirmAccountDeletion}
        />
      </RowGroup>

      <NameSheet
        isVisible={isRenaming}
        label={t("accounts.fields.name")}
        name={member.displayName}
        schema={displayNameSchema}
        onSave={(displayName) => updateProfile({ displayName })}
        onDismiss={() => setIsRenaming(false)}
      />
      <BusyOverlay isVisible={account.busyLabel !== null} label={account.busyLabel ?? ""} />
    </DetailScaffold>
  );
};
