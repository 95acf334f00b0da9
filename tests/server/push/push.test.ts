import { registerDevice } from "@ringnote/dev/seed/registerDevice";
import { deleteMyDataOperation } from "@ringnote/domains/accounts/operations";
import { DAY_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import {
  getDeviceCollection,
  getPushCollection,
  type PushMessage,
} from "@ringnote/functions/features/push/pushDocuments";
import { sendPush } from "@ringnote/functions/features/push/sendPush";
import { describe, expect } from "vitest";
import { test } from "../../support/serverFixtures";

const MESSAGE: PushMessage = {
  kind: "ready_to_sign",
  key: "alert-1",
  title: "Ready to sign",
  body: "Priya Raman, Larkfield Logistics",
  path: "alerts/alert-1",
};

describe.each([
  { platform: "android", service: "fcm" },
  { platform: "ios", service: "apns" },
] as const)("push to $platform", ({ platform, service }) => {
  test("delivers the text and the link path", async ({ server, team }) => {
    const token = await registerDevice(server, team.rep, platform);
    await sendPush(server.context, team.rep, MESSAGE);
    const { title, body, path } = MESSAGE;
    expect(server.fakes[service].listDeliveries()).toMatchObject([{ token, title, body, path }]);
  });

  test("deletes an unregistered token and keeps the other device", async ({ server, team }) => {
    server.fakes[service].unregisterToken(await registerDevice(server, team.rep, platform));
    const token = await registerDevice(server, team.rep, platform);
    await sendPush(server.context, team.rep, MESSAGE);
    const { docs } = await getDeviceCollection(server.context, team.rep.id).get();
    expect(docs.map((device) => device.data().token)).toEqual([token]);
  });

  test("retries after an outage only the device that missed it", async ({ server, team }) => {
    const firstToken = await registerDevice(server, team.rep, platform);
    const secondToken = await registerDevice(server, team.rep, platform);
    server.fakes[service].injectOutage(secondToken);
    await sendPush(server.context, team.rep, MESSAGE);
    server.advanceTime(MINUTE_MS);
    await server.runJobs("sendDuePushes");
    const tokens = server.fakes[service].listDeliveries().map(({ token }) => token);
    expect(tokens).toEqual([firstToken, secondToken]);
  });

  test("shortens text that would exceed the payload limit", async ({ server, team }) => {
    await registerDevice(server, team.rep, platform);
    const text = "会".repeat(5000);
    await sendPush(server.context, team.rep, { ...MESSAGE, title: text, body: text });
    expect(server.fakes[service].listDeliveries()).toHaveLength(1);
  });
});

test("concurrent sends of one key deliver once", async ({ server, team }) => {
  await registerDevice(server, team.rep);
  await Promise.all([1, 2, 3].map(() => sendPush(server.context, team.rep, MESSAGE)));
  expect(server.fakes.fcm.listDeliveries()).toHaveLength(1);
});

test("the schedule sends the push of a function that was killed", async ({ server, team }) => {
  await registerDevice(server, team.rep);
  await new Promise<void>((resolve) => {
    const send = () => new Promise<string>(() => resolve());
    void sendPush({ ...server.context, messaging: { send } }, team.rep, MESSAGE);
  });
  server.advanceTime(MINUTE_MS);
  await server.runJobs("sendDuePushes");
  expect(server.fakes.fcm.listDeliveries()).toHaveLength(1);
});

test("the schedule does not repeat a delivered push", async ({ server, team }) => {
  await registerDevice(server, team.rep);
  await sendPush(server.context, team.rep, MESSAGE);
  server.advanceTime(MINUTE_MS);
  await server.runJobs("sendDuePushes");
  expect(server.fakes.fcm.listDeliveries()).toHaveLength(1);
});

test("two members each receive the same key", async ({ server, team }) => {
  for (const member of [team.rep, team.manager]) {
    await registerDevice(server, member);
    await sendPush(server.context, member, MESSAGE);
  }
  expect(server.fakes.fcm.listDeliveries()).toHaveLength(2);
});

test("a muted kind is not sent", async ({ server, team }) => {
  await registerDevice(server, team.rep);
  await sendPush(server.context, { ...team.rep, mutedNotifications: [MESSAGE.kind] }, MESSAGE);
  expect(server.fakes.fcm.getRequestCount()).toBe(0);
});

test("retries end after ten minutes", async ({ server, team }) => {
  server.fakes.fcm.injectOutage(await registerDevice(server, team.rep), 2);
  await sendPush(server.context, team.rep, MESSAGE);
  for (const delayMs of [10 * MINUTE_MS, MINUTE_MS]) {
    server.advanceTime(delayMs);
    await server.runJobs("sendDuePushes");
  }
  expect(server.fakes.fcm.listDeliveries()).toEqual([]);
});

test("a receipt is deleted after 30 days", async ({ server, team }) => {
  await registerDevice(server, team.rep);
  await sendPush(server.context, team.rep, MESSAGE);
  server.advanceTime(30 * DAY_MS);
  await server.runJobs("sendDuePushes");
  expect((await getPushCollection(server.context, team.workspaceId).get()).size).toBe(0);
});

test("a push in quiet hours is delivered when they end", async ({ server, team }) => {
  await registerDevice(server, team.rep);
  server.setTime(Date.parse("2027-03-02T00:05-08:00"));
  await sendPush(server.context, { ...team.rep, quietHoursEnabled: true }, MESSAGE);
  await server.runJobs("sendDuePushes");
  expect(server.fakes.fcm.listDeliveries()).toEqual([]);

  server.setTime(Date.parse("2027-03-02T07:00-08:00"));
  await server.runJobs("sendDuePushes");
  expect(server.fakes.fcm.listDeliveries()).toHaveLength(1);
});

test("Delete my data deletes the member's receipts", async ({ server, team }) => {
  await registerDevice(server, team.rep);
  await sendPush(server.context, team.rep, MESSAGE);
  await server.call(deleteMyDataOperation, team.rep, {});
  expect((await getPushCollection(server.context, team.workspaceId).get()).size).toBe(0);
});

test("a phone on which another member has signed in gets no push of the previous member", async ({
  server,
  team,
}) => {
  const token = await registerDevice(server, team.rep);
  await getDeviceCollection(server.context, team.secondRep.id).add({
    platform: "android",
    token,
    environment: "development",
    updatedAt: server.context.getTime(),
  });

  await sendPush(server.context, team.rep, { ...MESSAGE, title: "For the previous member" });
  await sendPush(server.context, team.secondRep, MESSAGE);

  expect(server.fakes.fcm.listDeliveries(token)).toMatchObject([{ title: MESSAGE.title }]);
});
