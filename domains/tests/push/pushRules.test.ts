import { expect, test } from "vitest";
import { getPushTime } from "../../push/pushRules";

const MEMBER = { mutedNotifications: [], quietHoursEnabled: true, timezone: "Europe/London" };
const NIGHT = Date.parse("2027-01-12T23:00Z");

test.each([
  ["2027-01-12T20:59Z", "2027-01-12T20:59Z"],
  ["2027-01-12T21:00Z", "2027-01-13T07:00Z"],
  ["2027-01-13T06:59Z", "2027-01-13T07:00Z"],
  ["2027-01-13T07:00Z", "2027-01-13T07:00Z"],
  ["2027-01-31T22:00Z", "2027-02-01T07:00Z"],
  ["2027-03-27T22:00Z", "2027-03-28T07:00+01:00"],
])("an alert at %s is sent at %s", (now, expected) => {
  expect(getPushTime(MEMBER, "intent_to_buy", Date.parse(now))).toBe(Date.parse(expected));
});

test("a meeting brief ignores quiet hours", () => {
  expect(getPushTime(MEMBER, "meeting_brief", NIGHT)).toBe(NIGHT);
});

test("a summary prompt in quiet hours is dropped", () => {
  expect(getPushTime(MEMBER, "meeting_summary", NIGHT)).toBeNull();
});

test("a member can turn quiet hours off", () => {
  expect(getPushTime({ ...MEMBER, quietHoursEnabled: false }, "intent_to_buy", NIGHT)).toBe(NIGHT);
});
