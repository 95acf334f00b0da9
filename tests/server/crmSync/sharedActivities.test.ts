import {
  checkCrmSetupOperation,
  removeFromCrmOperation,
} from "@ringnote/domains/crmConnection/operations";
import { DAY_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import { describe, expect } from "vitest";
import { EMAIL_DETAILS, MEETING_DETAILS, test, toParticipants } from "../../support/syncFixtures";

const CANCELLED = { meeting: { ...MEETING_DETAILS, status: "cancelled" } } as const;
const WITHDRAWN = { meeting: { ...MEETING_DETAILS, status: "withdrawn" } } as const;
const START = Date.parse("2035-03-01T17:00Z");
const allDay = (firstDate: string, lastDate: string) => ({
  meeting: { ...MEETING_DETAILS, allDay: { firstDate, lastDate } },
});

describe("email", () => {
  test("two members share one Task, which the sender owns", async ({ sync, team, crm }) => {
    await sync.logEmail();
    await sync.logEmail({ memberId: team.secondRep.id, direction: "outbound" });
    expect(sync.listTasks()).toMatchObject([
      {
        TaskSubtype: "Email",
        Subject: "Email: Pricing",
        Description: "Please send the quote.",
        OwnerId: crm.userIds.secondRep,
      },
    ]);
  });

  test("a long subject and text are cut to Salesforce's limits", async ({ sync }) => {
    const text = "😀".repeat(20_000);
    await sync.logEmail({ subject: text, email: { ...EMAIL_DETAILS, text } });
    expect(sync.listTasks()).toMatchObject([
      { Subject: expect.stringMatching(/😀…$/), Description: expect.stringMatching(/😀…$/) },
    ]);
  });

  test("an email that matches nobody loses its text", async ({ sync }) => {
    const participants = [{ email: "aunt@family.example", name: null, recordId: null }];
    expect(await sync.read(await sync.logEmail({ participants }))).toMatchObject({
      matchState: "unmatched",
      email: { text: null },
    });
  });
});

describe("meeting relations", () => {
  test("a future meeting is one Event for two members and all contacts", async ({
    sync,
    team,
    crm,
  }) => {
    const fields = { startedAt: START, participants: toParticipants("priya", "jonas", "owen") };
    await sync.logMeeting(fields);
    await sync.logMeeting({ ...fields, memberId: team.secondRep.id });
    expect(sync.listEvents()).toMatchObject([
      {
        StartDateTime: "2035-03-01T17:00:00.000+0000",
        DurationInMinutes: 30,
        EventWhoIds: [crm.recordIds.priya, crm.recordIds.owen],
        WhatId: crm.opportunityIds.larkfield,
      },
    ]);
  });

  test("an org without Shared Activities gets the first contact", async ({
    sync,
    server,
    team,
    crm,
  }) => {
    crm.org.options.hasSharedActivities = false;
    await server.call(checkCrmSetupOperation, team.admin, {});
    await sync.logMeeting({ participants: toParticipants("priya", "owen") });
    expect(sync.listEvents()).toMatchObject([{ WhoId: crm.recordIds.priya }]);
  });

  test("a meeting that loses its last customer loses its Event", async ({ sync }) => {
    const id = await sync.logMeeting();
    await sync.edit(id, { matchState: "unmatched", matchedRecordId: null, recordIds: [] });
    expect(sync.listEvents()).toEqual([]);
    expect((await sync.read(id))?.crmActivityId).toBeNull();
  });
});

describe("meeting times", () => {
  test("the member whose calendar changed last sets the time", async ({ sync, server, team }) => {
    await sync.logMeeting({ meeting: { ...MEETING_DETAILS, isOrganizer: true } });
    const id = await sync.logMeeting({ memberId: team.secondRep.id });
    server.advanceTime(MINUTE_MS);
    await sync.edit(id, { startedAt: START });
    expect(sync.listEvents()).toMatchObject([{ ActivityDate: "2035-03-01" }]);
  });

  test.for([
    { lastDate: "2035-03-01", allowsMultidayEvents: true, dayCount: 1 },
    { lastDate: "2035-03-03", allowsMultidayEvents: true, dayCount: 3 },
    { lastDate: "2035-04-01", allowsMultidayEvents: true, dayCount: 14 },
    { lastDate: "2035-03-03", allowsMultidayEvents: false, dayCount: 1 },
  ])(
    "an all-day meeting until $lastDate spans $dayCount days (multi-day: $allowsMultidayEvents)",
    async ({ lastDate, allowsMultidayEvents, dayCount }, { sync, crm }) => {
      crm.org.options.allowsMultidayEvents = allowsMultidayEvents;
      await sync.logMeeting(allDay("2035-03-01", lastDate));
      expect(sync.listEvents()).toMatchObject([
        { IsAllDayEvent: true, ActivityDate: "2035-03-01", DurationInMinutes: dayCount * 1440 },
      ]);
    },
  );

  test("an all-day meeting can become a timed one", async ({ sync }) => {
    const id = await sync.logMeeting(allDay("2035-03-01", "2035-03-02"));
    await sync.edit(id, { meeting: MEETING_DETAILS, startedAt: START });
    expect(sync.listEvents()).toMatchObject([{ IsAllDayEvent: false, DurationInMinutes: 30 }]);
  });

  test("notes typed in Salesforce survive a reschedule and a summary edit", async ({
    sync,
    crm,
  }) => {
    const id = await sync.logMeeting({ summary: "First draft" });
    const [event] = sync.listEvents();
    crm.org.updateRecord(event!.Id, { Description: `Bring the contract\n${event!.Description}` });
    await sync.edit(id, { startedAt: START + DAY_MS });
    await sync.edit(id, { summary: "Final" });
    expect(sync.listEvents()[0]?.Description).toBe(
      "Bring the contract\n\n--- Ringnote summary ---\nFinal\n--- End of Ringnote summary ---",
    );
  });
});

describe("meeting removal", () => {
  test("cancelling deletes the Event and the interaction", async ({ sync }) => {
    const id = await sync.logMeeting();
    await sync.edit(id, CANCELLED);
    expect(sync.listEvents()).toEqual([]);
    expect(await sync.read(id)).toBeUndefined();
  });

  test("cancelling deletes an Event whose creation was never acknowledged", async ({
    sync,
    crm,
  }) => {
    crm.org.injectFault({ type: "dropConnection", method: "POST", afterCommit: true });
    await sync.edit(await sync.logMeeting(), CANCELLED);
    expect(sync.listEvents()).toEqual([]);
  });

  test("a cancellation is retried after an outage", async ({ sync, crm }) => {
    crm.org.injectFault({ type: "status", status: 503, method: "DELETE" });
    await sync.edit(await sync.logMeeting(), CANCELLED);
    await sync.runScheduleAfter(MINUTE_MS);
    expect(sync.listEvents()).toEqual([]);
  });

  test("declining reassigns the Event to the member who still attends", async ({
    sync,
    team,
    crm,
  }) => {
    const id = await sync.logMeeting();
    await sync.logMeeting({ memberId: team.secondRep.id });
    await sync.edit(id, CANCELLED);
    expect(sync.listEvents()).toMatchObject([
      { Subject: "Pricing review", OwnerId: crm.userIds.secondRep },
    ]);
  });

  test("a cancelled meeting with a summary is kept and marked", async ({ sync }) => {
    const id = await sync.logMeeting({ summary: "Agreed by phone" });
    await sync.edit(id, CANCELLED);
    expect(sync.listEvents()).toMatchObject([{ Subject: "Cancelled: Pricing review" }]);
    expect(await sync.read(id)).toMatchObject({ syncState: "synced", teamVisible: false });
  });

  test("making it private withdraws only that member's summary", async ({ sync, team }) => {
    const id = await sync.logMeeting({ summary: "From Sam" });
    await sync.logMeeting({ memberId: team.secondRep.id, summary: "From Ingrid" });
    expect(sync.listEvents()[0]?.Description).toContain("Sam Rivera: From Sam");

    await sync.edit(id, WITHDRAWN);
    expect(sync.listEvents()[0]?.Description).toMatch(/---\nFrom Ingrid\n---/);
  });

  test("making it private also withdraws a meeting that was ignored", async ({ sync }) => {
    await sync.edit(await sync.logMeeting(), { ...WITHDRAWN, syncState: "ignored" });
    expect(sync.listEvents()).toEqual([]);
  });

  test("Remove from Salesforce keeps an Event that another member attends", async ({
    sync,
    server,
    team,
    crm,
  }) => {
    const interactionId = await sync.logMeeting({ summary: "From Sam" });
    await sync.logMeeting({ memberId: team.secondRep.id });
    await server.call(removeFromCrmOperation, team.rep, { interactionId });
    expect(sync.listEvents()).toMatchObject([
      { OwnerId: crm.userIds.secondRep, Description: null },
    ]);
  });
});
