import { createHash } from "node:crypto";
import { LAST_WRITTEN_FIELD } from "@ringnote/domains/crmConnection/crmStatus";
import type { TaskActivity } from "@ringnote/domains/crmSync/activity";
import { truncateText } from "@ringnote/domains/shared/truncateText";
import type { FieldValues } from "./client";

const HASH_LENGTH = 16;

export type StoredTaskContent = {
  Description?: string | null;
  [LAST_WRITTEN_FIELD]?: string | null;
};

const hashText = (text: string): string =>
  createHash("sha256").update(text).digest("hex").slice(0, HASH_LENGTH);

/** Salesforce trims text, and its editors save line breaks as CRLF. */
const normalizeText = (text: string | null | undefined): string =>
  (text ?? "").replaceAll("\r\n", "\n").trim();

/** Returns the text before and after Ringnote's. If someone has reworded that, all is theirs. */
const splitAroundOwnText = (
  description: string,
  length: number,
  hash: string,
): [string, string] => {
  const ownIndex = [...description.matchAll(/^/gm)]
    .map(({ index }) => index)
    .find((index) => hashText(description.slice(index, index + length)) === hash);
  return ownIndex === undefined
    ? ["", description]
    : [description.slice(0, ownIndex), description.slice(ownIndex + length)];
};

/**
 * Returns the date and the description to send. Each is sent only if it has changed in Ringnote,
 * and text typed in Salesforce is kept whole: at `maxLength`, Ringnote's text is shortened.
 */
export const getTaskContentFields = (
  task: Pick<TaskActivity, "date" | "description">,
  stored: StoredTaskContent | undefined,
  maxLength: number,
): FieldValues => {
  const [lastDate, lastLength, lastHash] = stored?.[LAST_WRITTEN_FIELD]?.split(" ") ?? [];
  const [before, after] = lastHash
    ? splitAroundOwnText(normalizeText(stored?.Description), Number(lastLength), lastHash)
    : ["", ""];
  const join = (ownText: string): string =>
    [before.trim(), ownText, after.trim()].filter(Boolean).join("\n\n");

  // The placeholder counts the separators that Ringnote's text adds.
  const availableLength = maxLength - (join("-").length - 1);
  const text =
    availableLength > 0 ? normalizeText(truncateText(task.description ?? "", availableLength)) : "";
  const hash = hashText(text);
  return {
    [LAST_WRITTEN_FIELD]: `${task.date} ${text.length} ${hash}`,
    ...(task.date !== lastDate && { ActivityDate: task.date }),
    ...(hash !== lastHash && { Description: join(text) || null }),
  };
};
