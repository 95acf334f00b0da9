import { TZDate } from "@date-fns/tz";
import { addBusinessDays } from "date-fns/addBusinessDays";
import { isWeekend } from "date-fns/isWeekend";
import { nextMonday } from "date-fns/nextMonday";
import { startOfDay } from "date-fns/startOfDay";

export const isBusinessDay = (instant: number, timezone: string): boolean =>
  !isWeekend(new TZDate(instant, timezone));

/** Returns when one business day has passed since `instant`. Weekend hours do not count. */
export const addOneBusinessDay = (instant: number, timezone: string): number => {
  const date = new TZDate(instant, timezone);
  return addBusinessDays(isWeekend(date) ? startOfDay(nextMonday(date)) : date, 1).getTime();
};
