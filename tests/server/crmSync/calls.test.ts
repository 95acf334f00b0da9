import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import { removeFromCrmOperation } from "@ringnote/domains/crmConnection/operations";
import { DAY_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import { getCaptureRuleReference, getMemberCollection } from "@ringnote/functions/core/documents";
import { describe, expect } from "vitest";
import { test as syncTest } from "../../support/syncFixtures";

const test = syncTest.extend(
  "setLogTexts",
  ({ server, team }) =>
    (logTexts: boolean) =>
      getCaptureRuleReference(server.context, team.workspaceId).update({ logTexts }),
);

const FOLLOW_UP = { outcome: "follow_up", followUpDate: "2027-06-01" } as const;

describe("logging", () => {
  test("a call becomes a closed Task on the member's local date", async ({ sync, crm }) => {
    const startedAt = Date.parse("2027-01-05T19:30-08:00");
    const id = await sync.log({ startedAt, summary: "Wants a quote", outcome: "connected" });
    expect(sync.listTasks()).toMatchObject([
      {
        Interaction_Id__c: id,
        Subject: "Call to Priya Raman",
        TaskSubtype: "Call",
        CallType: "Outbound",
        CallDurationInSeconds: 30,
        CallDisposition: "Connected",
        Description: "Wants a quote",
        ActivityDate: "2027-01-05",
        IsClosed: true,
        OwnerId: crm.userIds.rep,
        WhoId: crm.recordIds.priya,
        WhatId: crm.opportunityIds.larkfield,
      },
    ]);
  });

  test("a logged call is synced and visible to the team", async ({ sync }) => {
    expect(await sync.read(await sync.log())).toMatchObject({
      syncState: "synced",
      crmActivityId: sync.listTasks()[0]?.Id,
      teamVisible: true,
      nextAttemptAt: null,
    });
  });

  test("a call to the member's own contact takes one API request", async ({ sync, crm }) => {
    const initialCount = crm.org.getApiCallCount();
    await sync.log();
    expect(crm.org.getApiCallCount() - initialCount).toBe(1);
  });

  test("a missed call from a lead has no related record", async ({ sync, crm }) => {
    await sync.log({ direction: "missed", counterpartE164: CUSTOMERS.jonas.phoneE164 });
    expect(sync.listTasks()).toMatchObject([
      { CallType: "Inbound", CallDisposition: "Missed", WhoId: crm.recordIds.jonas, WhatId: null },
    ]);
  });

  test("a text is a plain Task with its body", async ({ sync, setLogTexts }) => {
    await setLogTexts(true);
    await sync.log({ kind: "text", direction: "inbound", summary: "See you at 3" });
    expect(sync.listTasks()).toMatchObject([
      { Subject: "Text from Priya Raman", TaskSubtype: "Task", Description: "See you at 3" },
    ]);
  });

  test("a text that arrived after texts were turned off is dropped", async ({
    sync,
    setLogTexts,
  }) => {
    await setLogTexts(false);
    const id = await sync.log({ kind: "text", startedAt: Date.now() + MINUTE_MS });
    expect([await sync.read(id), sync.listTasks()]).toEqual([undefined, []]);
  });

  test("a text that arrived before texts were turned off is logged", async ({
    sync,
    setLogTexts,
  }) => {
    await setLogTexts(false);
    await sync.log({ kind: "text", startedAt: Date.now() - MINUTE_MS });
    expect(sync.listTasks()).toHaveLength(1);
  });

  test("a text that is logged by hand while texts are off is logged", async ({
    sync,
    setLogTexts,
  }) => {
    await setLogTexts(false);
    await sync.log({ kind: "text", source: "manual", startedAt: Date.now() + MINUTE_MS });
    expect(sync.listTasks()).toHaveLength(1);
  });

  test("a call from before the member deleted their data is dropped", async ({
    sync,
    server,
    team,
  }) => {
    const id = await sync.store();
    const captureAfter = server.context.getTime() + 1;
    await getMemberCollection(server.context).doc(team.rep.id).update({ captureAfter });
    await server.runTriggers();
    expect(await sync.read(id)).toBeUndefined();
    expect(sync.listTasks()).toEqual([]);
  });
});

describe("edits", () => {
  test("a new summary and outcome update the same Task", async ({ sync }) => {
    const id = await sync.log({ summary: "First" });
    const taskId = sync.listTasks()[0]?.Id;
    await sync.edit(id, { summary: "Second", outcome: "voicemail" });
    expect(sync.listTasks()).toMatchObject([
      { Id: taskId, Description: "Second", CallDisposition: "Voicemail" },
    ]);
  });

  test("a new summary keeps the notes typed in Salesforce", async ({ sync, crm }) => {
    const id = await sync.log({ summary: "First" });
    crm.org.updateRecord(sync.listTasks()[0]!.Id, { Description: "First\r\nManager's note" });
    await sync.edit(id, { summary: "Second" });
    expect(sync.listTasks()).toMatchObject([{ Description: "Second\n\nManager's note" }]);
  });

  test("choosing a lead moves the Task off the opportunity", async ({ sync, crm }) => {
    await sync.edit(await sync.log(), { chosenRecordId: crm.recordIds.jonas });
    expect(sync.listTasks()).toMatchObject([{ WhoId: crm.recordIds.jonas, WhatId: null }]);
  });

  test("an edit restores a Task that was deleted in Salesforce", async ({ sync, crm }) => {
    const id = await sync.log();
    crm.org.deleteRecord(sync.listTasks()[0]!.Id);
    await sync.edit(id, { summary: "Added later" });
    expect(sync.listTasks()).toMatchObject([{ Description: "Added later" }]);
  });

  test("ignoring hides the call from the team and sends no request", async ({ sync, crm }) => {
    const id = await sync.log();
    const initialCount = crm.org.getApiCallCount();
    await sync.edit(id, { syncState: "ignored" });
    expect(await sync.read(id)).toMatchObject({ syncState: "ignored", teamVisible: false });
    expect(crm.org.getApiCallCount()).toBe(initialCount);
  });

  test("Remove from Salesforce deletes the Task and its follow-up", async ({
    sync,
    server,
    team,
  }) => {
    const interactionId = await sync.log(FOLLOW_UP);
    await server.call(removeFromCrmOperation, team.rep, { interactionId });
    await server.runTriggers();
    expect(sync.listTasks()).toEqual([]);
    expect(await sync.read(interactionId)).toMatchObject({
      syncState: "ignored",
      crmActivityId: null,
    });
  });

  test("a failed removal leaves the call synced", async ({ sync, server, team, crm }) => {
    const interactionId = await sync.log();
    crm.org.injectFault({ type: "status", status: 503, method: "DELETE" });
    const removal = server.call(removeFromCrmOperation, team.rep, { interactionId });
    await expect(removal).rejects.toMatchObject({ reason: "crm_unavailable" });
    expect((await sync.read(interactionId))?.syncState).toBe("synced");
  });

  test("only the owner can remove a call", async ({ sync, server, team }) => {
    const interactionId = await sync.log();
    const removal = server.call(removeFromCrmOperation, team.admin, { interactionId });
    await expect(removal).rejects.toMatchObject({ reason: "interaction_not_found" });
  });
});

describe("follow-ups", () => {
  test("a new date moves the one open Task", async ({ sync }) => {
    const id = await sync.log(FOLLOW_UP);
    await sync.edit(id, { followUpDate: "2027-06-08" });
    expect(sync.listTasks().filter((task) => !task.IsClosed)).toMatchObject([
      { Interaction_Id__c: `${id}:follow-up`, ActivityDate: "2027-06-08" },
    ]);
  });

  test("a new summary keeps a date that was moved in Salesforce", async ({ sync, crm }) => {
    const id = await sync.log(FOLLOW_UP);
    const followUpId = (await sync.read(id))!.crmFollowUpId!;
    crm.org.updateRecord(followUpId, { ActivityDate: "2027-07-15" });
    await sync.edit(id, { summary: "Edited" });
    expect(crm.org.getRecord(followUpId).ActivityDate).toBe("2027-07-15");
  });

  test("another outcome deletes the open Task", async ({ sync }) => {
    await sync.edit(await sync.log(FOLLOW_UP), { outcome: null, followUpDate: null });
    expect(sync.listTasks()).toMatchObject([{ TaskSubtype: "Call" }]);
  });

  test.for([{ summary: "Edited" }, { outcome: "connected" as const }])(
    "a completed follow-up stays completed after the edit %j",
    async (edit, { sync, crm }) => {
      const id = await sync.log(FOLLOW_UP);
      crm.org.updateRecord((await sync.read(id))!.crmFollowUpId!, { Status: "Completed" });
      await sync.edit(id, edit);
      expect(sync.listTasks()).toMatchObject([{ IsClosed: true }, { IsClosed: true }]);
    },
  );
});

describe("waiting for a summary", () => {
  test("a deferred call shows its opportunity and is not logged", async ({ sync, server }) => {
    const id = await sync.log({ syncDeferredUntil: server.context.getTime() + 30 * MINUTE_MS });
    await sync.runScheduleAfter(29 * MINUTE_MS);
    expect((await sync.read(id))?.opportunityName).toBe("Larkfield expansion");
    expect(sync.listTasks()).toEqual([]);
  });

  test("a deferral from a wrong phone clock ends after 30 minutes", async ({ sync, server }) => {
    await sync.log({ syncDeferredUntil: server.context.getTime() + 3000 * DAY_MS });
    await sync.runScheduleAfter(30 * MINUTE_MS);
    expect(sync.listTasks()).toHaveLength(1);
  });

  test("a held call is logged only when it is saved", async ({ sync }) => {
    const id = await sync.log({ isHeldForSummary: true });
    await sync.runScheduleAfter(DAY_MS);
    expect(sync.listTasks()).toEqual([]);

    await sync.edit(id, { isHeldForSummary: false, summary: "Saved" });
    expect(sync.listTasks()).toMatchObject([{ Description: "Saved" }]);
  });
});
