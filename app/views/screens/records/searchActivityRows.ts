import { foldSearchText } from "@ringnote/domains/shared/searchText";
import type { ActivityRow } from "../../../activity/activityTypes";
import { getPersonName } from "../../helpers/describeRow";

const MAX_RESULT_COUNT = 20;

const getSearchableText = (row: ActivityRow): string =>
  foldSearchText(
    [
      getPersonName(row),
      row.matchedCompany,
      row.counterpartEmail,
      row.counterpartE164,
      row.subject,
      row.summary,
    ].join(" "),
  );

/** Returns the newest of `rows` that contain every word of `text`. */
export const searchActivityRows = (rows: ActivityRow[], text: string): ActivityRow[] => {
  const isPhoneNumber = /^[\d\s().+-]+$/.test(text);
  const searchText = foldSearchText(
    isPhoneNumber ? text.replace(/\D/g, "").replace(/^0+/, "") : text,
  );
  if (searchText === "") return [];
  const words = searchText.split(" ");
  return rows
    .filter((row) => {
      const searchableText = getSearchableText(row);
      return words.every((word) => searchableText.includes(word));
    })
    .sort((first, second) => second.startedAt - first.startedAt)
    .slice(0, MAX_RESULT_COUNT);
};
