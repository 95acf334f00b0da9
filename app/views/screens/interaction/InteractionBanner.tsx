import type { ReactElement } from "react";
import type { ActivityRow } from "../../../activity/activityTypes";
import { t } from "../../../i18n";
import { Banner } from "../../components/Banner";
import { OfflineBanner } from "../../components/OfflineBanner";
import { describeSyncError } from "../../helpers/describeSyncError";
import { tryLocalWrite } from "../../helpers/tryLocalWrite";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useRuntime } from "../../hooks/useRuntime";

export const InteractionBanner = ({ row }: { row: ActivityRow }): ReactElement | null => {
  const { activity } = useRuntime();
  const isOffline = useIsOffline();
  if (row.syncState === "failed") {
    return (
      <Banner
        tone="error"
        icon="alert-circle-outline"
        title={t("activity.detail.failedTitle")}
        message={describeSyncError(row.lastError ?? "unexpected")}
        action={{ label: t("common.retry"), onPress: () => tryLocalWrite(activity.retry(row.id)) }}
      />
    );
  }
  if (row.ignoreReason) {
    return (
      <Banner
        tone="neutral"
        icon="cancel"
        title={t(`activity.ignoreReasons.${row.ignoreReason}`)}
        message={t(
          row.crmActivityId
            ? "activity.detail.ignoredAfterSync"
            : "activity.detail.ignoredBeforeSync",
        )}
      />
    );
  }
  return isOffline ? <OfflineBanner message={t("activity.banners.offlineMessage")} /> : null;
};
