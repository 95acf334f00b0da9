import { randomBytes } from "node:crypto";
import type { MeetingResponse } from "@ringnote/domains/meetings/meeting";
import { getTimeRange } from "@ringnote/domains/meetings/meetingTime";
import type { TimeRange } from "@ringnote/domains/shared/dateRange";
import {
  addWeeksToTime,
  isInvited,
  type FakeEvent,
  type FakeEventFields,
  type FakeVisibility,
} from "./fakeEvent";

export type NewFakeMeeting = Pick<FakeEvent, "organizer" | "title" | "time"> &
  Partial<FakeEventFields & Pick<FakeEvent, "issuer" | "timeZone">> & {
    /** Makes the meeting a weekly series with this many occurrences. */
    weekCount?: number;
  };

/** Selects a whole meeting or series, or with `occurrenceIndex` one occurrence, counted from 0. */
export type FakeMeetingSelector = { meetingId: string; occurrenceIndex?: number };

type ListBehavior = {
  /** Both services may return fewer events a page than the client asks for. */
  maxPageSize: number;
  /** The list succeeds without any event, while each event is still served by its id. */
  omitsEvents: boolean;
};

export type FakeCalendar = {
  createMeeting: (meeting: NewFakeMeeting) => FakeMeetingSelector;
  /** For a whole series, `changes.time` is the time of its first occurrence. */
  updateMeeting: (selector: FakeMeetingSelector, changes: Partial<FakeEventFields>) => void;
  cancelMeeting: (selector: FakeMeetingSelector) => void;
  setResponse: (selector: FakeMeetingSelector, email: string, response: MeetingResponse) => void;
  setVisibility: (selector: FakeMeetingSelector, email: string, value: FakeVisibility) => void;
  /** The events that `email` is invited to, cancelled ones included, ordered by start. */
  listEvents: (email: string, range?: TimeRange) => FakeEvent[];
  /** Returns how the services answer list requests for `email`. A test changes its fields. */
  getListBehavior: (email: string) => ListBehavior;
  /** Counts a request that would change a calendar. The services refuse each one. */
  recordWriteRequest: () => void;
  getWriteRequestCount: () => number;
};

const ALL_TIME: TimeRange = { startAt: -Infinity, endAt: Infinity };

const createEvents = (meetingId: string, meeting: NewFakeMeeting): FakeEvent[] => {
  const { weekCount, timeZone = "UTC", ...fields } = meeting;
  return Array.from({ length: weekCount ?? 1 }, (_, index) => {
    const time = addWeeksToTime(meeting.time, index, timeZone);
    return {
      attendees: [],
      description: "",
      location: "",
      conferenceUrl: null,
      eventType: "default",
      issuer: "google",
      ...fields,
      meetingId,
      occurrenceIndex: index,
      timeZone,
      time,
      originalTime: weekCount === undefined ? null : time,
      isException: false,
      isCancelled: false,
      responses: new Map(),
      visibilities: new Map(),
    };
  });
};

/** The calendars of every fake account. The Google and the Microsoft fake both serve them. */
export const createFakeCalendar = (): FakeCalendar => {
  const eventsByMeetingId = new Map<string, FakeEvent[]>();
  const listBehaviors = new Map<string, ListBehavior>();
  let writeRequestCount = 0;

  const selectEvents = ({ meetingId, occurrenceIndex }: FakeMeetingSelector): FakeEvent[] => {
    const events = (eventsByMeetingId.get(meetingId) ?? []).filter(
      (_, index) => occurrenceIndex === undefined || index === occurrenceIndex,
    );
    if (events.length === 0) throw new Error(`Meeting "${meetingId}" has no such occurrence`);
    return events;
  };

  return {
    createMeeting: (meeting) => {
      const meetingId = randomBytes(16).toString("hex");
      eventsByMeetingId.set(meetingId, createEvents(meetingId, meeting));
      return { meetingId };
    },
    updateMeeting: (selector, { time, ...changes }) => {
      const isWholeMeeting = selector.occurrenceIndex === undefined;
      selectEvents(selector).forEach((event, index) => {
        Object.assign(event, changes);
        if (!isWholeMeeting) event.isException = true;
        if (!time) return;
        event.time = addWeeksToTime(time, index, event.timeZone);
        if (isWholeMeeting && event.originalTime) event.originalTime = event.time;
      });
    },
    cancelMeeting: (selector) => {
      for (const event of selectEvents(selector)) event.isCancelled = true;
    },
    setResponse: (selector, email, response) => {
      for (const event of selectEvents(selector))
        event.responses.set(email.toLowerCase(), response);
    },
    setVisibility: (selector, email, value) => {
      for (const event of selectEvents(selector))
        event.visibilities.set(email.toLowerCase(), value);
    },
    listEvents: (email, range = ALL_TIME) =>
      [...eventsByMeetingId.values()]
        .flat()
        .filter((event) => isInvited(event, email))
        .map((event) => ({ event, ...getTimeRange(event.time, event.timeZone) }))
        .filter(({ startAt, endAt }) => endAt > range.startAt && startAt < range.endAt)
        .sort((first, second) => first.startAt - second.startAt)
        .map(({ event }) => event),
    getListBehavior: (email) => {
      const behavior = listBehaviors.get(email) ?? { maxPageSize: 100, omitsEvents: false };
      listBehaviors.set(email, behavior);
      return behavior;
    },
    recordWriteRequest: () => {
      writeRequestCount += 1;
    },
    getWriteRequestCount: () => writeRequestCount,
  };
};
