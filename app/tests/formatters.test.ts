import { DAY_MS, HOUR_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import { OperationError } from "@ringnote/domains/shared/operation";
import { t } from "../i18n";
import {
  formatCompactMoney,
  formatDate,
  formatDay,
  formatDuration,
  formatRelativeTime,
} from "../i18n/formatters";
import { getErrorMessage } from "../i18n/getErrorMessage";

const NOW = new Date(2027, 0, 11, 0, 30).getTime();

test.each([
  [45, "45 sec"],
  [720, "12 min"],
  [3590, "1 h"],
  [6000, "1 h 40 min"],
])("formatDuration(%d) is %s", (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
  [-25 * MINUTE_MS, "25 min ago"],
  [2 * HOUR_MS, "in 2 h"],
  [-DAY_MS, "1 day ago"],
])("formatRelativeTime at an offset of %d ms is %s", (offsetMs, expected) => {
  expect(formatRelativeTime(NOW + offsetMs, NOW)).toBe(expected);
});

test.each([
  ["950", "$950"],
  ["212400", "$212k"],
  ["999900", "$1M"],
])("formatCompactMoney(%s) is %s", (amount, expected) => {
  expect(formatCompactMoney(amount, "USD")).toBe(expected);
});

test("formatDay compares calendar days, not 24-hour periods", () => {
  expect(formatDay(NOW - HOUR_MS, NOW)).toBe("Yesterday");
});

test("formatDate reads a yyyy-MM-dd date in the local time zone", () => {
  expect(formatDate("2027-01-22", NOW)).toBe(formatDate(new Date(2027, 0, 22).getTime(), NOW));
});

test("getErrorMessage never shows an unknown reason", () => {
  expect(getErrorMessage(new OperationError("from_a_newer_server"))).toBe(t("errors.unexpected"));
});

test("plurals work without Intl.PluralRules, which Hermes lacks", () => {
  const pluralRules = jest.spyOn(Intl, "PluralRules").mockImplementation(() => {
    throw new TypeError("Intl.PluralRules is not a constructor");
  });

  jest.isolateModules(() => {
    const i18n = jest.requireActual<{ t: typeof t }>("../i18n");
    expect([1, 2].map((count) => i18n.t("common.time.days", { count }))).toEqual([
      "1 day",
      "2 days",
    ]);
  });
  pluralRules.mockRestore();
});
