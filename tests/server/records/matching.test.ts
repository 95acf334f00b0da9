import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import { lookUpPhoneNumbersOperation } from "@ringnote/domains/crm/operations";
import { getMemberCollection, readWorkspace } from "@ringnote/functions/core/documents";
import { matchTeamCounterparts } from "@ringnote/functions/features/crmRecords/matchCounterparts";
import { pullIndex } from "@ringnote/functions/features/crmRecords/pullIndex";
import { describe, expect } from "vitest";
import { test } from "./recordFixtures";

const { priya, jonas, owen, mei, arjun } = CUSTOMERS;
const UNKNOWN_NUMBER = "+14155550142";

describe("match order", () => {
  test("one contact wins over a lead with the same number", async ({ records, crm }) => {
    records.addLead({ Phone: priya.phone });
    await records.refresh();

    const match = await records.match({ phoneE164: priya.phoneE164 });

    expect(match.matchedRecordId).toBe(crm.recordIds.priya);
  });

  test("four contacts on a switchboard number are candidates", async ({ records }) => {
    ["A", "B", "C", "D"].forEach((LastName) =>
      records.addContact({ LastName, Phone: UNKNOWN_NUMBER }),
    );

    const match = await records.match({ phoneE164: UNKNOWN_NUMBER });

    expect(match).toMatchObject({ matchState: "unmatched", candidates: { length: 4 } });
  });

  test("of several addresses, a contact is the main match", async ({ records, crm }) => {
    const match = await records.match({ emails: [jonas.email, "new@harbor.example", mei.email] });

    expect(match).toMatchObject({
      recordIds: [crm.recordIds.mei, crm.recordIds.jonas],
      unmatchedEmails: ["new@harbor.example"],
    });
  });

  test("the member's choice replaces the match of a number", async ({ records, crm }) => {
    const match = await records.match({
      phoneE164: priya.phoneE164,
      chosenRecordId: crm.recordIds.mei,
    });

    expect(match.recordIds).toEqual([crm.recordIds.mei]);
  });
});

describe("opportunity link", () => {
  const opportunityFields = { Name: "Second deal", StageName: "Proposal", CloseDate: "2099-01-01" };

  test("a contact role decides between an account's opportunities", async ({ records, crm }) => {
    crm.org.insertRecord("Opportunity", {
      ...opportunityFields,
      AccountId: crm.accountIds.larkfield,
    });
    await records.refresh();

    const match = await records.match({ phoneE164: priya.phoneE164 });

    expect(match.opportunityId).toBe(crm.opportunityIds.larkfield);
  });

  test("without a role, the account's only opportunity is linked", async ({ records, crm }) => {
    const match = await records.match({ phoneE164: owen.phoneE164 });

    expect(match.opportunityId).toBe(crm.opportunityIds.larkfield);
  });

  test("two fitting opportunities leave only the account", async ({ records, crm }) => {
    crm.org.insertRecord("Opportunity", {
      ...opportunityFields,
      AccountId: crm.accountIds.larkfield,
    });
    await records.refresh();

    const match = await records.match({ phoneE164: owen.phoneE164 });

    expect(match).toMatchObject({ opportunityId: null, accountId: crm.accountIds.larkfield });
  });
});

describe("number region", () => {
  test("the record's country comes first", async ({ records }) => {
    const id = records.addContact({ Phone: "07400 123456", MailingCountry: "U.K." });

    expect((await records.match({ phoneE164: "+447400123456" })).matchedRecordId).toBe(id);
  });

  test("without a country, the owner's region applies", async ({ records, server, team }) => {
    await getMemberCollection(server.context).doc(team.rep.id).update({ region: "GB" });
    const id = records.addContact({ Phone: "07400 123456" });

    expect((await records.match({ phoneE164: "+447400123456" })).matchedRecordId).toBe(id);
  });
});

