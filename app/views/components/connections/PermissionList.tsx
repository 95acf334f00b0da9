import type { ReactElement } from "react";
import type { PermissionName } from "../../../adapters/deviceAdapters";
import { t } from "../../../i18n";
import { usePermissions } from "../../hooks/usePermissions";
import { useRuntime } from "../../hooks/useRuntime";
import { Badge } from "../Badge";
import type { IconName } from "../Icon";
import { Row } from "../Row";
import { RowGroup } from "../RowGroup";
import { SectionTitle } from "../SectionTitle";
import { showErrorSnackbar } from "../Snackbar";
import { TextButton } from "../TextButton";

const PERMISSION_ICONS: Record<PermissionName, IconName> = {
  calls: "phone-outline",
  sms: "message-outline",
  notifications: "bell-outline",
};

const PRIVACY_POINTS = {
  android: [
    { name: "leaves", icon: "cloud-upload-outline" },
    { name: "stays", icon: "cellphone-lock" },
  ],
  ios: [
    { name: "dial", icon: "phone-outgoing-outline" },
    { name: "history", icon: "cellphone-lock" },
  ],
} as const;

/** Each permission with its status, and what Ringnote does with them on this platform. */
export const PermissionList = (): ReactElement => {
  const { adapters } = useRuntime();
  const { permissions, allowPermission } = usePermissions();

  return (
    <>
      <RowGroup>
        {permissions.map(({ name, status, isNeeded }) => {
          const title = t(`onboarding.permissions.names.${name}`);
          const actionLabel = t(
            status === "blocked"
              ? "onboarding.permissions.openSettings"
              : "onboarding.permissions.allow",
          );
          return (
            <Row
              key={name}
              icon={PERMISSION_ICONS[name]}
              title={title}
              subtitle={
                isNeeded
                  ? t(`onboarding.permissions.details.${name}`)
                  : t("onboarding.permissions.notNeeded")
              }
              trailing={
                status === "granted" ? (
                  <Badge tone="success" icon="check" label={t("onboarding.permissions.allowed")} />
                ) : (
                  <TextButton
                    label={actionLabel}
                    accessibilityLabel={`${actionLabel}, ${title}`}
                    onPress={() => allowPermission(name)}
                  />
                )
              }
            />
          );
        })}
      </RowGroup>

      <SectionTitle title={t("onboarding.permissions.howItWorks")} />
      <RowGroup>
        {PRIVACY_POINTS[adapters.platform].map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`onboarding.permissions.points.${name}`)}
            subtitle={t(`onboarding.permissions.points.${name}Detail`)}
          />
        ))}
        {adapters.platform === "android" && (
          <Row
            icon="message-off-outline"
            title={t("onboarding.permissions.rcs")}
            subtitle={t("onboarding.permissions.rcsDetail")}
          />
        )}
        {adapters.platform === "android" && (
          <Row
            icon="battery-heart-outline"
            title={t("onboarding.permissions.battery")}
            subtitle={t("onboarding.permissions.batteryDetail")}
            onPress={() => adapters.permissions.openSettings().catch(showErrorSnackbar)}
          />
        )}
      </RowGroup>
    </>
  );
};
