import { listRegionOptions, listTimezoneOptions } from "../views/screens/settings/locationOptions";

test("UK is a keyword of the United Kingdom", () => {
  expect(listRegionOptions().find(({ value }) => value === "GB")?.keywords).toContain("UK");
});

test.each([
  ["Stockholm", "Europe/Berlin"],
  ["Pacific", "America/Los_Angeles"],
])("%s is a keyword of %s", (keyword, timezone) => {
  const option = listTimezoneOptions("UTC").find(({ value }) => value === timezone);

  expect(option?.keywords).toContain(keyword);
});
