import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import { createTimedRange, toFakePerson } from "@ringnote/dev/seed/meetings";
import { ACCOUNT_PROVIDERS } from "@ringnote/domains/connections/connection";
import { disconnectAccountOperation } from "@ringnote/domains/connections/operations";
import { DAY_MS, HOUR_MS, WEEK_MS } from "@ringnote/domains/shared/durations";
import { getWorkspaceCollectionPath } from "@ringnote/domains/shared/paths";
import { getMemberCollection } from "@ringnote/functions/core/documents";
import { describe, expect } from "vitest";
import { NOW, test, TOMORROW } from "./calendarFixtures";

describe.for(ACCOUNT_PROVIDERS)("a %s calendar", (provider) => {
  test("two members who attend one occurrence produce one Event", async ({ calendar, team }) => {
    const attendees = [CUSTOMERS.tomas, toFakePerson(team.secondRep)];
    calendar.createMeeting({ attendees, issuer: provider, weekCount: 1 });

    await calendar.connect(provider);
    await calendar.connect(provider, team.secondRep);

    const events = calendar.listCrmEvents();
    expect(events).toHaveLength(1);
    expect(await calendar.listMeetings(team.secondRep)).toMatchObject([
      { crmActivityId: events[0]!.Id },
    ]);
  });

  test("its series is one Event a week for a Google and a Microsoft member", async ({
    calendar,
    team,
  }) => {
    // 18:00 in Los Angeles is the next date in UTC.
    const time = createTimedRange(NOW + 8 * HOUR_MS, 30);
    const attendees = [CUSTOMERS.tomas, toFakePerson(team.secondRep)];
    calendar.createMeeting({ attendees, time, issuer: provider, weekCount: 2 });

    await calendar.connect("google");
    await calendar.connect("microsoft", team.secondRep);

    const eventIds = calendar.listCrmEvents().map(({ Id }) => Id);
    const meetings = await calendar.listMeetings(team.secondRep);
    expect(eventIds).toHaveLength(2);
    expect(meetings.map(({ crmActivityId }) => crmActivityId)).toEqual(eventIds);
  });

  test("disconnecting and reconnecting leaves the Events as they are", async ({
    calendar,
    server,
    team,
  }) => {
    calendar.createMeeting({ weekCount: 2 });
    await calendar.connect(provider);
    const events = calendar.listCrmEvents();

    await server.call(disconnectAccountOperation, team.rep, { services: ["calendar"] });
    await calendar.poll();
    await calendar.connect(provider);

    expect(events).toHaveLength(2);
    expect(calendar.listCrmEvents()).toEqual(events);
  });

  test("a series of four with one cancelled and one moved has three Events with their ids", async ({
    calendar,
  }) => {
    const series = calendar.createMeeting({ weekCount: 4 });
    await calendar.connect(provider);
    const [first, , third, fourth] = calendar.listCrmEvents();
    const movedStart = TOMORROW + 2 * WEEK_MS + DAY_MS;

    calendar.cancelMeeting({ ...series, occurrenceIndex: 1 });
    calendar.updateMeeting(
      { ...series, occurrenceIndex: 2 },
      { time: createTimedRange(movedStart, 60) },
    );
    await calendar.poll();

    expect(calendar.listCrmEvents()).toMatchObject([
      { Id: first!.Id, startAt: TOMORROW },
      { Id: third!.Id, startAt: movedStart },
      { Id: fourth!.Id, startAt: TOMORROW + 3 * WEEK_MS },
    ]);
  });

  test("an event that moves beyond the polling window is updated", async ({ calendar }) => {
    const meeting = calendar.createMeeting();
    await calendar.connect(provider);
    const [event] = calendar.listCrmEvents();

    calendar.updateMeeting(meeting, { time: createTimedRange(NOW + 100 * DAY_MS, 60) });
    await calendar.poll();

    expect(calendar.listCrmEvents()).toMatchObject([
      { Id: event!.Id, startAt: NOW + 100 * DAY_MS },
    ]);
  });

  test("private and confidential events are not stored", async ({ calendar, team }) => {
    calendar.setVisibility(calendar.createMeeting(), team.rep.email, "private");
    calendar.setVisibility(calendar.createMeeting(), team.rep.email, "confidential");
    calendar.createMeeting({ title: "Public" });

    await calendar.connect(provider);

    expect(await calendar.listMeetings()).toMatchObject([{ subject: "Public" }]);
    expect(calendar.listCrmEvents()).toMatchObject([{ Subject: "Public" }]);
  });

  test("an event made private later is withdrawn with its summary", async ({ calendar, team }) => {
    const meeting = calendar.createMeeting();
    await calendar.connect(provider);
    await calendar.editMeeting({ summary: "Agreed on 40 seats." });

    calendar.setVisibility(meeting, team.rep.email, "private");
    await calendar.poll();

    expect(await calendar.listMeetings()).toEqual([]);
    expect(calendar.listCrmEvents()).toEqual([]);
  });

  test("a room among the attendees is no participant and no suggestion", async ({
    calendar,
    server,
    team,
  }) => {
    const room = { email: "aurora@norvale.example", name: "Aurora Room", isRoom: true };
    calendar.createMeeting({ attendees: [room, CUSTOMERS.tomas] });

    await calendar.connect(provider);

    const suggestions = await server.context.firestore
      .collection(getWorkspaceCollectionPath(team.workspaceId, "suggestions"))
      .get();
    expect(await calendar.listMeetings()).toMatchObject([
      { participants: [{ email: CUSTOMERS.tomas.email }] },
    ]);
    expect(suggestions.size).toBe(0);
  });

  test("a declined event, focus time and out of office are not logged", async ({
    calendar,
    team,
  }) => {
    const invitation = { organizer: CUSTOMERS.tomas, attendees: [toFakePerson(team.rep)] };
    calendar.setResponse(calendar.createMeeting(invitation), team.rep.email, "declined");
    calendar.createMeeting({ eventType: "focusTime", attendees: [] });
    calendar.createMeeting({ eventType: "outOfOffice" });
    calendar.createMeeting({ ...invitation, title: "Accepted" });

    await calendar.connect(provider);

    expect(await calendar.listMeetings()).toMatchObject([{ subject: "Accepted" }]);
    expect(calendar.listCrmEvents()).toMatchObject([{ Subject: "Accepted" }]);
  });

  test.for(["Pacific/Auckland", "America/Los_Angeles"])(
    "a one-day all-day event of a member in %s has that one date",
    async (timezone, { calendar, server, team }) => {
      await getMemberCollection(server.context).doc(team.rep.id).update({ timezone });
      const time = { isAllDay: true, firstDate: "2027-02-10", lastDate: "2027-02-10" } as const;
      calendar.createMeeting({ time, timeZone: timezone });

      await calendar.connect(provider);

      expect(calendar.listCrmEvents()).toMatchObject([
        { IsAllDayEvent: true, ActivityDate: "2027-02-10", DurationInMinutes: 1440 },
      ]);
    },
  );

  test("an import reads every page and writes nothing to the calendar", async ({
    calendar,
    team,
  }) => {
    calendar.getListBehavior(team.rep.email).maxPageSize = 1;
    const series = calendar.createMeeting({
      time: createTimedRange(NOW - 20 * DAY_MS, 30),
      weekCount: 6,
    });
    calendar.cancelMeeting({ ...series, occurrenceIndex: 1 });

    await calendar.connect(provider);

    expect(calendar.listCrmEvents()).toHaveLength(5);
    expect(calendar.getWriteRequestCount()).toBe(0);
  });
});
