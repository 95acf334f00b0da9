import { createTimedRange } from "@ringnote/dev/seed/meetings";
import { registerDevice } from "@ringnote/dev/seed/registerDevice";
import { HOUR_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import { sendDueReminders } from "@ringnote/functions/features/reminders/sendReminders";
import { expect } from "vitest";
import { test as calendarTest, TOMORROW } from "./calendarFixtures";

type Reminders = { runAt: (instant: number) => Promise<{ title: string; path: string }[]> };

const test = calendarTest.extend<{ reminders: Reminders }>({
  reminders: async ({ server, team }, use) => {
    const token = await registerDevice(server, team.rep);
    await use({
      /** Runs two overlapping schedules at `instant`, and returns every push so far. */
      runAt: async (instant) => {
        server.setTime(instant);
        await Promise.all([sendDueReminders(server.context), sendDueReminders(server.context)]);
        return server.fakes.fcm.listDeliveries(token);
      },
    });
  },
});

test("one push arrives 15 minutes before the meeting and opens its brief", async ({
  calendar,
  reminders,
}) => {
  calendar.createMeeting();
  await calendar.connect();
  const [meeting] = await calendar.listMeetings();

  expect(await reminders.runAt(TOMORROW - 16 * MINUTE_MS)).toEqual([]);
  await reminders.runAt(TOMORROW - 15 * MINUTE_MS);
  expect(await reminders.runAt(TOMORROW - 14 * MINUTE_MS)).toMatchObject([
    { title: "In 15 min: Contract walkthrough", path: `briefs/${meeting!.id}` },
  ]);
});

test("the reminder follows a reschedule", async ({ calendar, reminders }) => {
  const meeting = calendar.createMeeting();
  await calendar.connect();
  const newStart = TOMORROW + 3 * HOUR_MS;

  calendar.updateMeeting(meeting, { time: createTimedRange(newStart, 60) });
  await calendar.poll();

  expect(await reminders.runAt(TOMORROW - 15 * MINUTE_MS)).toEqual([]);
  expect(await reminders.runAt(newStart - 15 * MINUTE_MS)).toHaveLength(1);
});

test("a change of title after the reminder sends no second one", async ({
  calendar,
  reminders,
}) => {
  const meeting = calendar.createMeeting();
  await calendar.connect();
  await reminders.runAt(TOMORROW - 15 * MINUTE_MS);

  calendar.updateMeeting(meeting, { title: "Renamed" });
  await calendar.poll();

  expect(await reminders.runAt(TOMORROW - 10 * MINUTE_MS)).toHaveLength(1);
});

test("a cancelled meeting sends nothing", async ({ calendar, reminders }) => {
  const meeting = calendar.createMeeting();
  await calendar.connect();

  calendar.cancelMeeting(meeting);
  await calendar.poll();

  await reminders.runAt(TOMORROW - 15 * MINUTE_MS);
  expect(await reminders.runAt(TOMORROW + HOUR_MS)).toEqual([]);
});

test("the end of a meeting prompts for a summary", async ({ calendar, reminders }) => {
  calendar.createMeeting();
  await calendar.connect();
  const [meeting] = await calendar.listMeetings();

  expect(await reminders.runAt(TOMORROW + HOUR_MS)).toMatchObject([
    { title: "How did “Contract walkthrough” go?", path: `interactions/${meeting!.id}` },
  ]);
});
