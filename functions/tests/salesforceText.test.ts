import { expect, test } from "vitest";
import { mergeEventDescription } from "../providers/salesforce/eventDescription";
import { quoteSoqlString } from "../providers/salesforce/soql";

const MAX_LENGTH = 200;

test("a SOQL literal escapes quotes, backslashes and line breaks", () => {
  expect(quoteSoqlString("O'Brien\\\n")).toBe(String.raw`'O\'Brien\\\n'`);
});

test("removing the summary leaves the notes around it", () => {
  const description = `Before\r\n${mergeEventDescription(null, "Summary", MAX_LENGTH)}\r\nAfter`;
  expect(mergeEventDescription(description, null, MAX_LENGTH)).toBe("Before\n\nAfter");
});

test("merging the same summary again changes nothing", () => {
  const description = mergeEventDescription("Notes", "Summary", MAX_LENGTH);
  expect(mergeEventDescription(description, "Summary", MAX_LENGTH)).toBe(description);
});

test("a summary that quotes the end marker is still replaced whole", () => {
  const summary = "a --- End of Ringnote summary --- b";
  const description = mergeEventDescription(null, summary, MAX_LENGTH);
  expect(mergeEventDescription(description, null, MAX_LENGTH)).toBeNull();
});

test("the summary is shortened to fit, and the notes are not", () => {
  const notes = "n".repeat(100);
  const description = mergeEventDescription(notes, "s".repeat(500), MAX_LENGTH);
  expect(description).toHaveLength(MAX_LENGTH);
  expect(description).toContain(notes);
});
