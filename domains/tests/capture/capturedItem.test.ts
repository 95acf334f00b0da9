import { describe, expect, test } from "vitest";
import { getCounterpart, parseCallRow, parseSmsRow } from "../../capture/capturedItem";
import { CALL_TYPES, type CallLogRow, type SmsRow } from "../../capture/deviceRows";

const parseCall = (fields: Partial<CallLogRow>, memberId = "member") =>
  parseCallRow(
    {
      phoneNumber: "4155550101",
      name: null,
      timestamp: "1000",
      duration: 30,
      rawType: CALL_TYPES.outgoing,
      phoneAccountId: "1",
      simDisplayName: null,
      ...fields,
    },
    memberId,
  );

const parseText = (fields: Partial<SmsRow>) =>
  parseSmsRow({ address: "4155550101", body: "Hello", date: 1000, type: 1, ...fields }, "member");

describe("call rows", () => {
  test("a missed call with a duration is missed, with duration 0", () => {
    expect(parseCall({ rawType: CALL_TYPES.missed })).toMatchObject({
      direction: "missed",
      durationSec: 0,
    });
  });

  test.each([
    [CALL_TYPES.wifiIncoming, "inbound"],
    [CALL_TYPES.wifiOutgoing, "outbound"],
    [CALL_TYPES.rejected, "missed"],
    [6501, "inbound"],
  ])("type %i is %s", (rawType, direction) => {
    expect(parseCall({ rawType })?.direction).toBe(direction);
  });

  test("a blocked call is not captured", () => {
    expect(parseCall({ rawType: CALL_TYPES.blocked })).toBeNull();
  });

  test.each(["-2", "-1", "", null])("the number %j is private", (phoneNumber) => {
    expect(getCounterpart(parseCall({ phoneNumber })!, "US")).toEqual({
      counterpartE164: null,
      deviceLabel: null,
    });
  });

  test("a national number is read in the member's region", () => {
    expect(getCounterpart(parseCall({ phoneNumber: "07400123456" })!, "GB").counterpartE164).toBe(
      "+447400123456",
    );
  });

  test("the id survives a change of the address-book name", () => {
    expect(parseCall({ name: "Priya" })?.id).toBe(parseCall({})?.id);
  });

  test("the id differs between members", () => {
    expect(parseCall({}, "other")?.id).not.toBe(parseCall({})?.id);
  });
});

describe("SMS rows", () => {
  test.each(["43105", "BANK"])("the sender %s is a label, not a number", (address) => {
    expect(getCounterpart(parseText({ address })!, "US")).toEqual({
      counterpartE164: null,
      deviceLabel: address,
    });
  });

  test("a draft is not captured", () => {
    expect(parseText({ type: 3 })).toBeNull();
  });

  test("a long body is truncated to 4,000 characters", () => {
    expect(parseText({ body: "a".repeat(5000) })?.summary).toHaveLength(4000);
  });

  test("two texts of the same instant have different ids", () => {
    expect(parseText({ body: "Part two" })?.id).not.toBe(parseText({})?.id);
  });
});
