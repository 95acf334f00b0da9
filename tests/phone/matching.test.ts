import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import { crmCreateRecordOperation } from "@ringnote/domains/crm/operations";
import { DAY_MS } from "@ringnote/domains/shared/durations";
import { refreshCrmData } from "@ringnote/functions/features/crmRefresh/refreshCrmData";
import { expect } from "vitest";
import { createSummary, endCall, test, UNKNOWN_NUMBER } from "./phoneFixtures";

test("an offline call to a customer outside the cache logs after reconnect", async ({
  phone,
  crm,
  syncTasks,
}) => {
  phone.setOnline(false);
  const row = await endCall(phone, { phoneNumber: CUSTOMERS.arjun.phone, type: "missed" });
  expect(row.matchState).toBe("unresolved");

  phone.setOnline(true);

  expect(await syncTasks()).toMatchObject([{ WhoId: crm.recordIds.arjun }]);
});

test("a switchboard number is unmatched until the member's choice is remembered", async ({
  server,
  team,
  crm,
  phone,
  listUploads,
}) => {
  for (const LastName of ["Ames", "Bose", "Cole", "Diaz"]) {
    crm.org.insertRecord("Contact", { LastName, Phone: UNKNOWN_NUMBER, OwnerId: crm.userIds.rep });
  }
  await refreshCrmData(server.context, team.workspaceId);

  const { id, candidates } = await endCall(phone, { phoneNumber: UNKNOWN_NUMBER });
  expect(candidates).toHaveLength(4);
  expect(await listUploads()).toEqual([]);

  await phone.activity.matchToRecord(id, candidates[2]!);
  const nextRow = await endCall(phone, { phoneNumber: UNKNOWN_NUMBER, durationSec: 40 });
  expect(nextRow.chosenRecordId).toBe(candidates[2]!.id);
});

test("changing the record of one call leaves the next call with the number's owner", async ({
  crm,
  phone,
}) => {
  const { id } = await endCall(phone);
  await phone.waitForState(({ rowsById }) => rowsById.get(id)?.matchedRecordId);
  const { name, company } = CUSTOMERS.owen;

  await phone.activity.matchToRecord(id, {
    id: crm.recordIds.owen,
    type: "contact",
    name,
    company,
  });
  const nextRow = await endCall(phone, { durationSec: 40 });

  expect(nextRow).toMatchObject({ matchedRecordId: crm.recordIds.priya, chosenRecordId: null });
});

test("an unmatched call matches when the record index changes", async ({
  server,
  team,
  crm,
  phone,
}) => {
  const { id } = await endCall(phone, { phoneNumber: UNKNOWN_NUMBER });

  const recordId = crm.org.insertRecord("Contact", {
    LastName: "Ames",
    Phone: UNKNOWN_NUMBER,
    OwnerId: crm.userIds.rep,
  });
  await refreshCrmData(server.context, team.workspaceId);

  expect(await phone.waitForState(({ rowsById }) => rowsById.get(id)?.matchedRecordId)).toBe(
    recordId,
  );
});

test("an unmatched text stays on the phone once the workspace stops logging texts", async ({
  server,
  team,
  crm,
  phone,
  setLogTexts,
  listUploads,
}) => {
  await setLogTexts(true);
  await phone.device.addText({ phoneNumber: UNKNOWN_NUMBER, body: "Hello", isSilent: true });
  await phone.activity.refresh();
  await setLogTexts(false);
  crm.org.insertRecord("Contact", {
    LastName: "Ames",
    Phone: UNKNOWN_NUMBER,
    OwnerId: crm.userIds.rep,
  });
  await refreshCrmData(server.context, team.workspaceId);

  await phone.activity.refresh();

  expect(await listUploads()).toEqual([]);
});

test("creating a lead logs every unmatched call from its number", async ({
  server,
  team,
  phone,
  syncTasks,
}) => {
  await endCall(phone, { phoneNumber: UNKNOWN_NUMBER, durationSec: 60 });
  const { id } = await endCall(phone, { phoneNumber: UNKNOWN_NUMBER });
  const result = await server.call(crmCreateRecordOperation, team.rep, {
    requestId: "request",
    allowDuplicate: false,
    record: {
      type: "lead",
      firstName: "",
      lastName: "Ames",
      company: "Ames Ltd",
      accountId: null,
      email: "",
      phone: "",
    },
  });
  if (result.status !== "created") throw new Error(`Unexpected status "${result.status}"`);

  await phone.activity.matchToCreatedRecord(id, result.record);

  expect(await syncTasks()).toMatchObject([
    { WhoId: result.record.id },
    { WhoId: result.record.id },
  ]);
});

test("an upload that the server cannot match returns to the phone", async ({
  server,
  team,
  crm,
  phone,
  listUploads,
  syncTasks,
}) => {
  phone.setOnline(false);
  const { id } = await endCall(phone, { phoneNumber: CUSTOMERS.owen.phone });
  await phone.activity.saveSummary(id, createSummary("Keep this"));
  crm.org.deleteRecord(crm.recordIds.owen);
  await refreshCrmData(server.context, team.workspaceId);

  phone.setOnline(true);
  await syncTasks();

  const row = await phone.waitForState(({ rows }) =>
    rows.find(({ location }) => location === "phone"),
  );
  expect(row).toMatchObject({ matchState: "unmatched", summary: "Keep this" });
  expect(await listUploads()).toEqual([]);
});

test("an unmatched upload that the server has deleted returns to the phone", async ({
  server,
  team,
  crm,
  phone,
}) => {
  await phone.device.setForeground(false);
  await phone.launch(team.rep);
  const { id } = await endCall(phone, { phoneNumber: CUSTOMERS.owen.phone });
  crm.org.deleteRecord(crm.recordIds.owen);
  await refreshCrmData(server.context, team.workspaceId);
  await phone.device.respondToNotification({
    action: "reply",
    notificationId: id,
    text: "Keep this",
  });
  await server.runTriggers();
  server.advanceTime(2 * DAY_MS);
  await server.runJobs("syncDueInteractions");

  await phone.activity.refresh();

  expect(phone.getState().rows).toMatchObject([{ location: "phone", summary: "Keep this" }]);
});

test("a lead that is converted while its call is queued logs to the contact", async ({
  crm,
  phone,
  syncTasks,
}) => {
  phone.setOnline(false);
  await endCall(phone, { phoneNumber: CUSTOMERS.jonas.phone, type: "missed" });
  crm.org.convertLead(crm.recordIds.jonas);

  phone.setOnline(true);

  expect(await syncTasks()).toMatchObject([
    { WhoId: crm.org.getRecord(crm.recordIds.jonas)?.ConvertedContactId },
  ]);
});

test("own records are searchable after an offline restart", async ({ team, phone }) => {
  phone.setOnline(false);
  await phone.launch(team.rep);

  expect(await phone.activity.searchCachedRecords("jose")).toMatchObject([{ firstName: "José" }]);
});
