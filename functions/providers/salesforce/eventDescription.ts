import { truncateText } from "@ringnote/domains/shared/truncateText";

const BLOCK_START = "--- Ringnote summary ---";
const BLOCK_END = "--- End of Ringnote summary ---";

/** Splits `description` into the text before and after the block that Ringnote maintains. */
const splitAroundBlock = (description: string): [string, string] => {
  const startIndex = description.indexOf(BLOCK_START);
  const endIndex = description.lastIndexOf(BLOCK_END);
  if (startIndex === -1 || endIndex < startIndex) return [description, ""];
  return [description.slice(0, startIndex), description.slice(endIndex + BLOCK_END.length)];
};

/**
 * Returns `current` with Ringnote's block set to `summary`. Text outside the block was typed in
 * Salesforce and is kept whole: when `maxLength` is reached, the summary is what is shortened.
 */
export const mergeEventDescription = (
  current: string | null,
  summary: string | null,
  maxLength: number,
): string | null => {
  const [before, after] = splitAroundBlock(current ?? "");
  const join = (block: string): string =>
    [before.trim(), block, after.trim()].filter(Boolean).join("\n\n");
  const wrap = (text: string): string => `${BLOCK_START}\n${text}\n${BLOCK_END}`;

  const availableLength = maxLength - join(wrap("")).length;
  const hasBlock = summary !== null && availableLength > 0;
  return join(hasBlock ? wrap(truncateText(summary, availableLength)) : "") || null;
};
