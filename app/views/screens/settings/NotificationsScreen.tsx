import { NOTIFICATION_KINDS, type NotificationKind } from "@ringnote/domains/accounts/member";
import { ALERT_KINDS } from "@ringnote/domains/alerts/alert";
import { listProvidersOperation } from "@ringnote/domains/connections/operations";
import { difference } from "es-toolkit/array/difference";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { Banner } from "../../components/Banner";
import { DetailScaffold } from "../../components/DetailScaffold";
import { RowGroup } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";
import { showErrorSnackbar } from "../../components/Snackbar";
import { StackHeader } from "../../components/StackHeader";
import { SwitchRow } from "../../components/SwitchRow";
import { useOperationQuery } from "../../hooks/useOperationQuery";
import { usePermissions } from "../../hooks/usePermissions";
import { useRuntime } from "../../hooks/useRuntime";
import { useMembership } from "../../hooks/useSession";
import { useUpdateProfile } from "./useUpdateProfile";

const REMINDER_KINDS = difference(NOTIFICATION_KINDS, ALERT_KINDS);

export const NotificationsScreen = (): ReactElement => {
  const { mutedNotifications, quietHoursEnabled } = useMembership().member;
  const updateProfile = useUpdateProfile();
  const { permissions, allowPermission } = usePermissions();
  const isPermissionMissing = permissions.some(
    ({ name, status }) => name === "notifications" && status !== "granted",
  );

  const { platform } = useRuntime().adapters;
  const { data: configuration } = useOperationQuery(listProvidersOperation, {});
  const isPushUnavailable = platform === "ios" && configuration?.isApnsConfigured === false;

  const setKindEnabled = (kind: NotificationKind, isEnabled: boolean): void => {
    const otherKinds = difference(mutedNotifications, [kind]);
    updateProfile({ mutedNotifications: isEnabled ? otherKinds : [...otherKinds, kind] }).catch(
      showErrorSnackbar,
    );
  };

  const renderKindRow = (kind: NotificationKind): ReactElement => (
    <SwitchRow
      key={kind}
      title={t(`settings.notifications.kinds.${kind}`)}
      value={!mutedNotifications.includes(kind)}
      onChange={(isEnabled) => setKindEnabled(kind, isEnabled)}
    />
  );

  return (
    <DetailScaffold header={<StackHeader title={t("settings.notifications.title")} />}>
      {isPushUnavailable && (
        <Banner
          tone="warning"
          icon="server-off"
          title={t("settings.notifications.unavailableTitle")}
          message={t("settings.notifications.offMessage")}
        />
      )}
      {isPermissionMissing && (
        <Banner
          tone="warning"
          icon="bell-off-outline"
          title={t("settings.notifications.offTitle")}
          message={t("settings.notifications.offMessage")}
          action={{
            label: t("settings.notifications.turnOn"),
            onPress: () => allowPermission("notifications"),
          }}
        />
      )}
      <SectionTitle title={t("settings.notifications.alerts")} />
      <RowGroup>{ALERT_KINDS.map(renderKindRow)}</RowGroup>
      <SectionTitle title={t("settings.notifications.reminders")} />
      <RowGroup>{REMINDER_KINDS.map(renderKindRow)}</RowGroup>
      <RowGroup>
        <SwitchRow
          icon="weather-night"
          title={t("settings.notifications.quietHours")}
          subtitle={t("settings.notifications.quietHoursDetail")}
          value={quietHoursEnabled}
          onChange={(isEnabled) =>
            updateProfile({ quietHoursEnabled: isEnabled }).catch(showErrorSnackbar)
          }
        />
      </RowGroup>
    </DetailScaffold>
  );
};
