import { getEndedAt } from "../interactions/getEndedAt";
import type { Interaction } from "../interactions/interaction";
import { DAY_MS, HOUR_MS } from "../shared/durations";

/** A row is dated at the start of its call, so a scan must read again what the last one covered. */
export const SCAN_OVERLAP_MS = 2 * DAY_MS;

/** Progress through the call log or the SMS store, in device time. */
export type ScanCursor = { captureStartedAt: number; scannedAt: number };

type TimedItem = Pick<Interaction, "startedAt" | "durationSec">;

/** Taking the minimum keeps a scan made under a fast clock from hiding later rows. */
export const getScanStart = (cursor: ScanCursor, now: number): number =>
  Math.min(cursor.scannedAt, now) - SCAN_OVERLAP_MS;

/** History from before capture started is out of scope. */
export const isInCaptureScope = (item: TimedItem, cursor: ScanCursor, now: number): boolean => {
  const endedAt = getEndedAt(item);
  if (endedAt >= cursor.captureStartedAt) return true;
  // A clock that was set back dates new rows before the start. Only their recency identifies them.
  return now < cursor.captureStartedAt && Math.abs(now - endedAt) <= HOUR_MS;
};
