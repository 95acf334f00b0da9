import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import { createTimedRange, toFakePerson } from "@ringnote/dev/seed/meetings";
import { DAY_MS, HOUR_MS } from "@ringnote/domains/shared/durations";
import { describe, expect } from "vitest";
import { NOW, test, TOMORROW } from "./calendarFixtures";

const LATER = createTimedRange(TOMORROW + 3 * HOUR_MS, 30);
const UNKNOWN_PERSON = { email: "pat@unknown.example", name: "Pat Unknown" };
const { tomas, leila, mei } = CUSTOMERS;

describe("the Event of a meeting", () => {
  test("belongs to the rep, every matched contact and the opportunity", async ({
    calendar,
    crm,
    team,
  }) => {
    calendar.createMeeting({ attendees: [UNKNOWN_PERSON, tomas, leila] });

    await calendar.connect();

    expect(calendar.listCrmEvents()).toMatchObject([
      {
        OwnerId: team.rep.crmUserId,
        EventWhoIds: [crm.recordIds.tomas, crm.recordIds.leila],
        WhatId: crm.opportunityIds.norvale,
      },
    ]);
  });

  test("holds neither the description nor a link with a passcode", async ({ calendar }) => {
    calendar.createMeeting({
      description: "Dial in with PIN 481516",
      location: "Boardroom; https://acme.zoom.us/j/1?pwd=481516",
    });

    await calendar.connect();

    expect(calendar.listCrmEvents()).toMatchObject([{ Location: "Boardroom" }]);
    expect(JSON.stringify(calendar.listCrmEvents())).not.toContain("481516");
  });

  test("fits Salesforce's limits on the title and the duration", async ({ calendar }) => {
    const time = { isAllDay: true, firstDate: "2027-02-08", lastDate: "2027-03-05" } as const;
    calendar.createMeeting({ title: "x".repeat(400), time });

    await calendar.connect();

    expect(calendar.listCrmEvents()).toMatchObject([
      { Subject: `${"x".repeat(254)}…`, DurationInMinutes: 14 * 1440 },
    ]);
  });

  test("follows a change of title, time and attendees within one poll", async ({
    calendar,
    crm,
  }) => {
    const meeting = calendar.createMeeting();
    await calendar.connect();
    const [event] = calendar.listCrmEvents();

    calendar.updateMeeting(meeting, { title: "Renewal", time: LATER, attendees: [mei] });
    await calendar.poll();

    expect(calendar.listCrmEvents()).toMatchObject([
      {
        Id: event!.Id,
        Subject: "Renewal",
        startAt: TOMORROW + 3 * HOUR_MS,
        WhoId: crm.recordIds.mei,
        WhatId: crm.opportunityIds.halden,
      },
    ]);
  });

  test("keeps its id when the whole series moves to another hour", async ({ calendar }) => {
    const series = calendar.createMeeting({ weekCount: 1 });
    await calendar.connect();
    const [event] = calendar.listCrmEvents();

    calendar.updateMeeting(series, { time: LATER });
    await calendar.poll();

    expect(calendar.listCrmEvents()).toMatchObject([
      { Id: event!.Id, startAt: TOMORROW + 3 * HOUR_MS },
    ]);
  });

  test("keeps notes typed in Salesforce and the summary through a reschedule", async ({
    calendar,
    crm,
  }) => {
    const meeting = calendar.createMeeting();
    await calendar.connect();
    crm.org.updateRecord(calendar.listCrmEvents()[0]!.Id, { Description: "Bring the DPA." });
    await calendar.editMeeting({ summary: "Ask about seats." });

    calendar.updateMeeting(meeting, { time: LATER });
    await calendar.poll();

    expect(calendar.listCrmEvents()[0]!.Description).toMatch(
      /Bring the DPA\.[^]*Ask about seats\./,
    );
  });

  test("keeps the record that the member chose through a reschedule", async ({ calendar, crm }) => {
    const meeting = calendar.createMeeting({ attendees: [UNKNOWN_PERSON] });
    await calendar.connect();
    await calendar.editMeeting({ chosenRecordId: crm.recordIds.mei });

    calendar.updateMeeting(meeting, { time: LATER });
    await calendar.poll();

    expect(calendar.listCrmEvents()).toMatchObject([
      { WhoId: crm.recordIds.mei, startAt: TOMORROW + 3 * HOUR_MS },
    ]);
  });

  test("is left alone once the member ignores the meeting", async ({ calendar }) => {
    const meeting = calendar.createMeeting();
    await calendar.connect();
    await calendar.editMeeting({ syncState: "ignored" });

    calendar.updateMeeting(meeting, { time: LATER });
    await calendar.poll();

    expect(await calendar.listMeetings()).toMatchObject([{ syncState: "ignored" }]);
    expect(calendar.listCrmEvents()).toMatchObject([{ startAt: TOMORROW }]);
  });

  test("is created when an attendee of an unmatched meeting becomes a lead", async ({
    calendar,
    crm,
    server,
    team,
  }) => {
    calendar.createMeeting({ attendees: [UNKNOWN_PERSON] });
    await calendar.connect();

    const WhoId = crm.org.insertRecord("Lead", {
      LastName: "Unknown",
      Company: "Unknown",
      Email: UNKNOWN_PERSON.email,
      OwnerId: team.rep.crmUserId,
    });
    server.advanceTime(HOUR_MS);
    await server.runJobs();
    await server.runJobs();

    expect(calendar.listCrmEvents()).toMatchObject([{ WhoId }]);
  });
});

