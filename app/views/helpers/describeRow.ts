import type { Direction, InteractionKind } from "@ringnote/domains/interactions/interaction";
import { formatPhoneNumber } from "@ringnote/domains/phone/formatPhoneNumber";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import type { CountryCode } from "libphonenumber-js";
import type { ActivityRow } from "../../activity/activityTypes";
import { t } from "../../i18n";
import { formatDuration, formatTime } from "../../i18n/formatters";
import type { IconName } from "../components/Icon";

export type RowStatus = ActivityRow["syncState"] | "unmatched";

const CALL_ICONS: Record<Direction, IconName> = {
  inbound: "phone-incoming-outline",
  outbound: "phone-outgoing-outline",
  missed: "phone-missed-outline",
};

export const KIND_ICONS: Record<InteractionKind, IconName> = {
  call: "phone-outline",
  text: "message-outline",
  email: "email-outline",
  meeting: "calendar-outline",
};

export const getInteractionIcon = (kind: InteractionKind, direction: Direction | null): IconName =>
  kind === "call" && direction ? CALL_ICONS[direction] : KIND_ICONS[kind];

export const getDirectionLabel = (kind: InteractionKind, direction: Direction): string | null => {
  if (kind === "meeting") return null;
  return kind === "call" || direction === "missed"
    ? t(`activity.directions.${direction}`)
    : t(`activity.messageDirections.${direction}`);
};

export const getRowStatus = (row: ActivityRow): RowStatus =>
  row.syncState !== "ignored" && row.matchState === "unmatched" ? "unmatched" : row.syncState;

/** Returns the counterpart's name, or null when only a number or an address is known. */
export const getPersonName = (row: ActivityRow): string | null =>
  row.matchedRecordName ?? row.counterpartName ?? row.deviceLabel;

export const getCounterpartAddress = (row: ActivityRow, region: CountryCode): string | null =>
  row.counterpartE164 ? formatPhoneNumber(row.counterpartE164, region) : row.counterpartEmail;

export const getRowTitle = (row: ActivityRow, region: CountryCode): string => {
  const name =
    getPersonName(row) ?? getCounterpartAddress(row, region) ?? t("activity.privateNumber");
  const count = row.participants.length - 1;
  return count > 0 ? t("activity.withOthers", { name, count }) : name;
};

export const getDurationLabel = (row: ActivityRow): string | null => {
  if (row.meeting?.allDay) return t("activity.allDay");
  return row.durationSec > 0 ? formatDuration(row.durationSec) : null;
};

export const getRetryLabel = (row: ActivityRow): string | null =>
  row.nextAttemptAt ? t("activity.row.retryingAt", { time: formatTime(row.nextAttemptAt) }) : null;

const describeContent = (row: ActivityRow): string | null => {
  if (row.ignoreReason) return t(`activity.ignoreReasons.${row.ignoreReason}`);
  if (row.meeting?.status === "cancelled") {
    return joinDetails(t("activity.row.cancelled"), row.subject);
  }
  if (row.kind === "email" || row.kind === "meeting") {
    return row.subject || t("activity.detail.noSubject");
  }
  if (row.candidates.length > 1) {
    return t("activity.row.candidates", { count: row.candidates.length });
  }
  if (getRowStatus(row) === "unmatched") return t("activity.row.onlyOnPhone");
  if (row.isHeldForSummary) return t("activity.row.needsSummary");
  if (row.kind === "text" && row.summary) return row.summary;
  return row.matchedCompany ?? getDirectionLabel(row.kind, row.direction);
};

export const getRowSubtitle = (row: ActivityRow): string | null =>
  getRowStatus(row) === "failed"
    ? (getRetryLabel(row) ?? t("activity.row.needsRetry"))
    : describeContent(row);
