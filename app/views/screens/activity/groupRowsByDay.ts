import { startOfDay } from "date-fns/startOfDay";
import type { ActivityRow } from "../../../activity/activityTypes";

export type ActivityListItem =
  | { type: "day"; key: string; dayStart: number }
  | { type: "row"; key: string; row: ActivityRow; isFirst: boolean; isLast: boolean };

/** Inserts a heading before each local day of `rows`, which are sorted by `startedAt`. */
export const groupRowsByDay = (rows: ActivityRow[]): ActivityListItem[] => {
  const dayStarts = rows.map((row) => startOfDay(row.startedAt).getTime());
  return rows.flatMap((row, index): ActivityListItem[] => {
    const dayStart = startOfDay(row.startedAt).getTime();
    const isFirst = dayStarts[index - 1] !== dayStart;
    const isLast = dayStarts[index + 1] !== dayStart;
    const item: ActivityListItem = { type: "row", key: row.id, row, isFirst, isLast };
    return isFirst ? [{ type: "day", key: String(dayStart), dayStart }, item] : [item];
  });
};
