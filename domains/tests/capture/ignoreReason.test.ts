import { expect, test } from "vitest";
import { DEFAULT_CAPTURE_RULE } from "../../capture/captureRule";
import { getIgnoreReason, type CaptureContext } from "../../capture/ignoreReason";

type Item = Parameters<typeof getIgnoreReason>[0];

const getReason = (item: Partial<Item>, context: Partial<CaptureContext> = {}) =>
  getIgnoreReason(
    {
      kind: "call",
      direction: "outbound",
      counterpartE164: "+14155550101",
      startedAt: 0,
      durationSec: 30,
      simId: "1",
      ...item,
    },
    {
      rule: DEFAULT_CAPTURE_RULE,
      timezone: "America/New_York",
      excludedNumbers: new Set(),
      ignoredSimIds: new Set(),
      ...context,
    },
  );

test.each<[string, Partial<Item>, string | null]>([
  ["a call of exactly the minimum", { durationSec: 10 }, null],
  ["a call below the minimum", { durationSec: 5 }, "too_short"],
  ["an unanswered outbound call", { durationSec: 0 }, "no_answer"],
  ["a missed call", { direction: "missed", durationSec: 0 }, null],
  ["a text", { kind: "text", durationSec: 0 }, null],
])("the duration rule for %s", (_description, item, expectedReason) => {
  expect(getReason(item)).toBe(expectedReason);
});

test("an excluded number wins over the other rules", () => {
  expect(getReason({ durationSec: 0 }, { excludedNumbers: new Set(["+14155550101"]) })).toBe(
    "excluded",
  );
});

test("a call on a SIM that is not logged is ignored", () => {
  expect(getReason({}, { ignoredSimIds: new Set(["1"]) })).toBe("other_sim");
});

// New York moves from UTC-5 to UTC-4 at 07:00 UTC on 14 March 2027.
test.each([
  ["2027-03-14T02:59:00Z", "outside_hours"],
  ["2027-03-14T03:00:00Z", null],
  ["2027-03-14T09:59:00Z", null],
  ["2027-03-14T10:00:00Z", "outside_hours"],
])("hours of 22:00–06:00 across a daylight-saving change, at %s", (time, expectedReason) => {
  const rule = {
    ...DEFAULT_CAPTURE_RULE,
    businessHoursOnly: true,
    hoursStart: "22:00",
    hoursEnd: "06:00",
  };
  expect(getReason({ startedAt: Date.parse(time) }, { rule })).toBe(expectedReason);
});
