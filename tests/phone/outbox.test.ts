import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { getWorkspaceCollectionPath } from "@ringnote/domains/shared/paths";
import { readExclusions } from "@ringnote/functions/core/documents";
import { Transaction } from "firebase/firestore";
import { expect, vi } from "vitest";
import { createSummary, endCall, PRIYA, test } from "./phoneFixtures";

test("an edit that is saved during an upload reaches the CRM", async ({ phone, syncTasks }) => {
  const { id } = await endCall(phone);

  for (const summary of ["First", "Second", "Third"]) {
    await phone.activity.saveSummary(id, createSummary(summary));
  }

  expect(await syncTasks()).toMatchObject([{ Description: "Third" }]);
});

test("a kill after any storage write loses no call and duplicates none", async ({
  server,
  team,
  phone,
  syncTasks,
}) => {
  const WRITE_COUNTS = [0, 1, 2, 3, 4, 5];
  for (const writeCount of WRITE_COUNTS) {
    server.advanceTime(MINUTE_MS);
    await phone.device.addCall({ phoneNumber: PRIYA.phone, type: "missed", isSilent: true });
    phone.storage.failAfterWrites(writeCount);
    await phone.activity.refresh();
    await phone.kill();
    phone.storage.failAfterWrites(Infinity);
    await phone.launch(team.rep);
  }

  expect(await syncTasks()).toHaveLength(WRITE_COUNTS.length);
});

test("a save is refused when storage is full", async ({ phone }) => {
  const { id } = await endCall(phone);
  phone.storage.failAfterWrites(0);

  await expect(phone.activity.saveSummary(id, createSummary("Lost?"))).rejects.toThrow("full");
});

test("a call that is captured again after corruption overwrites nothing", async ({
  team,
  phone,
  syncTasks,
}) => {
  const { id } = await endCall(phone);
  await phone.activity.saveSummary(id, createSummary("Original"));
  await syncTasks();
  await phone.kill();
  for (const key of phone.storage.values.keys()) {
    if (key.endsWith(id)) phone.storage.values.set(key, '{"version":1,"val');
  }

  await phone.launch(team.rep);

  expect(await syncTasks()).toMatchObject([{ Description: "Original" }]);
});

test("a refused write fails after 10 attempts and does not block its batch", async ({
  phone,
  listUploads,
}) => {
  phone.setOnline(false);
  const refused = await endCall(phone, { durationSec: 60 });
  const accepted = await endCall(phone);
  await phone.activity.matchToRecord(refused.id, {
    id: "invalid",
    type: "contact",
    name: "Refused",
    company: null,
  });
  phone.setOnline(true);

  for (let attempt = 0; attempt < 10; attempt += 1) await phone.activity.refresh();

  expect(phone.getState().rowsById.get(refused.id)).toMatchObject({
    syncState: "failed",
    attempts: 10,
  });
  expect(await listUploads()).toMatchObject([{ id: accepted.id }]);
});

test("queued items are hidden from the next member and sync when their owner returns", async ({
  team,
  phone,
  syncTasks,
}) => {
  phone.setOnline(false);
  await endCall(phone, { type: "missed" });
  await phone.activity.prepareSignOut();
  await phone.runtime.adapters.firebase.auth.signOut();
  phone.setOnline(true);

  await phone.switchMember(team.secondRep);
  expect(phone.getState().rows).toEqual([]);
  expect(await syncTasks()).toEqual([]);

  await phone.switchMember(team.rep);
  expect(await syncTasks()).toMatchObject([{ OwnerId: team.rep.crmUserId }]);
});

test("a call under another member's session is not captured for the first", async ({
  server,
  team,
  phone,
}) => {
  await phone.switchMember(team.secondRep);
  await endCall(phone);
  server.advanceTime(MINUTE_MS);

  await phone.switchMember(team.rep);

  expect(phone.getState().rows).toEqual([]);
});

test("exclusions and feedback that are queued offline survive a restart", async ({
  server,
  team,
  phone,
}) => {
  const exclusion = { type: "domain" as const, value: "family.example", label: null };
  phone.setOnline(false);
  await phone.activity.addExclusion(exclusion);
  await phone.activity.sendFeedback("More charts");
  await phone.kill();

  phone.setOnline(true);
  await phone.launch(team.rep);

  const feedback = await server.context.firestore
    .collection(getWorkspaceCollectionPath(team.workspaceId, "feedback"))
    .get();
  expect(feedback.docs.map((document) => document.get("text"))).toEqual(["More charts"]);
  expect(await readExclusions(server.context, team.rep.id)).toEqual([exclusion]);
});

test("a deletion is still uploaded after 10 failed attempts", async ({ phone, listUploads }) => {
  const { id } = await endCall(phone);
  const failUploads = vi
    .spyOn(Transaction.prototype, "get")
    .mockRejectedValue(new Error("Server unreachable"));
  await phone.activity.deleteLocally(id);
  for (let attempt = 0; attempt < 10; attempt += 1) await phone.activity.refresh();
  failUploads.mockRestore();
  expect(await listUploads()).toHaveLength(1);

  await phone.activity.refresh();

  expect(await listUploads()).toEqual([]);
});
