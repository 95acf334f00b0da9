import { expect, test } from "vitest";
import { parseDurationMinutes } from "../../capture/parseDurationMinutes";

test.each([
  ["12", 720],
  [" 1.5 ", 90],
  ["1,5", 90],
  ["", 0],
  ["1440", 86_400],
])("parses %j as %d seconds", (text, expected) => {
  expect(parseDurationMinutes(text)).toBe(expected);
});

test.each(["-1", "1441", ".", "ten", "1e2"])("refuses %j", (text) => {
  expect(parseDurationMinutes(text)).toBeNull();
});
