import { HOUR_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import { getCaptureRuleReference } from "@ringnote/functions/core/documents";
import { expect } from "vitest";
import { createTestPhone } from "../support/createTestPhone";
import { createSummary, endCall, PRIYA, test, UNKNOWN_NUMBER } from "./phoneFixtures";

test("a reply in the notification logs the call without opening the app", async ({
  server,
  team,
  crm,
  phone,
}) => {
  await phone.device.setForeground(false);
  await phone.launch(team.rep);
  await phone.device.addCall({ phoneNumber: PRIYA.phone });
  const [notification] = phone.device.getNotifications();

  await phone.device.respondToNotification({
    action: "reply",
    notificationId: notification!.id,
    text: "Send the quote",
  });
  await server.runTriggers();

  expect(crm.org.listRecords("Task")).toContainEqual(
    expect.objectContaining({ Description: "Send the quote" }),
  );
  expect(phone.device.getNotifications()).toEqual([]);
});

test("an open sheet stays until it is answered, and the next one follows", async ({ phone }) => {
  const first = await endCall(phone, { durationSec: 600 });
  const second = await endCall(phone);
  expect(phone.getState().prompt).toMatchObject({ row: { id: first.id } });

  await phone.activity.saveSummary(first.id, createSummary("Done"));

  expect(phone.getState().prompt).toMatchObject({ row: { id: second.id } });
});

test("Later holds the call and schedules one reminder", async ({ server, phone, syncTasks }) => {
  const { id } = await endCall(phone);

  await phone.activity.postponeSummary(id);
  expect(phone.device.getNotifications()).toMatchObject([{ title: "1 call needs a summary" }]);

  server.advanceTime(HOUR_MS);
  expect(await syncTasks()).toEqual([]);
  expect(phone.getState().rowsAwaitingSummary).toMatchObject([{ id, syncState: "pending" }]);
});

test("a draft survives a kill", async ({ team, phone }) => {
  const { id } = await endCall(phone);
  await phone.activity.setDraft(id, createSummary("Half a sen"));

  await phone.launch(team.rep);

  expect(phone.activity.getDraft(id)?.summary).toBe("Half a sen");
});

test("iOS prompts on return from a dialed call, also after a kill", async ({ server, team }) => {
  const phone = await createTestPhone(server, { platform: "ios" });
  await phone.launch(team.rep);
  await phone.activity.dial(PRIYA.phoneE164, null);
  await phone.kill();
  server.advanceTime(4 * MINUTE_MS);

  await phone.launch(team.rep);

  expect(phone.getState().prompt).toMatchObject({
    call: {
      phoneE164: PRIYA.phoneE164,
      durationSec: expect.toSatisfy((seconds) => seconds >= 240),
    },
  });
  await phone.stop();
});

test("excluding a number removes the notification of its call", async ({ server, team, phone }) => {
  await getCaptureRuleReference(server.context, team.workspaceId).update({
    ignorePersonalNumbers: false,
  });
  await phone.device.setForeground(false);
  await endCall(phone, { phoneNumber: UNKNOWN_NUMBER });
  await expect.poll(phone.device.getNotifications, { timeout: 30_000 }).toHaveLength(1);

  await phone.activity.addExclusion({ type: "phone", value: UNKNOWN_NUMBER, label: null });

  expect(phone.device.getNotifications()).toEqual([]);
});
