import { randomBytes } from "node:crypto";
import type { MeetingResponse } from "@ringnote/domains/meetings/meeting";
import { getTimeRange, type TimeRange } from "@ringnote/domains/meetings/meetingTime";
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

/** `omitEvents` answers a list request with success and no events, as a lagging replica would. */
export type FakeCalendarFault = "unavailable" | "throttled" | "omitEvents";

type FaultOptions = { skippedRequestCount?: number; requestCount?: number };

export type FakeCalendar = {
  createMeeting: (meeting: NewFakeMeeting) => FakeMeetingSelector;
  /** For a whole series, `changes.time` is the time of its first occurrence. */
  updateMeeting: (selector: FakeMeetingSelector, changes: Partial<FakeEventFields>) => void;
  cancelMeeting: (selector: FakeMeetingSelector) => void;
  setResponse: (selector: FakeMeetingSelector, email: string, response: MeetingResponse) => void;
  setVisibility: (selector: FakeMeetingSelector, email: string, value: FakeVisibility) => void;
  /** The events that `email` is invited to, cancelled ones included, ordered by start. */
  listEvents: (email: string, range?: TimeRange) => FakeEvent[];
  /** Both services may return fewer events a page than the client asks for. */
  setMaxPageSize: (email: string, pageSize: number) => void;
  getMaxPageSize: (email: string) => number;
  /** Applies `fault` to the next requests for the calendar of `email`. */
  injectFault: (email: string, fault: FakeCalendarFault, options?: FaultOptions) => void;
  clearFaults: (email: string) => void;
  /** Records a request and returns the fault that applies to it. */
  recordRequest: (email: string, method: string) => FakeCalendarFault | null;
  getRequestMethods: (email: string) => string[];
};

type Account = { maxPageSize: number; faults: (FakeCalendarFault | null)[]; methods: string[] };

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
  const accounts = new Map<string, Account>();

  const getAccount = (email: string): Account => {
    const account = accounts.get(email) ?? { maxPageSize: 100, faults: [], methods: [] };
    accounts.set(email, account);
    return account;
  };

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
    setMaxPageSize: (email, pageSize) => {
      getAccount(email).maxPageSize = pageSize;
    },
    getMaxPageSize: (email) => getAccount(email).maxPageSize,
    injectFault: (email, fault, { skippedRequestCount = 0, requestCount = 1 } = {}) => {
      getAccount(email).faults = [
        ...Array<null>(skippedRequestCount).fill(null),
        ...Array<FakeCalendarFault>(requestCount).fill(fault),
      ];
    },
    clearFaults: (email) => {
      getAccount(email).faults = [];
    },
    recordRequest: (email, method) => {
      const account = getAccount(email);
      account.methods.push(method);
      return account.faults.shift() ?? null;
    },
    getRequestMethods: (email) => [...getAccount(email).methods],
  };
};
