import type { Member } from "@ringnote/domains/accounts/member";
import type { MeetingTime } from "@ringnote/domains/meetings/meeting";
import { HOUR_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import { addDaysToDate, getLocalDate, getStartOfDate } from "@ringnote/domains/shared/localTime";
import type { NewFakeMeeting } from "../fakes/calendar/createFakeCalendar";
import type { FakePerson } from "../fakes/calendar/fakeEvent";
import type { DevServer } from "../stack/devServer";
import type { Team } from "./createTeam";
import { CUSTOMERS } from "./customerData";

const TIME_STEP_MS = 5 * MINUTE_MS;
const BOARDROOM = { email: "boardroom@rooms.example", name: "Boardroom", isRoom: true };

export const toFakePerson = ({ email, displayName }: Member): FakePerson => ({
  email,
  name: displayName,
});

export const createTimedRange = (startAt: number, durationMinutes: number): MeetingTime => ({
  isAllDay: false,
  startAt,
  endAt: startAt + durationMinutes * MINUTE_MS,
});

/** Fills the fake calendars around the current time. The next poll imports them. */
export const seedMeetings = ({ context, fakes }: DevServer, team: Team): void => {
  const { timezone } = team.rep;
  const now = Math.floor(context.getTime() / TIME_STEP_MS) * TIME_STEP_MS;
  const today = getLocalDate(now, timezone);
  const getTimeOnDay = (dayOffset: number, hour: number, durationMinutes: number): MeetingTime =>
    createTimedRange(
      getStartOfDate(addDaysToDate(today, dayOffset), timezone) + hour * HOUR_MS,
      durationMinutes,
    );
  const addMeeting = (
    organizer: Member,
    title: string,
    time: MeetingTime,
    attendees: FakePerson[],
    details: Partial<NewFakeMeeting> = {},
  ): void => {
    fakes.google.calendar.createMeeting({
      organizer: toFakePerson(organizer),
      timeZone: timezone,
      conferenceUrl: "https://meet.fernhill.example/sales",
      title,
      time,
      attendees,
      ...details,
    });
  };

  const { rep, secondRep, thirdRep, manager } = team;
  const { tomas, mei, jonas, amara, viktor, hana, priya, owen, leila } = CUSTOMERS;
  const nextHalfHour = Math.ceil(now / (30 * MINUTE_MS)) * 30 * MINUTE_MS;
  addMeeting(rep, "Contract walkthrough", createTimedRange(now + 30 * MINUTE_MS, 45), [tomas]);
  addMeeting(rep, "Renewal check-in", createTimedRange(nextHalfHour + 2 * HOUR_MS, 30), [mei]);
  addMeeting(rep, "Discovery call", createTimedRange(nextHalfHour + 18 * HOUR_MS, 30), [jonas]);
  addMeeting(rep, "Security review", createTimedRange(nextHalfHour - 5 * HOUR_MS, 45), [
    amara,
    viktor,
    hana,
  ]);
  addMeeting(rep, "Larkfield weekly", getTimeOnDay(-18, 11, 30), [priya], { weekCount: 8 });
  addMeeting(
    rep,
    "Quote review",
    getTimeOnDay(3, 14, 60),
    [priya, owen, toFakePerson(manager), BOARDROOM],
    { location: "Boardroom", conferenceUrl: null },
  );
  addMeeting(rep, "Rollout planning", getTimeOnDay(4, 10, 60), [
    tomas,
    leila,
    { email: "ines.moreau@norvale.example", name: "Inès Moreau" },
  ]);
  addMeeting(rep, "Platform demo", getTimeOnDay(-9, 10, 60), [tomas, leila]);
  addMeeting(
    manager,
    "Pipeline review",
    getTimeOnDay(1, 8.5, 30),
    [rep, secondRep, thirdRep].map(toFakePerson),
  );

  const { siobhan, arjun, henrik, elias, rafael } = CUSTOMERS;
  const outlook = { issuer: "microsoft" } as const;
  addMeeting(secondRep, "Claims desk sync", getTimeOnDay(-20, 9, 30), [siobhan, arjun], {
    ...outlook,
    weekCount: 6,
  });
  addMeeting(
    secondRep,
    "Needs workshop",
    createTimedRange(nextHalfHour + 3 * HOUR_MS, 90),
    [henrik],
    outlook,
  );
  addMeeting(thirdRep, "Upgrade terms", getTimeOnDay(-12, 15, 45), [elias], { weekCount: 3 });
  addMeeting(thirdRep, "Dispatch demo", createTimedRange(nextHalfHour + HOUR_MS, 45), [rafael]);
};
