import type { Member, NotificationKind } from "../accounts/member";
import { getLocalTime, isTimeInRange } from "../shared/localTime";

const QUIET_HOURS_START = "21:00";
const QUIET_HOURS_END = "07:00";

type PushPreferences = Pick<Member, "mutedNotifications" | "quietHoursEnabled" | "timezone">;

/** Applies the member's per-kind toggles and quiet hours. Meeting briefs ignore quiet hours. */
export const isPushAllowed = (
  member: PushPreferences,
  kind: NotificationKind,
  now: number,
): boolean => {
  if (member.mutedNotifications.includes(kind)) return false;
  if (kind === "meeting_brief" || !member.quietHoursEnabled) return true;
  return !isTimeInRange(getLocalTime(now, member.timezone), QUIET_HOURS_START, QUIET_HOURS_END);
};
