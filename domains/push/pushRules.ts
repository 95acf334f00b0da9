import type { Member, NotificationKind } from "../accounts/member";
import { getLocalTime, getNextOccurrence, isTimeInRange } from "../shared/localTime";

/** The Android notification channel that the app creates and the server names in each push. */
export const ALERT_CHANNEL_ID = "alerts";

const QUIET_START_TIME = "21:00";
const QUIET_END_TIME = "07:00";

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

  const localTime = getLocalTime(now, member.timezone);
  if (!isTimeInRange(localTime, QUIET_START_TIME, QUIET_END_TIME)) return now;
  return kind === "meeting_summary"
    ? null
    : getNextOccurrence(now, QUIET_END_TIME, member.timezone);
};
