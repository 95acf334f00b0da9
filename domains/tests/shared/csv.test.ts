import { expect, test } from "vitest";
import { toCsv } from "../../shared/csv";

test.for(["=SUM(A1)", "+1", "-1", "@name", "=1\n+2"])(
  "the cell %j stays text in a spreadsheet",
  (text) => {
    expect(toCsv([[text]])).toBe(`\uFEFF"'${text}"`);
  },
);

test("a number stays a number", () => {
  expect(toCsv([[-1, 2.5]])).toBe("\uFEFF-1,2.5");
});
