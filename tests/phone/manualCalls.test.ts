import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { expect } from "vitest";
import type { TestPhone } from "../support/createTestPhone";
import { createSummary, endCall, PRIYA, test } from "./phoneFixtures";

const logByHand = (phone: TestPhone, startedAt: number, durationSec: number) =>
  phone.activity.logManually(
    {
      ...createSummary("By hand"),
      id: crypto.randomUUID(),
      kind: "call",
      direction: "outbound",
      counterpartE164: PRIYA.phoneE164,
      startedAt,
      durationSec,
    },
    null,
  );

const addUnscannedCall = (phone: TestPhone, startedAt: number, durationSec: number) =>
  phone.device.addCall({ phoneNumber: PRIYA.phone, startedAt, durationSec, isSilent: true });

test("a call logged by hand is merged with its call-log row", async ({ phone, syncTasks }) => {
  const startedAt = phone.getTime() - MINUTE_MS;
  await addUnscannedCall(phone, startedAt, 70);

  await logByHand(phone, startedAt, 60);

  expect(await syncTasks()).toMatchObject([{ Description: "By hand" }]);
  expect(phone.getState().rows).toHaveLength(1);
});

test("a manual entry merges with the redial, not the unanswered call before it", async ({
  server,
  phone,
}) => {
  const unanswered = await endCall(phone, { durationSec: 0 });
  server.advanceTime(4 * MINUTE_MS);
  const redial = await endCall(phone, { durationSec: 180 });

  expect(await logByHand(phone, unanswered.startedAt, 180)).toBe(redial.id);
});

test("a scan merges a manual entry with the answered call, not the unanswered one after it", async ({
  server,
  phone,
  listUploads,
}) => {
  const startedAt = phone.getTime();
  server.advanceTime(5 * MINUTE_MS);
  await addUnscannedCall(phone, startedAt, 180);
  await addUnscannedCall(phone, startedAt + 4 * MINUTE_MS, 0);
  await logByHand(phone, startedAt, 180);

  await phone.activity.refresh();

  expect(await listUploads()).toMatchObject([{ summary: "By hand" }]);
});
