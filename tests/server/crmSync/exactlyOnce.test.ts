import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { getInteractionCollection } from "@ringnote/functions/core/documents";
import { runWithSyncLease } from "@ringnote/functions/features/crmSync/crmSyncRun";
import { syncWorkspace } from "@ringnote/functions/features/crmSync/syncWorkspace";
import { describe, expect } from "vitest";
import { test } from "../../support/syncFixtures";

const LOST_RESPONSE = { type: "dropConnection", method: "POST", afterCommit: true } as const;

describe("exactly once", () => {
  test("a commit whose response is lost leaves one Task", async ({ sync, crm }) => {
    crm.org.injectFault(LOST_RESPONSE);
    const id = await sync.log();
    await sync.runScheduleAfter(MINUTE_MS);
    expect(sync.listTasks()).toMatchObject([{ Id: (await sync.read(id))?.crmActivityId }]);
  });

  test("a call uploaded again after a reinstall updates its Task", async ({ sync }) => {
    const id = await sync.log({ outcome: "follow_up", followUpDate: "2027-06-01" });
    await sync.log({ id, outcome: "connected", summary: "Again" });
    expect(sync.listTasks()).toMatchObject([{ Description: "Again", TaskSubtype: "Call" }]);
  });

  test("concurrent deliveries of one trigger send one request", async ({ sync, server, crm }) => {
    await sync.store();
    const [change] = await server.takeChanges();
    const initialCount = crm.org.getApiCallCount();
    await Promise.all([1, 2, 3].map(() => server.deliverChange(change!)));
    expect(crm.org.getApiCallCount() - initialCount).toBe(1);
  });

  test("a summary edited during the first write reaches the CRM", async ({
    sync,
    server,
    team,
    crm,
  }) => {
    const id = await sync.store({ summary: "Older" });
    const run = async () => void (await sync.storeEdit(id, { summary: "Newer" }));
    crm.org.injectFault({ type: "intercept", method: "POST", run });
    await syncWorkspace(server.context, team.workspaceId);
    expect(sync.listTasks()).toMatchObject([{ Description: "Newer" }]);
  });

  test("an edit and a deletion during a batch cost no other result", async ({
    sync,
    server,
    team,
    crm,
  }) => {
    const [editedId, deletedId, otherId] = await Promise.all([
      sync.store(),
      sync.store(),
      sync.store(),
    ]);
    const run = async () => {
      await sync.storeEdit(editedId, { summary: "Newer" });
      await getInteractionCollection(server.context, team.workspaceId).doc(deletedId).delete();
    };
    crm.org.injectFault({ type: "intercept", method: "POST", run });
    await syncWorkspace(server.context, team.workspaceId);
    expect(await sync.read(otherId)).toMatchObject({ syncState: "synced" });
  });

  test("a save that finds the lease taken does not wait for the schedule", async ({
    sync,
    server,
    team,
    crm,
  }) => {
    await sync.store();
    const run = async () => void (await sync.log());
    crm.org.injectFault({ type: "intercept", method: "POST", run });
    await syncWorkspace(server.context, team.workspaceId);
    expect(sync.listTasks()).toHaveLength(2);
  });

  test("the schedule takes over from a killed lease holder", async ({ sync, server, team }) => {
    await runWithSyncLease(server.context, team.workspaceId, async () => {
      await sync.log();
      await sync.runScheduleAfter(3 * MINUTE_MS);
      expect(sync.listTasks()).toHaveLength(1);
    });
  });
});

describe("backlog", () => {
  test("201 calls take two requests, with a save ahead of imported history", async ({
    sync,
    server,
    team,
    crm,
  }) => {
    const imported = { isImported: true, nextAttemptAt: server.context.getTime() };
    await Promise.all(Array.from({ length: 200 }, () => sync.store(imported)));
    const savedId = await sync.store();
    const initialCount = crm.org.getApiCallCount();
    await syncWorkspace(server.context, team.workspaceId);
    expect(crm.org.getApiCallCount() - initialCount).toBe(2);
    expect(sync.listTasks()).toHaveLength(201);
    expect(sync.listTasks()[0]?.Interaction_Id__c).toBe(savedId);
  });

  test.for([
    {
      name: "a date that Salesforce cannot parse",
      fields: { outcome: "follow_up", followUpDate: "2027-99-99" },
    },
    { name: "a start time outside the calendar", fields: { startedAt: 9e15 } },
  ] as const)("$name fails only its own call", async ({ fields }, { sync }) => {
    const malformedId = await sync.store(fields);
    const validId = await sync.log();
    expect((await sync.read(malformedId))?.syncState).toBe("failed");
    expect((await sync.read(validId))?.syncState).toBe("synced");
  });
});
