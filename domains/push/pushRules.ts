import { TZDate } from "@date-fns/tz";
import type { Member, NotificationKind } from "../accounts/member";

/** The Android notification channel that the app creates and the server names in each push. */
export const ALERT_CHANNEL_ID = "alerts";

const QUIET_START_HOUR = 21;
const QUIET_END_HOUR = 7;

type PushPreferences = Pick<Member, "mutedNotifications" | "quietHoursEnabled" | "timezone">;

/**
 * Returns when to send a push of `kind` that arises at `now`, or null for never. Quiet hours delay
 * a push until they end, except a brief (sent at once) and a summary prompt (dropped).
 */
export const getPushTime = (
  member: PushPreferences,
  kind: NotificationKind,
  now: number,
): number | null => {
  if (member.mutedNotifications.includes(kind)) return null;
  if (kind === "meeting_brief" || !member.quietHoursEnabled) return now;

  const localTime = new TZDate(now, member.timezone);
  const hour = localTime.getHours();
  const isQuiet = hour >= QUIET_START_HOUR || hour < QUIET_END_HOUR;
  if (!isQuiet) return now;
  if (kind === "meeting_summary") return null;

  const day = localTime.getDate() + (hour >= QUIET_START_HOUR ? 1 : 0);
  const [year, month] = [localTime.getFullYear(), localTime.getMonth()];
  return new TZDate(year, month, day, QUIET_END_HOUR, member.timezone).getTime();
};
