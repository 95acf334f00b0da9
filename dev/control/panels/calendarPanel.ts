import { getTimeRange } from "@ringnote/domains/meetings/meetingTime";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { getLocalDate, getLocalTime } from "@ringnote/domains/shared/localTime";
import type { FakeMeetingSelector } from "../../fakes/calendar/createFakeCalendar";
import { getResponse, getVisibility, type FakeEvent } from "../../fakes/calendar/fakeEvent";
import { CUSTOMERS } from "../../seed/customerData";
import { createTimedRange, toFakePerson } from "../../seed/meetings";
import { defineAction, type ControlAction, type ControlPanelFactory } from "../panel";

const START_FIELD = { label: "Starts in minutes", defaultValue: "20" };
const DURATION_FIELD = { label: "Lasts minutes", defaultValue: "30" };

const parseNumber = (text: string): number => {
  if (!/^-?\d+$/.test(text.trim())) throw new Error(`"${text}" is not a whole number`);
  return Number(text);
};

/** Changes the rep's calendar. Each action then runs the schedule, which polls it. */
export const createCalendarPanel: ControlPanelFactory = ({ context, fakes, team, runSchedule }) => {
  const { calendar } = fakes.google;
  const { email, timezone } = team.rep;

  const describeEvent = ({ title, time }: FakeEvent): string => {
    const { startAt } = getTimeRange(time, timezone);
    return `${getLocalDate(startAt, timezone)} ${getLocalTime(startAt, timezone)} ${title}`;
  };
  const events = calendar
    .listEvents(email, { startAt: context.getTime(), endAt: Infinity })
    .filter(({ isCancelled }) => !isCancelled);
  const meetingField = { label: "Meeting", options: events.map(describeEvent) };

  const findSelector = (description: string): FakeMeetingSelector => {
    const event = events.find((candidate) => describeEvent(candidate) === description);
    if (!event) throw new Error(`No upcoming meeting is "${description}"`);
    return { meetingId: event.meetingId, occurrenceIndex: event.occurrenceIndex };
  };
  const parseTime = (start: string, duration: string): FakeEvent["time"] => {
    const minuteIndex = Math.ceil(context.getTime() / MINUTE_MS) + parseNumber(start);
    return createTimedRange(minuteIndex * MINUTE_MS, parseNumber(duration));
  };
  const defineChange = (
    label: string,
    apply: (selector: FakeMeetingSelector) => void,
  ): ControlAction =>
    defineAction({
      label,
      fields: { meeting: meetingField },
      run: ({ meeting }) => {
        apply(findSelector(meeting));
        return runSchedule();
      },
    });

  return {
    title: `Calendar of ${team.rep.displayName}`,
    actions: [
      defineAction({
        label: "Create a meeting",
        fields: {
          title: { label: "Title", defaultValue: "Pricing call" },
          guests: { label: "Guests, separated by commas", defaultValue: CUSTOMERS.priya.email },
          start: START_FIELD,
          duration: DURATION_FIELD,
          recurrence: { label: "Repeats", options: ["never", "weekly, four times"] },
        },
        run: ({ title, guests, start, duration, recurrence }) => {
          calendar.createMeeting({
            title,
            organizer: toFakePerson(team.rep),
            attendees: guests.split(",").map((guest) => ({ email: guest.trim() })),
            time: parseTime(start, duration),
            timeZone: timezone,
            weekCount: recurrence === "never" ? undefined : 4,
          });
          return runSchedule();
        },
      }),
      defineAction({
        label: "Move a meeting",
        fields: { meeting: meetingField, start: START_FIELD, duration: DURATION_FIELD },
        run: ({ meeting, start, duration }) => {
          calendar.updateMeeting(findSelector(meeting), { time: parseTime(start, duration) });
          return runSchedule();
        },
      }),
      defineChange("Cancel a meeting", calendar.cancelMeeting),
      defineChange("Decline a meeting", (selector) =>
        calendar.setResponse(selector, email, "declined"),
      ),
      defineChange("Make a meeting private", (selector) =>
        calendar.setVisibility(selector, email, "private"),
      ),
    ],
    tables: [
      {
        title: "Upcoming events",
        rows: events.map((event) => ({
          Event: describeEvent(event),
          Guests: event.attendees.map((person) => person.name ?? person.email).join(", "),
          Response: getResponse(event, email),
          Visibility: getVisibility(event, email),
        })),
      },
    ],
  };
};
