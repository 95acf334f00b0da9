import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import { createTimedRange } from "@ringnote/dev/seed/meetings";
import type { Member } from "@ringnote/domains/accounts/member";
import type { Brief } from "@ringnote/domains/briefings/brief";
import { getBriefOperation } from "@ringnote/domains/briefings/operations";
import { checkCrmSetupOperation } from "@ringnote/domains/crmConnection/operations";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import { raiseAlert } from "@ringnote/functions/features/alerts/raiseAlert";
import { refreshCrmData } from "@ringnote/functions/features/crmRefresh/refreshCrmData";
import { expect } from "vitest";
import { NOW, test as calendarTest } from "./calendarFixtures";

const { tomas, leila } = CUSTOMERS;

/** `loadBrief` connects the rep's calendar and returns the brief of its last meeting. */
const test = calendarTest.extend<{ loadBrief: (caller?: Member) => Promise<Brief> }>({
  loadBrief: ({ calendar, server, team }, use) =>
    use(async (caller = team.rep) => {
      await calendar.connect();
      const interactionId = (await calendar.listMeetings()).at(-1)!.id;
      return server.call(getBriefOperation, caller, { interactionId });
    }),
});

test("a brief lists matched attendees first, then the other guests", async ({
  calendar,
  loadBrief,
}) => {
  calendar.createMeeting({ attendees: [{ email: "pat@gmail.com" }, tomas] });

  expect((await loadBrief()).attendees).toMatchObject([
    { name: "Tomas Berg", record: { title: "VP Operations" } },
    { name: "pat@gmail.com", record: null },
  ]);
});

test("an opportunity that two attendees share is listed once", async ({ calendar, loadBrief }) => {
  calendar.createMeeting({ attendees: [tomas, leila] });

  expect((await loadBrief()).opportunities).toMatchObject([{ name: "Norvale platform" }]);
});

test("the history is the last five interactions, Salesforce's own included", async ({
  calendar,
  crm,
  loadBrief,
}) => {
  for (const dayCount of [1, 3, 4, 5, 6]) {
    const time = createTimedRange(NOW - dayCount * DAY_MS, 30);
    calendar.createMeeting({ title: `Meeting ${dayCount}`, attendees: [tomas, leila], time });
  }
  crm.org.insertRecord("Task", {
    Subject: "Typed in Salesforce",
    WhoId: crm.recordIds.leila,
    Status: "Completed",
    ActivityDate: "2027-01-30",
  });
  calendar.createMeeting({ attendees: [tomas, leila] });

  expect((await loadBrief()).history.map(({ subject }) => subject)).toEqual([
    "Meeting 1",
    "Typed in Salesforce",
    "Meeting 3",
    "Meeting 4",
    "Meeting 5",
  ]);
});

test("a running meeting is not in its own history", async ({ calendar, loadBrief }) => {
  calendar.createMeeting({ time: createTimedRange(NOW - 5 * MINUTE_MS, 30) });

  expect((await loadBrief()).history).toEqual([]);
});

test("a rep's brief holds only their own recent and valid alerts", async ({
  calendar,
  crm,
  server,
  team,
  loadBrief,
}) => {
  const alert = {
    workspaceId: team.workspaceId,
    memberId: team.rep.id,
    recordId: crm.recordIds.tomas,
    severity: "high",
  } as const;
  for (const fields of [
    { id: "own", kind: "ready_to_sign" },
    { id: "teammate", kind: "intent_to_buy", memberId: team.secondRep.id },
    { id: "wrong", kind: "termination_risk", state: "wrong" },
    { id: "old", kind: "competitor_mention", createdAt: NOW - 31 * DAY_MS },
  ] as const) {
    await raiseAlert(server.context, { ...alert, ...fields });
  }
  calendar.createMeeting();

  expect((await loadBrief()).alerts).toMatchObject([{ id: "own" }]);
});

test("a brief loads while Salesforce is down, and says that history is missing", async ({
  calendar,
  crm,
  loadBrief,
}) => {
  calendar.createMeeting();
  await calendar.connect();

  crm.org.injectFault({ type: "status", status: 503, count: 100 });

  expect(await loadBrief()).toMatchObject({
    isHistoryComplete: false,
    attendees: [{ name: "Tomas Berg" }],
  });
});

test("a manager cannot open a rep's brief", async ({ calendar, team, loadBrief }) => {
  calendar.createMeeting();

  await expect(loadBrief(team.manager)).rejects.toMatchObject({ reason: "meeting_not_found" });
});

test("an activity with two contacts is in the brief of the second", async ({
  calendar,
  crm,
  loadBrief,
}) => {
  crm.org.insertRecord("Task", {
    Subject: "Workshop notes",
    TaskWhoIds: [crm.recordIds.leila, crm.recordIds.tomas],
    Status: "Completed",
  });
  calendar.createMeeting({ attendees: [tomas] });

  expect((await loadBrief()).history).toMatchObject([{ subject: "Workshop notes" }]);
});

test("an org without Shared Activities has a history too", async ({
  calendar,
  crm,
  server,
  team,
  loadBrief,
}) => {
  crm.org.options.hasSharedActivities = false;
  await server.call(checkCrmSetupOperation, team.admin, {});
  crm.org.insertRecord("Task", {
    Subject: "Quote",
    WhoId: crm.recordIds.tomas,
    Status: "Completed",
  });
  calendar.createMeeting({ attendees: [tomas] });

  expect((await loadBrief()).history).toMatchObject([{ subject: "Quote" }]);
});

test("an activity on an opportunity that the rep may not read is left out", async ({
  calendar,
  crm,
  loadBrief,
}) => {
  for (const [subject, canRead] of [
    ["Shared", true],
    ["Confidential", false],
  ] as const) {
    const opportunityId = crm.org.insertRecord("Opportunity", {
      Name: subject,
      StageName: "Closed Won",
      CloseDate: "2027-01-05",
    });
    crm.org.setAccess(crm.userIds.rep, opportunityId, canRead);
    crm.org.insertRecord("Task", {
      Subject: subject,
      WhoId: crm.recordIds.tomas,
      WhatId: opportunityId,
      Status: "Completed",
    });
  }
  calendar.createMeeting({ attendees: [tomas] });

  expect((await loadBrief()).history).toMatchObject([{ subject: "Shared" }]);
});

test("a brief says that history is missing when access to a record cannot be checked", async ({
  calendar,
  crm,
  server,
  team,
  loadBrief,
}) => {
  crm.org.updateRecord(crm.recordIds.tomas, { OwnerId: crm.userIds.secondRep });
  await refreshCrmData(server.context, team.workspaceId);
  calendar.createMeeting({ attendees: [tomas], time: createTimedRange(NOW + DAY_MS, 30) });
  await calendar.connect();

  server.advanceTime(2 * HOUR_MS);
  crm.org.injectFault({ type: "status", status: 503, count: 100 });

  expect(await loadBrief()).toMatchObject({
    isHistoryComplete: false,
    attendees: [{ record: null }],
  });
});
