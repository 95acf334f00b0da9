import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import type { ActivityRow } from "../../../activity/activityTypes";
import { t } from "../../../i18n";
import { formatDate, formatTime } from "../../../i18n/formatters";
import type { IconName } from "../../components/Icon";
import { getRetryLabel, getRowStatus } from "../../helpers/describeRow";
import type { ColorName } from "../../theme/colors";

export type SyncEvent = { icon: IconName; color?: ColorName; label: string; occurredAt?: number };

const SOURCE_ICONS: Record<ActivityRow["source"], IconName> = {
  device: "cellphone",
  manual: "pencil-outline",
  mailbox: "email-outline",
  calendar: "calendar-outline",
};

const describePendingState = (row: ActivityRow, now: number): string => {
  if (row.isHeldForSummary) return t("activity.history.held");
  if (row.syncDeferredUntil !== null && row.syncDeferredUntil > now) {
    return t("activity.history.deferred", { time: formatTime(row.syncDeferredUntil) });
  }
  if (row.location !== "server") return t("activity.history.queued");
  if (row.pendingReason) return t(`activity.history.pendingReasons.${row.pendingReason}`);
  return t("activity.history.sending");
};

const getCurrentEvent = (row: ActivityRow, now: number): SyncEvent | null => {
  switch (getRowStatus(row)) {
    case "synced":
      return null;
    case "pending":
      return { icon: "clock-outline", color: "warning", label: describePendingState(row, now) };
    case "unmatched":
      return { icon: "link-variant-off", label: t("activity.history.unmatched") };
    case "ignored":
      return { icon: "cancel", label: t(`activity.ignoreReasons.${row.ignoreReason ?? "member"}`) };
    case "failed":
      return {
        icon: "alert-circle",
        color: "error",
        label: joinDetails(
          t("activity.history.failed", { count: row.attempts }),
          getRetryLabel(row),
        ),
      };
  }
};

/** Returns the steps from capture to Salesforce, newest first. */
export const listSyncEvents = (row: ActivityRow, isOwn: boolean, now: number): SyncEvent[] => {
  const events: (SyncEvent | null)[] = [
    getCurrentEvent(row, now),
    row.crmFollowUpId && row.followUpDate
      ? {
          icon: "calendar-check",
          color: "success",
          label: t("activity.summary.followUpDue", { date: formatDate(row.followUpDate, now) }),
        }
      : null,
    row.crmActivityId
      ? {
          icon: "check-circle",
          color: "success",
          label: t("activity.history.logged"),
          occurredAt: row.syncedAt ?? undefined,
        }
      : null,
    {
      icon: SOURCE_ICONS[row.source],
      label:
        row.source === "device" && !isOwn
          ? t("activity.history.teammateDevice")
          : t(`activity.history.sources.${row.source}`),
      occurredAt: row.capturedAt,
    },
  ];
  return events.filter((event) => event !== null);
};
