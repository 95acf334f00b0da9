import { formatDateRange } from "../views/helpers/formatComparison";

test("a range that spans New Year shows no year", () => {
  const range = { firstDate: "2020-12-12", lastDate: "2021-01-10" };
  expect(formatDateRange(range)).toBe("Dec 12 – Jan 10");
});
