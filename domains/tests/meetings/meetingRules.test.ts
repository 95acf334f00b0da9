import { describe, expect, test } from "vitest";
import { getMeetingDates, selectFeaturedMeeting, selectNextMeetings } from "../../briefings/agenda";
import { toAgendaMeeting } from "../../briefings/brief";
import { getReminderTimes, isReminderNeeded } from "../../briefings/reminders";
import type { AddressRules } from "../../email/addressRules";
import { createInteraction, type Interaction } from "../../interactions/interaction";
import { classifyMeeting } from "../../meetings/classifyMeeting";
import type { Meeting, MeetingAttendee } from "../../meetings/meeting";
import { getTimeRange } from "../../meetings/meetingTime";
import { DAY_MS, HOUR_MS } from "../../shared/durations";

const NOW = Date.parse("2027-02-01T18:00:00Z");

const ADDRESS_RULES: AddressRules = {
  ownAddresses: ["sam.rivera@gmail.com", "sam@fernhill-emea.example"],
  internalDomains: ["fernhill.example"],
  exclusions: [{ type: "email", value: "coach@gym.example", label: null }],
};

const classifyAttendees = (...attendees: (Partial<MeetingAttendee> & { email: string })[]) => {
  const meeting: Meeting = {
    eventId: "event",
    occurrenceKey: "uid/",
    title: null,
    location: null,
    joinUrl: null,
    response: "accepted",
    isOrganizer: true,
    isPrivate: false,
    isTimeBlock: false,
    time: { isAllDay: false, startAt: NOW, endAt: NOW + HOUR_MS },
    attendees: attendees.map((fields) => ({
      name: null,
      isRoom: false,
      hasDeclined: false,
      ...fields,
    })),
  };
  return classifyMeeting(meeting, ADDRESS_RULES);
};

const ALL_DAY = { firstDate: "2027-02-01", lastDate: "2027-02-03" };

const createMeeting = (fields: Partial<Interaction> = {}, allDay: typeof ALL_DAY | null = null) =>
  createInteraction(
    {
      id: "meeting",
      memberId: "sam",
      kind: "meeting",
      source: "calendar",
      direction: "outbound",
      startedAt: NOW,
      durationSec: 3600,
      matchState: "matched",
      meeting: {
        status: "confirmed",
        location: null,
        joinUrl: null,
        allDay,
        isOrganizer: true,
        isAccepted: true,
        origin: { calendarId: "a", eventId: "b" },
      },
      ...fields,
    },
    NOW,
  );

describe("classifyMeeting", () => {
  test.each([
    { reason: "a colleague", email: "Kofi@EU.Fernhill.example" },
    { reason: "the member's own other address", email: "Sam.Rivera@gmail.com" },
    { reason: "a colleague at the member's own domain", email: "ingrid@fernhill-emea.example" },
    { reason: "an excluded address", email: "coach@gym.example" },
    { reason: "an automated sender", email: "no-reply@booking.example" },
    { reason: "an X.500 name", email: "/O=EXCHANGELABS/CN=RECIPIENTS/CN=KOFI" },
    { reason: "a guest who declined", email: "tomas@norvale.example", hasDeclined: true },
  ])("a meeting with only $reason is internal", (attendee) => {
    expect(classifyAttendees(attendee).type).toBe("internal");
  });

  test("a guest who is listed twice counts once, in lower case", () => {
    expect(
      classifyAttendees(
        { email: "Tomas@Norvale.example", name: " Tomas " },
        { email: "tomas@norvale.example" },
      ),
    ).toMatchObject({ guests: [{ email: "tomas@norvale.example", name: "Tomas" }] });
  });

  test("a webinar keeps its first 50 guests", () => {
    const attendees = Array.from({ length: 500 }, (_, index) => ({
      email: `p${index}@acme.example`,
    }));
    expect(classifyAttendees(...attendees)).toHaveProperty("guests.length", 50);
  });
});

test("an all-day meeting on the day that clocks advance lasts 23 hours", () => {
  const time = { isAllDay: true, firstDate: "2027-03-14", lastDate: "2027-03-14" } as const;
  const { startAt, endAt } = getTimeRange(time, "America/Los_Angeles");
  expect(endAt - startAt).toBe(23 * HOUR_MS);
});

describe("the agenda", () => {
  test("the next 24 hours hold a running meeting, and neither an ended nor a later one", () => {
    const meetings = [-2 * HOUR_MS, -HOUR_MS / 2, 23 * HOUR_MS, DAY_MS].map((offsetMs) =>
      toAgendaMeeting(createMeeting({ startedAt: NOW + offsetMs })),
    );
    expect(selectNextMeetings(meetings, NOW)).toEqual(meetings.slice(1, 3));
  });

  test("a timed meeting is featured ahead of an all-day one", () => {
    const meetings = [createMeeting({}, ALL_DAY), createMeeting()].map(toAgendaMeeting);
    expect(selectFeaturedMeeting(meetings)).toBe(meetings[1]);
  });

  test("an all-day meeting has its own dates", () => {
    expect(getMeetingDates(toAgendaMeeting(createMeeting({}, ALL_DAY)))).toEqual([
      "2027-02-01",
      "2027-02-02",
      "2027-02-03",
    ]);
  });

  test("a meeting that ends at midnight has one date", () => {
    const meeting = toAgendaMeeting(createMeeting({ startedAt: Date.parse("2027-02-01T23:00") }));
    expect(getMeetingDates(meeting)).toEqual(["2027-02-01"]);
  });
});

describe("reminders", () => {
  const [brief, summaryPrompt] = getReminderTimes(createMeeting());

  test("an all-day meeting has none", () => {
    expect(getReminderTimes(createMeeting({}, ALL_DAY))).toEqual([]);
  });

  test.each([{ matchState: "unmatched" }, { syncState: "ignored" }] as const)(
    "a meeting with %o gets no brief",
    (fields) => {
      expect(isReminderNeeded(brief!, createMeeting(fields), brief!.sendAt)).toBe(false);
    },
  );

  test("a meeting that had ended when it was imported gets no prompt", () => {
    const capturedAt = summaryPrompt!.sendAt + 1;
    const meeting = createMeeting({ isImported: true, capturedAt });
    expect(isReminderNeeded(summaryPrompt!, meeting, capturedAt)).toBe(false);
  });

  test("a meeting that has a summary gets no prompt", () => {
    const meeting = createMeeting({ summary: "Went well." });
    expect(isReminderNeeded(summaryPrompt!, meeting, summaryPrompt!.sendAt)).toBe(false);
  });
});
