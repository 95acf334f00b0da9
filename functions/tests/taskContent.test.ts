import { LAST_WRITTEN_FIELD } from "@ringnote/domains/crmConnection/crmStatus";
import { expect, test } from "vitest";
import { getTaskContentFields } from "../providers/salesforce/taskContent";

const DATE = "2027-06-01";
const MAX_LENGTH = 40;

/** Returns the fields of an update to a Task that Ringnote wrote as `written`. */
const updateTask = (written: string | null, current: string, description: string | null) => {
  const created = getTaskContentFields({ date: DATE, description: written }, undefined, MAX_LENGTH);
  const stored = {
    Description: current,
    [LAST_WRITTEN_FIELD]: String(created[LAST_WRITTEN_FIELD]),
  };
  return getTaskContentFields({ date: DATE, description }, stored, MAX_LENGTH);
};

test.for([
  { name: "no notes", written: "Old", current: "Old", expected: "New" },
  { name: "notes around", written: "Old", current: "A\nOld\nB", expected: "A\n\nNew\n\nB" },
  { name: "notes and no summary", written: null, current: "Note", expected: "New\n\nNote" },
  { name: "a reworded summary", written: "Old", current: "Odd", expected: "New\n\nOdd" },
  { name: "CRLF line breaks", written: "Old\nline", current: "Old\r\nline", expected: "New" },
])("a new summary on a Task with $name", ({ written, current, expected }) => {
  expect(updateTask(written, current, "New").Description).toBe(expected);
});

test("an unchanged summary and date are not sent", () => {
  expect(Object.keys(updateTask("Old", "Reworded", "Old"))).toEqual([LAST_WRITTEN_FIELD]);
});

test("a removed summary leaves the notes", () => {
  expect(updateTask("Old", "Old\nNote", null).Description).toBe("Note");
});

test("at the length limit the summary is shortened and the notes are whole", () => {
  const note = "n".repeat(MAX_LENGTH - 6);
  expect(updateTask("Old", `Old\n${note}`, "A long summary").Description).toBe(`A l…\n\n${note}`);
});
