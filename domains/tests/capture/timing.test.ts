import { describe, expect, test } from "vitest";
import { DEFAULT_CAPTURE_RULE } from "../../capture/captureRule";
import { findSameCall } from "../../capture/findSameCall";
import { getScanStart, isInCaptureScope } from "../../capture/scanWindow";
import { getSyncDeferral, isPromptDue } from "../../capture/summaryPrompt";
import { getNextOccurrence } from "../../shared/localTime";
import { createInteraction, type Interaction } from "../../interactions/interaction";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../shared/durations";

const NOW = Date.parse("2027-03-10T20:00:00Z");

const createCall = (fields: Partial<Interaction> = {}) =>
  createInteraction(
    {
      id: "call",
      memberId: "member",
      kind: "call",
      source: "device",
      direction: "outbound",
      counterpartE164: "+14155550101",
      startedAt: NOW - MINUTE_MS,
      durationSec: 60,
      ...fields,
    },
    NOW,
  );

describe("scan window", () => {
  const cursor = { captureStartedAt: NOW - DAY_MS, scannedAt: NOW };

  test("a scan under a fast clock does not hide later rows", () => {
    expect(getScanStart({ ...cursor, scannedAt: NOW + 900 * DAY_MS }, NOW)).toBeLessThan(NOW);
  });

  test("history from before capture started is out of scope", () => {
    expect(isInCaptureScope(createCall({ startedAt: NOW - 2 * DAY_MS }), cursor, NOW)).toBe(false);
  });

  test("a call that just ended is in scope under a clock that was set back", () => {
    const wrongNow = NOW - 100 * DAY_MS;
    expect(isInCaptureScope(createCall({ startedAt: wrongNow }), cursor, wrongNow)).toBe(true);
  });
});

describe("prompt", () => {
  const deferred = { syncDeferredUntil: NOW + MINUTE_MS };

  test("a call waits 30 minutes from its end", () => {
    expect(getSyncDeferral(createCall(), NOW + MINUTE_MS)).toBe(NOW + 30 * MINUTE_MS);
  });

  test("a call that is found an hour late does not wait", () => {
    expect(getSyncDeferral(createCall(), NOW + HOUR_MS)).toBeNull();
  });

  test("a missed call does not wait", () => {
    expect(getSyncDeferral(createCall({ direction: "missed" }), NOW)).toBeNull();
  });

  test("an unmatched number does not prompt by default", () => {
    expect(
      isPromptDue(createCall({ ...deferred, matchState: "unmatched" }), DEFAULT_CAPTURE_RULE, NOW),
    ).toBe(false);
  });

  test.each([
    ["+14155550199", true],
    [null, false],
  ])("with personal numbers not ignored, the number %s prompts: %s", (counterpartE164, isDue) => {
    const call = createCall({ ...deferred, matchState: "unmatched", counterpartE164 });
    expect(isPromptDue(call, { ...DEFAULT_CAPTURE_RULE, ignorePersonalNumbers: false }, NOW)).toBe(
      isDue,
    );
  });

  test.each([
    ["2027-03-13T20:00:00Z", "2027-03-13T23:00:00Z"],
    ["2027-03-14T00:00:00Z", "2027-03-14T22:00:00Z"],
  ])("the end of the day after %s is %s", (time, expectedTime) => {
    expect(getNextOccurrence(Date.parse(time), "18:00", "America/New_York")).toBe(
      Date.parse(expectedTime),
    );
  });
});

describe("a manual entry and a captured call", () => {
  const manual = createCall({ source: "manual", startedAt: NOW - 3 * MINUTE_MS });

  test.each<[string, Partial<Interaction>, boolean]>([
    ["overlap within the tolerance", {}, true],
    ["have different numbers", { counterpartE164: "+14155550102" }, false],
    ["are an hour apart", { startedAt: NOW - HOUR_MS }, false],
    ["are close, but the call began after the entry", { startedAt: NOW + 1000 }, false],
  ])("%s", (_description, fields, isSame) => {
    expect(findSameCall(manual, [createCall(fields)]) !== undefined).toBe(isSame);
  });
});
