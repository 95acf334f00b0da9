import type { FakeMeetingSelector } from "@ringnote/dev/fakes/calendar/createFakeCalendar";
import {
  getResponse,
  getVisibility,
  isInvited,
  type FakeEvent,
} from "@ringnote/dev/fakes/calendar/fakeEvent";
import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import { createTimedRange, toFakePerson } from "@ringnote/dev/seed/meetings";
import { disconnectAccountOperation } from "@ringnote/domains/connections/operations";
import { getTimeRange } from "@ringnote/domains/meetings/meetingTime";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import fc from "fast-check";
import { expect } from "vitest";
import { test } from "./calendarFixtures";

const SEED = Number(process.env.PROPERTY_SEED ?? 4);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 3);
const PROVIDERS = ["google", "microsoft"] as const;
const OCCURRENCE_COUNT = 2;

/** Longer than any backoff of a connection, so that every poll reaches the provider. */
const POLL_INTERVAL_MS = 16 * MINUTE_MS;
const DISTANT_DAY_OFFSET = 100;

const memberIndex = fc.constantFrom(0 as const, 1 as const);
const target = {
  meetingIndex: fc.nat(1),
  occurrenceIndex: fc.option(fc.nat(OCCURRENCE_COUNT - 1), { nil: undefined }),
};
const createCommand = <Type extends string, Fields>(
  type: Type,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) => fc.record<Fields>(fields).map((values) => ({ type, ...values }));

const commandArbitrary = fc.oneof(
  createCommand("move", {
    ...target,
    dayOffset: fc.constantFrom(-9, 1, 3, 20, DISTANT_DAY_OFFSET),
  }),
  createCommand("rename", { ...target, title: fc.constantFrom("Demo", "Pricing", "Kickoff") }),
  createCommand("setCustomer", { ...target, isMatched: fc.boolean() }),
  createCommand("cancel", { ...target, occurrenceIndex: fc.nat(OCCURRENCE_COUNT - 1) }),
  createCommand("respond", { ...target, memberIndex, isDeclined: fc.boolean() }),
  createCommand("setPrivacy", { ...target, memberIndex, isPrivate: fc.boolean() }),
  createCommand("reconnect", { memberIndex }),
  createCommand("poll", {}),
  createCommand("pollWithCalendarFault", {
    memberIndex,
    failure: fc.constantFrom("throttled", "unavailable", "unauthenticated"),
    skipCount: fc.nat(1),
  }),
  createCommand("pollWithCrmFault", { afterCommit: fc.boolean() }),
);

const getStart = (event: FakeEvent) => getTimeRange(event.time, "UTC").startAt;
const formatEvent = (startAt: number, title: unknown) =>
  `${new Date(startAt).toISOString()} ${title}`;

test("after any calendar changes, faults and polls, the Events equal the expected set", async ({
  calendar,
  crm,
  server,
  team,
}) => {
  const members = [team.rep, team.secondRep] as const;
  const getAttendees = (isMatched: boolean) => [
    ...members.map(toFakePerson),
    ...(isMatched ? [CUSTOMERS.tomas] : []),
  ];
  const organizer = { email: "broker@gmail.com" };
  for (const [index, member] of members.entries()) {
    calendar.getListBehavior(member.email).maxPageSize = 3;
    await calendar.connect(PROVIDERS[index], member);
  }

  const isExpected = (event: FakeEvent) =>
    !event.isCancelled &&
    isInvited(event, CUSTOMERS.tomas.email) &&
    members.some(
      ({ email }) =>
        getResponse(event, email) !== "declined" && getVisibility(event, email) === "default",
    );

  const property = fc.asyncProperty(
    fc.array(commandArbitrary, { minLength: 12, maxLength: 20 }),
    async (commands) => {
      const runStart = Math.floor(server.context.getTime() / HOUR_MS) * HOUR_MS;
      const getTime = (dayOffset: number) => createTimedRange(runStart + dayOffset * DAY_MS, 30);
      const meetings = PROVIDERS.map((issuer) =>
        calendar.createMeeting({
          organizer,
          issuer,
          title: issuer,
          time: getTime(2),
          attendees: getAttendees(true),
          weekCount: OCCURRENCE_COUNT,
        }),
      );
      const select = (command: {
        meetingIndex: number;
        occurrenceIndex?: number;
      }): FakeMeetingSelector => ({
        ...meetings[command.meetingIndex]!,
        occurrenceIndex: command.occurrenceIndex,
      });

      for (const command of commands) {
        const member = members["memberIndex" in command ? command.memberIndex : 0];
        const provider = PROVIDERS[members.indexOf(member)]!;
        switch (command.type) {
          case "move":
            calendar.updateMeeting(select(command), { time: getTime(command.dayOffset) });
            break;
          case "rename":
            calendar.updateMeeting(select(command), { title: command.title });
            break;
          case "setCustomer":
            calendar.updateMeeting(select(command), { attendees: getAttendees(command.isMatched) });
            break;
          case "cancel":
            calendar.cancelMeeting(select(command));
            break;
          case "respond":
            calendar.setResponse(
              select(command),
              member.email,
              command.isDeclined ? "declined" : "accepted",
            );
            break;
          case "setPrivacy":
            calendar.setVisibility(
              select(command),
              member.email,
              command.isPrivate ? "private" : "default",
            );
            break;
          case "reconnect":
            await server.call(disconnectAccountOperation, member, { services: ["calendar"] });
            await calendar.connect(provider, member);
            break;
          case "pollWithCalendarFault":
            server.fakes[provider].identity.injectFault(member.email, command);
            break;
          case "pollWithCrmFault":
            crm.org.injectFault({ type: "dropConnection", afterCommit: command.afterCommit });
        }
        if (command.type.startsWith("poll")) await calendar.poll(POLL_INTERVAL_MS);
      }

      crm.org.clearFaults();
      for (const [index, { email }] of members.entries()) {
        server.fakes[PROVIDERS[index]!].identity.clearFaults(email);
      }
      await calendar.poll(HOUR_MS);
      await server.runJobs();

      // An event beyond the window is in Salesforce only if a poll saw it before it moved there.
      const isInWindow = (startAt: number) => startAt < runStart + 60 * DAY_MS;
      const expected = calendar.listEvents(team.rep.email).filter(isExpected);
      const actual = calendar.listCrmEvents();
      const formatExpected = (events: FakeEvent[]) =>
        events.map((event) => formatEvent(getStart(event), event.title)).sort();
      const formatActual = (events: typeof actual) =>
        events.map(({ startAt, Subject }) => formatEvent(startAt, Subject)).sort();
      try {
        expect(formatActual(actual.filter(({ startAt }) => isInWindow(startAt)))).toEqual(
          formatExpected(expected.filter((event) => isInWindow(getStart(event)))),
        );
        expect(formatExpected(expected)).toEqual(expect.arrayContaining(formatActual(actual)));
      } finally {
        meetings.forEach(calendar.cancelMeeting);
      }
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
});
