import { expect, test } from "vitest";
import { replaceUnknownTimezone, type Membership } from "../../app/runtime/membership";

test.each([
  ["Europe/Oslo", "Asia/Tokyo", "Europe/Oslo"],
  ["Europe/Unknown", "Asia/Tokyo", "Asia/Tokyo"],
  ["Europe/Unknown", "GMT+unknown", "UTC"],
])("a member in %s with a phone in %s uses %s", (timezone, deviceTimezone, expected) => {
  const membership = { member: { timezone } } as Membership;

  expect(replaceUnknownTimezone(membership, deviceTimezone).member.timezone).toBe(expected);
});
