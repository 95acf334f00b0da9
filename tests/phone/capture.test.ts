import { HOUR_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import { expect, vi } from "vitest";
import { endCall, PRIYA, test, UNKNOWN_NUMBER } from "./phoneFixtures";

test("a matched call logs with zero taps after 30 minutes", async ({
  server,
  phone,
  crm,
  syncTasks,
}) => {
  await endCall(phone);
  expect(await syncTasks()).toEqual([]);

  server.advanceTime(31 * MINUTE_MS);
  await server.runJobs("syncDueInteractions");

  expect(await syncTasks()).toMatchObject([{ WhoId: crm.recordIds.priya }]);
});

test("personal and ignored calls stay on the phone", async ({ phone, listUploads }) => {
  await phone.activity.addExclusion({ type: "phone", value: "+14155550102", label: null });
  const rows = [
    await endCall(phone, { phoneNumber: UNKNOWN_NUMBER }),
    await endCall(phone, { phoneNumber: "-2" }),
    await endCall(phone, { durationSec: 5 }),
    await endCall(phone, { phoneNumber: "415 555 0102" }),
  ];
  await phone.activity.refresh();

  expect(rows.map((row) => row.ignoreReason ?? row.matchState)).toEqual([
    "unmatched",
    "unmatched",
    "too_short",
    "excluded",
  ]);
  expect(phone.getState().prompt).toBeNull();
  expect(await listUploads()).toEqual([]);
});

test("a text is uploaded only from a matched number", async ({
  phone,
  setLogTexts,
  listUploads,
}) => {
  await setLogTexts(true);

  for (const phoneNumber of ["43105", "BANK", PRIYA.phoneE164]) {
    await phone.device.addText({ phoneNumber, body: `From ${phoneNumber}` });
  }

  expect(await listUploads()).toMatchObject([{ kind: "text", summary: `From ${PRIYA.phoneE164}` }]);
});

test("a row dated 2035 does not hide the next call", async ({ phone }) => {
  await endCall(phone, { startedAt: Date.parse("2035-01-01") });
  await endCall(phone, { phoneNumber: UNKNOWN_NUMBER });
  await phone.activity.refresh();

  expect(phone.getState().rows).toHaveLength(2);
});

test("a 50-minute call that spans a scan is captured once", async ({ server, phone }) => {
  server.advanceTime(30 * MINUTE_MS);
  await phone.activity.refresh();
  server.advanceTime(20 * MINUTE_MS);

  await endCall(phone, { durationSec: 50 * 60 });
  await phone.activity.refresh();

  expect(phone.getState().rows).toHaveLength(1);
});

test("two call-end broadcasts before the row exists give one prompt", async ({
  phone,
  listUploads,
}) => {
  await phone.device.setForeground(false);
  const readCalls = vi.spyOn(phone.device.adapters.phoneHistory, "readCalls");
  const scans = [phone.device.requestScan(), phone.device.requestScan()];
  await vi.waitUntil(() => readCalls.mock.settledResults.length === 2, 30_000);

  await phone.device.addCall({ phoneNumber: PRIYA.phone, isSilent: true });
  await Promise.all(scans);

  expect(await listUploads()).toHaveLength(1);
  expect(phone.device.getNotifications()).toHaveLength(1);
});

test("a call on the other SIM is ignored", async ({ phone }) => {
  await endCall(phone, { sim: { id: "work", name: "Work" } });
  await phone.activity.selectSim("work");

  const row = await endCall(phone, { sim: { id: "8944F", name: "Home" }, durationSec: 40 });

  expect(row.ignoreReason).toBe("other_sim");
});

test("a call that only the open app finds marks capture as stalled", async ({ server, phone }) => {
  await phone.device.addCall({
    phoneNumber: PRIYA.phone,
    startedAt: phone.getTime(),
    isSilent: true,
  });
  server.advanceTime(HOUR_MS);

  await phone.activity.refresh();

  expect(phone.getState().isCaptureStalled).toBe(true);
});

test("a deleted call is removed from the server and never captured again", async ({
  team,
  phone,
  listUploads,
}) => {
  const { id } = await endCall(phone);

  await phone.activity.deleteLocally(id);
  await phone.launch(team.rep);

  expect(await listUploads()).toEqual([]);
  expect(phone.getState().rows).toEqual([]);
});

test("a call is captured while the SMS store is unreadable", async ({ phone, setLogTexts }) => {
  await setLogTexts(true);
  vi.spyOn(phone.device.adapters.phoneHistory, "readTexts").mockRejectedValue(new Error("Denied"));

  await phone.device.addCall({ phoneNumber: PRIYA.phone });

  expect(phone.getState().rows).toMatchObject([{ kind: "call" }]);
});

test("a new text does not cancel the rescan for a call's late row", async ({
  phone,
  setLogTexts,
}) => {
  await setLogTexts(true);
  await phone.device.addText({ phoneNumber: "BANK", body: "Code", isSilent: true });
  const scan = phone.device.requestScan();
  await phone.waitForState(({ rows }) => rows.length === 1);

  await phone.device.addCall({ phoneNumber: PRIYA.phone, isSilent: true });
  await scan;

  expect(phone.getState().rows).toHaveLength(2);
});