describe("index", () => {
  test("a contact created after the last pull matches", async ({ records }) => {
    const id = records.addContact({ MobilePhone: "415.555.0142" });

    expect((await records.match({ phoneE164: UNKNOWN_NUMBER })).matchedRecordId).toBe(id);
  });

  test("concurrent and repeated misses share one API call", async ({ records }) => {
    const matchUnknown = () => records.match({ phoneE164: UNKNOWN_NUMBER });

    const callCount = await records.countApiCalls(async () => {
      await Promise.all([matchUnknown(), matchUnknown(), matchUnknown()]);
      await matchUnknown();
    });

    expect(callCount).toBe(1);
  });

  test("a miss during an outage is unresolved", async ({ records, crm }) => {
    crm.org.injectFault({ type: "status", status: 503 });

    expect((await records.match({ phoneE164: UNKNOWN_NUMBER })).matchState).toBe("unresolved");
  });

  test("a deleted contact no longer matches", async ({ records, crm }) => {
    crm.org.deleteRecord(crm.recordIds.priya);
    await records.refresh();

    expect((await records.match({ phoneE164: priya.phoneE164 })).matchState).toBe("unmatched");
  });

  test("a merged contact's number leads to the retained contact", async ({ records, crm }) => {
    crm.org.mergeRecords(crm.recordIds.priya, crm.recordIds.owen);
    await records.refresh();

    const match = await records.match({ phoneE164: owen.phoneE164 });

    expect(match.matchedRecordId).toBe(crm.recordIds.priya);
  });

  test("a chosen lead that was converted resolves to its contact", async ({ records, crm }) => {
    const { contactId } = crm.org.convertLead(crm.recordIds.jonas);
    await records.refresh();

    const match = await records.match({ chosenRecordId: crm.recordIds.jonas });

    expect(match.matchedRecordId).toBe(contactId);
  });

  test("a renamed account renames its contacts' company", async ({ records, crm }) => {
    crm.org.updateRecord(crm.accountIds.larkfield, { Name: "Larkfield Group" });
    await records.refresh();

    const match = await records.match({ phoneE164: priya.phoneE164 });

    expect(match.matchedCompany).toBe("Larkfield Group");
  });

  test("an interrupted pull resumes within one second's records", async ({
    records,
    crm,
    server,
    team,
  }) => {
    const SystemModstamp = new Date(server.context.getTime()).toISOString();
    crm.org.options.queryPageSize = 1;
    for (const LastName of ["Vance1", "Vance2"]) records.addLead({ LastName, SystemModstamp });
    const pullOnePage = () =>
      pullIndex(server.context, team.workspaceId, { getRemainingMs: () => 0 });

    const results = [await pullOnePage(), await pullOnePage(), await pullOnePage()];

    expect(results).toEqual([false, false, true]);
  });

  test("a new number moves crmIndexChangedAt", async ({ records, crm, server, team }) => {
    const before = await readWorkspace(server.context, team.workspaceId);
    crm.org.updateRecord(crm.recordIds.priya, { MobilePhone: UNKNOWN_NUMBER });
    await records.refresh();

    const after = await readWorkspace(server.context, team.workspaceId);

    expect(after.crmIndexChangedAt).toBeGreaterThan(before.crmIndexChangedAt!);
  });

  test("a logged call leaves crmIndexChangedAt", async ({ records, sync, server, team }) => {
    const before = await readWorkspace(server.context, team.workspaceId);
    await sync.log();
    await records.refresh();

    const after = await readWorkspace(server.context, team.workspaceId);

    expect(after.crmIndexChangedAt).toBe(before.crmIndexChangedAt);
  });
});

describe("record access", () => {
  test("a record that the member may not read does not match", async ({ records, crm }) => {
    crm.org.options.sharing = "private";

    const match = await records.match({ phoneE164: arjun.phoneE164 });

    expect(match).toMatchObject({ matchState: "unmatched", candidates: [] });
  });

  test("an opportunity that the member may not read is not linked", async ({ records, crm }) => {
    crm.org.setAccess(crm.userIds.rep, crm.opportunityIds.quillon, false);

    const match = await records.match({ phoneE164: arjun.phoneE164 });

    expect(match).toMatchObject({ matchState: "matched", opportunityName: null });
  });

  test("an own record needs no API call", async ({ records }) => {
    expect(await records.countApiCalls(() => records.match({ emails: [priya.email] }))).toBe(0);
  });

  test("five members' checks share one API call and are cached", async ({
    records,
    server,
    team,
  }) => {
    const emails = Object.values(CUSTOMERS).map(({ email }) => email);
    const requests = team.members.map((member) => ({ member, emails }));
    const matchAll = () => matchTeamCounterparts(server.context, team.workspaceId, requests);

    expect(await records.countApiCalls(() => matchAll().then(matchAll))).toBe(1);
  });

  test("a check that cannot run is unresolved", async ({ records, crm }) => {
    crm.org.injectFault({ type: "dropConnection" });

    expect((await records.match({ phoneE164: arjun.phoneE164 })).matchState).toBe("unresolved");
  });
});

describe("lookUpPhoneNumbers", () => {
  const phonesE164 = [priya.phoneE164, UNKNOWN_NUMBER];

  test("tells a failed lookup from no match", async ({ server, team, crm }) => {
    crm.org.injectFault({ type: "status", status: 503 });

    const duringOutage = await server.call(lookUpPhoneNumbersOperation, team.rep, { phonesE164 });
    const afterOutage = await server.call(lookUpPhoneNumbersOperation, team.rep, { phonesE164 });

    expect(duringOutage).toMatchObject({ records: [{}], unresolvedPhonesE164: [UNKNOWN_NUMBER] });
    expect(afterOutage).toMatchObject({ records: [{}], unresolvedPhonesE164: [] });
  });

  test("neither logs an unknown number nor sends it to Salesforce", async ({
    server,
    team,
    crm,
  }) => {
    crm.org.injectFault({ type: "status", status: 500, requestPattern: /555.?0142/ });

    const result = await server.call(lookUpPhoneNumbersOperation, team.rep, { phonesE164 });

    expect(result.unresolvedPhonesE164).toEqual([]);
    expect(JSON.stringify(server.logs)).not.toContain("5550142");
  });
});

test("a number that a contact has lost no longer matches", async ({ crm, records }) => {
  const contactId = records.addContact({ Phone: "+14155550171" });
  await records.refresh();
  crm.org.updateRecord(contactId, { Phone: "+14155550172" });
  await records.refresh();

  expect(await records.match({ phoneE164: "+14155550171" })).toMatchObject({
    matchState: "unmatched",
  });
});