describe("removal", () => {
  test("a cancelled meeting with a summary keeps its Event, marked cancelled", async ({
    calendar,
  }) => {
    const meeting = calendar.createMeeting();
    await calendar.connect();
    await calendar.editMeeting({ summary: "Ask about seats." });

    calendar.cancelMeeting(meeting);
    await calendar.poll();

    expect(calendar.listCrmEvents()).toMatchObject([
      { Subject: expect.stringMatching(/^Cancelled/) },
    ]);
  });

  test("a decline keeps the Event while another member attends", async ({ calendar, team }) => {
    const attendees = [team.rep, team.secondRep].map(toFakePerson);
    const meeting = calendar.createMeeting({ organizer: tomas, attendees });
    await calendar.connect("microsoft");
    await calendar.connect("google", team.secondRep);

    calendar.setResponse(meeting, team.rep.email, "declined");
    await calendar.poll();

    expect(calendar.listCrmEvents()).toMatchObject([{ OwnerId: team.secondRep.crmUserId }]);
  });

  test("going private removes only that member's summary from a shared Event", async ({
    calendar,
    team,
  }) => {
    const meeting = calendar.createMeeting({ attendees: [tomas, toFakePerson(team.secondRep)] });
    await calendar.connect();
    await calendar.connect("google", team.secondRep);
    await calendar.editMeeting({ summary: "From Sam." });
    await calendar.editMeeting({ summary: "From Ingrid." }, team.secondRep);

    calendar.setVisibility(meeting, team.rep.email, "private");
    await calendar.poll();

    expect(String(calendar.listCrmEvents()[0]!.Description).match(/From \w+/g)).toEqual([
      "From Ingrid",
    ]);
  });

  test("going private also withdraws the Event of an ignored meeting", async ({
    calendar,
    team,
  }) => {
    const meeting = calendar.createMeeting();
    await calendar.connect();
    await calendar.editMeeting({ syncState: "ignored" });

    calendar.setVisibility(meeting, team.rep.email, "private");
    await calendar.poll();

    expect(calendar.listCrmEvents()).toEqual([]);
  });

  test("the Event goes when no matched attendee remains", async ({ calendar }) => {
    const meeting = calendar.createMeeting({ attendees: [tomas, UNKNOWN_PERSON] });
    await calendar.connect();

    calendar.setResponse(meeting, tomas.email, "declined");
    await calendar.poll();

    expect(await calendar.listMeetings()).toMatchObject([{ matchState: "unmatched" }]);
    expect(calendar.listCrmEvents()).toEqual([]);
  });

  test("an event beyond the window is removed when it is cancelled there", async ({ calendar }) => {
    const meeting = calendar.createMeeting();
    await calendar.connect();
    calendar.updateMeeting(meeting, { time: createTimedRange(NOW + 100 * DAY_MS, 60) });
    await calendar.poll();

    calendar.cancelMeeting(meeting);
    await calendar.poll();

    expect(calendar.listCrmEvents()).toEqual([]);
  });

  test("a meeting that ages out of the window keeps its Event", async ({ calendar }) => {
    calendar.createMeeting();
    await calendar.connect();

    await calendar.poll(40 * DAY_MS);

    expect(calendar.listCrmEvents()).toHaveLength(1);
  });
});
