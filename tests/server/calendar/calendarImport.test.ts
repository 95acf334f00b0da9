import { createTimedRange } from "@ringnote/dev/seed/meetings";
import { connectAccount } from "@ringnote/dev/seed/connectAccount";
import type { Team } from "@ringnote/dev/seed/createTeam";
import { getConnectionId } from "@ringnote/domains/connections/connection";
import { HOUR_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import { getConnectionCollection, readRequiredDocument } from "@ringnote/functions/core/documents";
import type { CalendarRun } from "@ringnote/functions/features/calendar/calendarCursor";
import { syncCalendar } from "@ringnote/functions/features/calendar/syncCalendar";
import { getCursorCollection } from "@ringnote/functions/features/connections/connectionDocuments";
import { createSyncRun } from "@ringnote/functions/features/polling/createSyncRun";
import { expect } from "vitest";
import type { TestServer } from "../../support/createTestServer";
import { test, TOMORROW } from "./calendarFixtures";

/** Connects the rep's calendar and returns its first poll, which has not run yet. */
const createFirstRun = async (server: TestServer, { workspaceId, rep }: Team) => {
  const { context } = server;
  await connectAccount(server, rep, "google", "allow_calendar");
  const id = getConnectionId(rep.id, "calendar");
  const connection = await readRequiredDocument(
    getConnectionCollection(context, workspaceId).doc(id),
  );
  const cursor = await getCursorCollection(context, workspaceId).doc(id).get();
  const lease = { getRemainingMs: () => MINUTE_MS };
  return createSyncRun(context, { workspaceId, connection }, cursor, lease) as CalendarRun;
};

test("an import reports its count after every 100 meetings", async ({ calendar, server, team }) => {
  for (let index = 0; index < 101; index += 1) {
    calendar.createMeeting({ time: createTimedRange(TOMORROW + index * HOUR_MS, 30) });
  }
  const run = await createFirstRun(server, team);
  const counts: (number | null)[] = [];

  await syncCalendar(server.context, {
    ...run,
    saveProgress: async ({ importedCount }) => void counts.push(importedCount),
  });

  expect(counts).toEqual([0, 100, null]);
});

test("a meeting stored by a poll that was killed is still removed when cancelled", async ({
  calendar,
  server,
  team,
}) => {
  const meeting = calendar.createMeeting();
  const run = await createFirstRun(server, team);
  const killedPoll = syncCalendar(server.context, {
    ...run,
    saveProgress: (progress) =>
      progress.importedCount === null
        ? Promise.reject(new Error("Killed"))
        : run.saveProgress(progress),
  });
  await expect(killedPoll).rejects.toThrow("Killed");
  expect(await calendar.listMeetings()).toHaveLength(1);

  calendar.cancelMeeting(meeting);
  await calendar.poll();

  expect(await calendar.listMeetings()).toEqual([]);
  expect(calendar.listCrmEvents()).toEqual([]);
});
