import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import {
  crmSearchOperation,
  getRecordDetailOperation,
  listOwnRecordsOperation,
  searchAccountsOperation,
} from "@ringnote/domains/crm/operations";
import { describe, expect } from "vitest";
import { countFirestoreOperations } from "../../support/countFirestoreOperations";
import { test } from "./recordFixtures";

describe("crmSearch", () => {
  test("finds a record by name, company, address or number", async ({ records }) => {
    const texts = [
      "priy",
      "  RAMAN,  Priya ",
      "priya larkfield",
      "priya.raman@larkfield.example",
      "(415) 555-0101",
      "555-0101",
      "0101",
    ];

    const results = await Promise.all(texts.map(records.searchLastNames));

    expect(results).toEqual(texts.map(() => ["Raman"]));
  });

  test("ignores accents and apostrophes", async ({ records }) => {
    const texts = ["jose", "José", "obrien", "O’Brien", "brien"];

    const results = await Promise.all(texts.map(records.searchLastNames));

    expect(results.flat()).toEqual(["Álvarez", "Álvarez", "O'Brien", "O'Brien", "O'Brien"]);
  });

  test("takes backslashes and percent signs literally", async ({ records }) => {
    ["O'Brien\\", "50% Off", "500"].forEach((LastName) => records.addLead({ LastName }));
    await records.refresh();

    const results = await Promise.all(["O'Brien\\", "50%", "%"].map(records.searchLastNames));

    expect(results).toEqual([["O'Brien\\"], ["50% Off"], []]);
  });

  test("leaves out records that the member may not read", async ({ records, crm }) => {
    crm.org.options.sharing = "private";
    crm.org.setAccess(crm.userIds.rep, crm.recordIds.arjun, true);

    expect(await records.searchLastNames("quillon")).toEqual(["Mehta"]);
  });

  test("finds the member's own record among many with the same name", async ({ records, crm }) => {
    for (let index = 0; index < 60; index += 1) records.addLead({ OwnerId: crm.userIds.admin });
    records.addLead({ LastName: "Vancetown" });
    await records.refresh();

    expect((await records.searchLastNames("vance"))[0]).toBe("Vancetown");
  });

  test("costs the same reads in a larger index", async ({ records }) => {
    const countReads = () => countFirestoreOperations(() => records.searchLastNames("priya"));
    const initialReadCount = await countReads();
    for (let index = 0; index < 100; index += 1) records.addLead({});
    await records.refresh();

    expect(await countReads()).toBe(initialReadCount);
  });

  test("refuses without a Salesforce connection", async ({ server, team }) => {
    const search = server.call(crmSearchOperation, team.rep, { text: "priya" });

    await expect(search).rejects.toMatchObject({ reason: "crm_disconnected" });
  });
});

test("searchAccounts finds an account by any word", async ({ server, team, crm }) => {
  const { accounts } = await server.call(searchAccountsOperation, team.rep, { text: "logis" });

  expect(accounts).toEqual([{ id: crm.accountIds.larkfield, name: "Larkfield Logistics" }]);
});

test("the cache pull adds only others' records that share a number", async ({
  records,
  server,
  team,
  crm,
}) => {
  const id = records.addContact({ Phone: CUSTOMERS.priya.phone, OwnerId: crm.userIds.admin });
  await records.refresh();

  const page = await server.call(listOwnRecordsOperation, team.rep, { cursor: null });

  const others = page.records.filter(({ ownerCrmUserId }) => ownerCrmUserId !== crm.userIds.rep);
  expect(others).toMatchObject([{ id }]);
});

test("the cache pull continues on a second page", async ({ records, server, team, crm }) => {
  for (let index = 0; index < 500; index += 1) records.addLead({ OwnerId: crm.userIds.manager });
  const lastId = records.addLead({ OwnerId: crm.userIds.manager });
  await records.refresh();
  const { nextCursor } = await server.call(listOwnRecordsOperation, team.manager, { cursor: null });

  const page = await server.call(listOwnRecordsOperation, team.manager, { cursor: nextCursor });

  expect(page).toMatchObject({ records: [{ id: lastId }], nextCursor: null });
});

describe("getRecordDetail", () => {
  const task = { Subject: "Sent the quote", Status: "Completed", ActivityDate: "2020-01-05" };

  test("lists a logged call once, beside Salesforce's own Task", async ({
    server,
    team,
    crm,
    sync,
  }) => {
    const recordId = crm.recordIds.priya;
    crm.org.insertRecord("Task", { ...task, WhoId: recordId });
    const interactionId = await sync.log();

    const detail = await server.call(getRecordDetailOperation, team.rep, { recordId });

    expect(detail).toMatchObject({
      opportunities: [{ name: "Larkfield expansion" }],
      history: [{ interactionId }, { source: "salesforce", subject: "Sent the quote" }],
    });
  });

  test("a rep sees a colleague's call only as Salesforce has it", async ({
    server,
    team,
    crm,
    sync,
  }) => {
    await sync.log();

    const { history } = await server.call(getRecordDetailOperation, team.secondRep, {
      recordId: crm.recordIds.priya,
    });

    expect(history).toMatchObject([{ kind: "call", ownerName: "Sam Rivera", interactionId: null }]);
  });

  test("a manager sees a shared email once", async ({ server, team, crm, sync }) => {
    await sync.logEmail();
    await sync.logEmail({ memberId: team.secondRep.id });

    const { history } = await server.call(getRecordDetailOperation, team.manager, {
      recordId: crm.recordIds.priya,
    });

    expect(history).toMatchObject([{ source: "ringnote", kind: "email" }]);
  });

  test("says so when Salesforce's history is missing", async ({ server, team, crm }) => {
    crm.org.injectFault({ type: "status", status: 503 });

    const detail = await server.call(getRecordDetailOperation, team.rep, {
      recordId: crm.recordIds.priya,
    });

    expect(detail.isHistoryComplete).toBe(false);
  });

  test("reports an outage when the access check cannot run", async ({ server, team, crm }) => {
    crm.org.injectFault({ type: "status", status: 503, requestPattern: /UserRecordAccess/ });

    const request = server.call(getRecordDetailOperation, team.rep, {
      recordId: crm.recordIds.arjun,
    });

    await expect(request).rejects.toMatchObject({ reason: "crm_unavailable" });
  });

  test("refuses a record that the member may not read", async ({ server, team, crm }) => {
    crm.org.options.sharing = "private";

    const request = server.call(getRecordDetailOperation, team.rep, {
      recordId: crm.recordIds.arjun,
    });

    await expect(request).rejects.toMatchObject({ reason: "record_not_found" });
  });
});
