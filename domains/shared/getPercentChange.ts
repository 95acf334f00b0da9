/** Returns the change in whole percent, or null when `previousValue` is null or zero. */
export const getPercentChange = (value: number, previousValue: number | null): number | null =>
  previousValue ? Math.round((value / previousValue - 1) * 100) : null;
