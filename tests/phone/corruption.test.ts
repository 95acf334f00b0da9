import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { expect } from "vitest";
import type { TestPhone } from "../support/createTestPhone";
import { createSummary, endCall, PRIYA, test } from "./phoneFixtures";

const corruptValue = ({ storage }: TestPhone, name: string) => {
  const key = [...storage.values.keys()].find((candidate) => candidate.endsWith(`/${name}`));
  if (!key) throw new Error(`No stored value is named "${name}"`);
  storage.values.set(key, '{"version":1,"val');
};

test("a corrupt exclusion list uploads no call to an excluded number", async ({
  team,
  phone,
  listUploads,
}) => {
  await phone.activity.addExclusion({ type: "phone", value: PRIYA.phoneE164, label: null });
  await phone.activity.refresh();
  await phone.kill();
  corruptValue(phone, "exclusions");
  await phone.device.addCall({ phoneNumber: PRIYA.phone });

  await phone.launch(team.rep);

  expect(await listUploads()).toEqual([]);
});

test("a corrupt scan cursor loses no call", async ({ server, team, phone, listUploads }) => {
  await phone.kill();
  corruptValue(phone, "capture");
  await phone.device.addCall({ phoneNumber: PRIYA.phone });
  server.advanceTime(MINUTE_MS);

  await phone.launch(team.rep);

  expect(await listUploads()).toHaveLength(1);
});

test("an entry of a newer format is kept, and later calls are still captured", async ({
  team,
  phone,
  listUploads,
}) => {
  const newerText = '{"version":99,"value":{"summary":"Queued by a later release"}}';
  phone.setOnline(false);
  const { id } = await endCall(phone);
  await phone.kill();
  const key = [...phone.storage.values.keys()].find((candidate) => candidate.endsWith(id))!;
  phone.storage.values.set(key, newerText);
  await phone.device.addCall({ phoneNumber: PRIYA.phone, type: "missed", durationSec: 0 });
  phone.setOnline(true);

  await phone.launch(team.rep);

  expect(phone.storage.values.get(key)).toBe(newerText);
  expect(await listUploads()).toMatchObject([{ direction: "missed" }]);
});

test("a summary saved on a recaptured call before its lookup reaches the CRM", async ({
  team,
  phone,
  syncTasks,
}) => {
  const { id } = await endCall(phone);
  await phone.activity.saveSummary(id, createSummary("Older"));
  await syncTasks();
  await phone.kill();
  for (const key of phone.storage.values.keys()) {
    if (key.endsWith(id) || key.includes("/records/")) phone.storage.values.set(key, "{");
  }
  phone.setOnline(false);
  await phone.launch(team.rep);

  await phone.activity.saveSummary(id, createSummary("Newer"));
  phone.setOnline(true);

  expect(await syncTasks()).toMatchObject([{ Description: "Newer" }]);
});
