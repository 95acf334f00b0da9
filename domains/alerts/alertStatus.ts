import type { Alert, AlertState, AlertView } from "./alert";

export type AlertStatus = { state: AlertState; snoozeUntil: number | null };

/**
 * Returns the state of `alert` for `viewerId` at `now`. `wrong` and `resolved` hold for everyone.
 * Otherwise the owner's state is on the alert, and a manager's is in `view`.
 */
export const getAlertStatus = (
  alert: Alert,
  view: AlertView | null,
  viewerId: string,
  now: number,
): AlertStatus => {
  const isShared = alert.state === "wrong" || alert.state === "resolved";
  const source = isShared || alert.memberId === viewerId ? alert : view;
  const isSnoozeOver = source?.state === "snoozed" && (source.snoozeUntil ?? 0) <= now;
  return !source || isSnoozeOver
    ? { state: "new", snoozeUntil: null }
    : { state: source.state, snoozeUntil: source.snoozeUntil };
};
