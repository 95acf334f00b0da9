import { MAX_MANUAL_DURATION_SEC } from "./memberInput";

/** Converts typed minutes (`12`, `1.5`, `1,5`) to seconds. Blank is 0; invalid text is null. */
export const parseDurationMinutes = (text: string): number | null => {
  const decimalText = text.trim().replace(",", ".");
  if (!/^\d*\.?\d*$/.test(decimalText)) return null;
  const durationSec = Math.round(Number(decimalText) * 60);
  return durationSec <= MAX_MANUAL_DURATION_SEC ? durationSec : null;
};
