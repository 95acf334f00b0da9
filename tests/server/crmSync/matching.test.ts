import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import { DAY_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import { refreshCrmData } from "@ringnote/functions/features/crmRefresh/refreshCrmData";
import { describe, expect } from "vitest";
import { test } from "../../support/syncFixtures";

const UNKNOWN_NUMBER = "+14155550150";

describe("records that do not match", () => {
  test("a switchboard of four contacts is unmatched with four candidates", async ({
    sync,
    server,
    team,
    crm,
  }) => {
    for (const LastName of ["Abel", "Baker", "Cole", "Diaz"]) {
      crm.org.insertRecord("Contact", {
        LastName,
        Phone: UNKNOWN_NUMBER,
        OwnerId: crm.userIds.rep,
      });
    }
    await refreshCrmData(server.context, team.workspaceId);
    const call = await sync.read(await sync.log({ counterpartE164: UNKNOWN_NUMBER }));
    expect(call).toMatchObject({ matchState: "unmatched", teamVisible: false });
    expect(call?.candidates).toHaveLength(4);
    expect(sync.listTasks()).toEqual([]);
  });

  test("a contact created a minute ago matches, as typed with a trunk prefix", async ({
    sync,
    server,
    crm,
  }) => {
    const contactId = crm.org.insertRecord("Contact", {
      LastName: "Hart",
      OwnerId: crm.userIds.rep,
      Phone: "+44 (0)7400 123456",
    });
    server.advanceTime(MINUTE_MS);
    await sync.log({ counterpartE164: "+447400123456" });
    expect(sync.listTasks()).toMatchObject([{ WhoId: contactId }]);
  });

  test("an unmatched call that the phone leaves is deleted after a day", async ({ sync }) => {
    const id = await sync.log({ counterpartE164: UNKNOWN_NUMBER });
    await sync.runScheduleAfter(DAY_MS);
    expect(await sync.read(id)).toBeUndefined();
  });

  test("a lead converted while the call is queued logs to the contact", async ({
    sync,
    server,
    crm,
  }) => {
    const id = await sync.store({ counterpartE164: CUSTOMERS.jonas.phoneE164 });
    const { contactId, accountId } = crm.org.convertLead(crm.recordIds.jonas);
    await server.runTriggers();
    expect(sync.listTasks()).toMatchObject([{ WhoId: contactId, WhatId: accountId }]);
    expect(await sync.read(id)).toMatchObject({ syncState: "synced", matchedRecordId: contactId });
  });

  test("a contact merged while the call is queued logs to the survivor", async ({
    sync,
    server,
    crm,
  }) => {
    await sync.store();
    crm.org.mergeRecords(crm.recordIds.owen, crm.recordIds.priya);
    await server.runTriggers();
    expect(sync.listTasks()).toMatchObject([{ WhoId: crm.recordIds.owen }]);
  });

  test("a merge that the index already holds also logs to the survivor", async ({
    sync,
    server,
    team,
    crm,
  }) => {
    await sync.store();
    crm.org.mergeRecords(crm.recordIds.owen, crm.recordIds.priya);
    await refreshCrmData(server.context, team.workspaceId);
    await server.runTriggers();
    expect(sync.listTasks()).toMatchObject([{ WhoId: crm.recordIds.owen }]);
  });

  test("a deleted contact leaves the call unmatched", async ({ sync, crm }) => {
    crm.org.deleteRecord(crm.recordIds.priya);
    expect((await sync.read(await sync.log()))?.matchState).toBe("unmatched");
  });

  test("a deleted opportunity leaves the call on the account", async ({ sync, crm }) => {
    crm.org.deleteRecord(crm.opportunityIds.larkfield);
    await sync.log();
    expect(sync.listTasks()).toMatchObject([{ WhatId: crm.accountIds.larkfield }]);
  });
});
