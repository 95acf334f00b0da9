import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { formatDateRange, formatResponseTime } from "../views/helpers/formatComparison";

test("a range that spans New Year shows no year", () => {
  const range = { firstDate: "2020-12-12", lastDate: "2021-01-10" };
  expect(formatDateRange(range)).toBe("Dec 12 – Jan 10");
});

test.each([
  [0, "1 min"],
  [100, "1 h 40 min"],
  [119.6, "2 h"],
  [640, "11 h"],
  [4400, "3 days"],
])("a response time of %d minutes reads %s", (minuteCount, expected) => {
  expect(formatResponseTime(minuteCount * MINUTE_MS)).toBe(expected);
});
