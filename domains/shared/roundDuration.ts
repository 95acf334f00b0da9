import { DAY_MS, HOUR_MS, MINUTE_MS } from "./durations";

type RoundedDuration = { unit: "minutes" | "hours" | "days"; count: number };

/** Rounds `durationMs` to its largest unit, and to at least one minute. */
export const roundDuration = (durationMs: number): RoundedDuration => {
  const minuteCount = Math.max(1, Math.round(durationMs / MINUTE_MS));
  if (minuteCount < 60) return { unit: "minutes", count: minuteCount };
  const hourCount = Math.round(durationMs / HOUR_MS);
  if (hourCount < 24) return { unit: "hours", count: hourCount };
  return { unit: "days", count: Math.round(durationMs / DAY_MS) };
};

/** Rounds like `roundDuration`, but keeps the minutes below ten hours: 1 hour and 40 minutes. */
export const roundResponseTime = (durationMs: number): RoundedDuration[] => {
  if (durationMs >= 10 * HOUR_MS) return [roundDuration(durationMs)];
  const minuteCount = Math.max(1, Math.round(durationMs / MINUTE_MS));
  const parts: RoundedDuration[] = [
    { unit: "hours", count: Math.floor(minuteCount / 60) },
    { unit: "minutes", count: minuteCount % 60 },
  ];
  return parts.filter(({ count }) => count > 0);
};
