import { createInteraction, type Interaction } from "@ringnote/domains/interactions/interaction";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import { getInteractionCollection } from "@ringnote/functions/core/documents";
import { expect } from "vitest";
import { createSummary, endCall, PRIYA, test as phoneTest, UNKNOWN_NUMBER } from "./phoneFixtures";

const CONFIRMED_MEETING = {
  status: "confirmed",
  allDay: null,
  location: null,
  joinUrl: null,
  isOrganizer: true,
  isAccepted: true,
  origin: { calendarId: "calendar", eventId: "event" },
} as const;

/** Stores synced emails, one an hour into the past, and returns the collection. */
const test = phoneTest.extend(
  "storeRows",
  ({ server, team }) =>
    async (rowCount: number, fields: Partial<Interaction> = {}) => {
      const collection = getInteractionCollection(server.context, team.workspaceId);
      const batch = server.context.firestore.batch();
      const now = server.context.getTime();
      for (let index = 0; index < rowCount; index += 1) {
        const id = `${fields.kind ?? "email"}-${index}`;
        const interaction = createInteraction(
          {
            id,
            memberId: team.rep.id,
            kind: "email",
            source: "mailbox",
            direction: "inbound",
            startedAt: now - (index + 1) * HOUR_MS,
            matchState: "matched",
            syncState: "synced",
            nextAttemptAt: null,
            ...fields,
          },
          now,
        );
        batch.set(collection.doc(id), interaction);
      }
      await batch.commit();
      return collection;
    },
);

test("the list loads 40 rows, then the rest", async ({ phone, storeRows }) => {
  await storeRows(55);
  await phone.waitForState(({ hasMore }) => hasMore);
  expect(phone.getState().rows).toHaveLength(40);

  await phone.activity.loadMore();

  await phone.waitForState(({ hasMore }) => !hasMore);
  expect(phone.getState().rows).toHaveLength(55);
});

test("history pages continue from their boundary to the oldest row", async ({
  phone,
  storeRows,
}) => {
  await storeRows(205);

  const firstPage = await phone.activity.readHistoryPage(phone.getTime());
  const lastPage = await phone.activity.readHistoryPage(firstPage.boundary!);

  expect(new Set([...firstPage.rows, ...lastPage.rows].map(({ id }) => id)).size).toBe(205);
  expect(lastPage.boundary).toBeNull();
});

test("one changed interaction replaces one row", async ({ phone, storeRows }) => {
  const collection = await storeRows(10);
  const previousRows = await phone.waitForState(({ rows }) => rows.length === 10 && rows);

  await collection.doc("email-3").update({ subject: "Changed" });

  const nextRows = await phone.waitForState(({ rows }) => rows !== previousRows && rows);
  expect(nextRows.filter((row) => !previousRows.includes(row))).toMatchObject([{ id: "email-3" }]);
});

test("the Unmatched filter merges rows of the phone and the server", async ({
  phone,
  storeRows,
}) => {
  await storeRows(1, { matchState: "unmatched", syncState: "pending" });
  await endCall(phone, { phoneNumber: UNKNOWN_NUMBER });
  await endCall(phone);

  await phone.activity.setFilter("unmatched");

  await expect
    .poll(() => phone.getState().rows.map(({ kind }) => kind), { timeout: 30_000 })
    .toEqual(["call", "email"]);
});

test("the last rows are listed after an offline restart", async ({ team, phone, storeRows }) => {
  await storeRows(3);
  await phone.waitForState(({ rows }) => rows.length === 3);

  phone.setOnline(false);
  await phone.launch(team.rep);

  expect(phone.getState()).toMatchObject({ status: "ready", rows: { length: 3 } });
});

test("a meeting is listed and prompts once it has ended", async ({ server, phone, storeRows }) => {
  const startedAt = phone.getTime();
  await storeRows(1, {
    kind: "meeting",
    source: "calendar",
    meeting: CONFIRMED_MEETING,
    startedAt,
    durationSec: 1800,
  });
  await phone.waitForState(({ rowsById }) => rowsById.size === 1);
  expect(phone.getState()).toMatchObject({ rows: [], prompt: null });

  server.advanceTime(31 * MINUTE_MS);
  await phone.activity.refresh();

  expect(phone.getState()).toMatchObject({
    rows: { length: 1 },
    prompt: { row: { id: "meeting-0" } },
  });
});

test("a deleted email stays on the server as an ignored tombstone", async ({
  phone,
  storeRows,
  listUploads,
}) => {
  await storeRows(1);
  await phone.waitForState(({ rows }) => rows.length === 1);

  await phone.activity.deleteLocally("email-0");
  await phone.activity.refresh();

  expect(await listUploads()).toMatchObject([{ isDeleted: true, syncState: "ignored" }]);
  expect(phone.getState().rows).toEqual([]);
});

test("an unanswered call logs as No answer with one action", async ({ phone, listUploads }) => {
  const { id } = await endCall(phone, { phoneNumber: PRIYA.phone, durationSec: 0 });

  await phone.activity.logAsNoAnswer(id);
  await phone.activity.refresh();

  expect(await listUploads()).toMatchObject([{ outcome: "no_answer", syncState: "pending" }]);
});

test("only unedited rows on the phone expire after 30 days", async ({ server, phone }) => {
  await endCall(phone, { phoneNumber: UNKNOWN_NUMBER, durationSec: 60 });
  const edited = await endCall(phone, { phoneNumber: UNKNOWN_NUMBER });
  await phone.activity.saveSummary(edited.id, createSummary("Keep"));

  server.advanceTime(31 * DAY_MS);
  await phone.activity.refresh();

  expect(phone.getState().rows).toMatchObject([{ id: edited.id }]);
});

test("cleared local data is not captured again", async ({ team, phone }) => {
  await endCall(phone, { phoneNumber: UNKNOWN_NUMBER });

  await phone.activity.clearLocalData();
  await phone.launch(team.rep);

  expect(phone.getState().rows).toEqual([]);
});
