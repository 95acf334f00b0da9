import { seedCompetitors } from "@ringnote/dev/seed/competitors";
import {
  deleteAccountOperation,
  deleteMyDataOperation,
  removeMemberOperation,
} from "@ringnote/domains/accounts/operations";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { connectAccount } from "@ringnote/dev/seed/connectAccount";
import { disconnectAccountOperation } from "@ringnote/domains/connections/operations";
import { requestDataDeletion } from "@ringnote/functions/features/deletion/requestDeletion";
import { difference } from "es-toolkit";
import type { CollectionReference } from "firebase-admin/firestore";
import { describe, expect } from "vitest";
import type { TestServer } from "../../support/createTestServer";
import { CONTENT_MARKER, runNextMinute, test } from "./activityFixtures";

/** Collections that name a member without describing an interaction of theirs. */
const MEMBERSHIP_COLLECTIONS = [
  "connectionCursors",
  "connections",
  "credentials",
  "devices",
  "leadLists",
  "members",
  "reportState",
];

type StoredDocument = { collection: string; text: string };

const readCollections = async (collections: CollectionReference[]): Promise<StoredDocument[]> => {
  // `listDocuments` also returns the deleted parent of a remaining subcollection.
  const references = (
    await Promise.all(collections.map((collection) => collection.listDocuments()))
  ).flat();
  const documentLists = await Promise.all(
    references.map(async (reference) => {
      const data = (await reference.get()).data();
      const descendants = await readCollections(await reference.listCollections());
      const text = `${reference.path} ${JSON.stringify(data)}`.toLowerCase();
      return data ? [{ collection: reference.parent.id, text }, ...descendants] : descendants;
    }),
  );
  return documentLists.flat();
};

/** Scans the whole database. Returns the collections in which a path or a field has one of `texts`. */
const findCollections = async ({ context }: TestServer, texts: string[]) => {
  const documents = await readCollections(await context.firestore.listCollections());
  const matches = documents.filter(({ text }) =>
    texts.some((candidate) => text.includes(candidate.toLowerCase())),
  );
  return [...new Set(matches.map(({ collection }) => collection))].sort();
};

describe("Delete my data", () => {
  test("leaves no document that quotes, cites or counts the member's interactions", async ({
    server,
    team,
    activity,
  }) => {
    const traces = [CONTENT_MARKER, ...activity.interactionIds];
    expect(await findCollections(server, traces)).toEqual(
      expect.arrayContaining([
        "alerts",
        "chatRequests",
        "interactions",
        "ledgers",
        "mentions",
        "suggestions",
      ]),
    );

    await server.call(deleteMyDataOperation, team.rep, {});
    await server.runTriggers();
    await server.runJobs("updateLedgers");

    expect(await findCollections(server, traces)).toEqual([]);
    expect(
      difference(await findCollections(server, [team.rep.id]), MEMBERSHIP_COLLECTIONS),
    ).toEqual([]);
  });

  test("leaves Salesforce untouched", async ({ server, team, crm, activity: _activity }) => {
    const listActivities = () =>
      structuredClone([...crm.org.listRecords("Task"), ...crm.org.listRecords("Event")]);
    const activities = listActivities();

    await server.call(deleteMyDataOperation, team.rep, {});
    await runNextMinute(server);

    expect(activities).not.toEqual([]);
    expect(listActivities()).toEqual(activities);
  });

  test("imports nothing again after a reconnection", async ({
    server,
    team,
    activity: _activity,
  }) => {
    await server.call(deleteMyDataOperation, team.rep, {});

    await server.call(disconnectAccountOperation, team.rep, { services: ["mail", "calendar"] });
    await connectAccount(server, team.rep, "google");
    await runNextMinute(server);

    expect(await findCollections(server, [CONTENT_MARKER])).toEqual([]);
  });

  test("is completed by the schedule after an interruption", async ({
    server,
    team,
    activity: _activity,
  }) => {
    await requestDataDeletion(server.context, team.rep);

    server.advanceTime(2 * MINUTE_MS);
    await server.runJobs("resumeDeletions");

    expect(await findCollections(server, [CONTENT_MARKER, "deletionRequests/"])).toEqual([]);
  });

  test("keeps what was captured after the request, and what is derived from it", async ({
    server,
    team,
    sync,
  }) => {
    await seedCompetitors(server, team);
    await requestDataDeletion(server.context, team.rep);
    const id = await sync.log({ summary: "They are ready to sign, and also evaluating Corvane." });
    await server.runJobs("updateLedgers");
    const collections = await findCollections(server, [id]);

    server.advanceTime(2 * MINUTE_MS);
    await server.runJobs("resumeDeletions");
    await server.runJobs("updateLedgers");

    expect(collections).toEqual(
      expect.arrayContaining(["alerts", "interactions", "ledgers", "mentions"]),
    );
    expect(await findCollections(server, [id])).toEqual(collections);
  });

  test("deletes a call that a phone with a wrong clock dated in the future", async ({
    server,
    team,
    sync,
  }) => {
    const futureTime = server.context.getTime() + 60 * MINUTE_MS;
    const id = await sync.log({ startedAt: futureTime, capturedAt: futureTime });

    await server.call(deleteMyDataOperation, team.rep, {});

    expect(await sync.read(id)).toBeUndefined();
  });

  test("keeps a teammate's interactions", async ({ server, team, sync }) => {
    const id = await sync.log({ memberId: team.secondRep.id });

    await server.call(deleteMyDataOperation, team.rep, {});

    expect(await sync.read(id)).toMatchObject({ syncState: "synced" });
  });
});

test("removing a member leaves no document about them", async ({
  server,
  team,
  activity: _activity,
}) => {
  await server.call(removeMemberOperation, team.admin, { memberId: team.rep.id });
  // The at-risk check drops the member's id on its next run, five minutes later.
  server.advanceTime(5 * MINUTE_MS);
  await runNextMinute(server);

  expect(await findCollections(server, [CONTENT_MARKER, team.rep.id, team.rep.email])).toEqual([]);
});

describe("Delete account", () => {
  test("deletes the login", async ({ server, team }) => {
    await server.call(deleteAccountOperation, team.rep, {});

    await expect(server.context.auth.getUser(team.rep.id)).rejects.toMatchObject({
      code: "auth/user-not-found",
    });
  });

  test("of the last member deletes the workspace and revokes its Salesforce grant", async ({
    server,
    team,
    crm,
    activity: _activity,
  }) => {
    for (const member of [team.rep, team.secondRep, team.thirdRep, team.manager, team.admin]) {
      await server.call(deleteAccountOperation, member, {});
    }
    await runNextMinute(server);

    expect(await findCollections(server, [team.workspaceId])).toEqual([]);
    expect(crm.org.getGrantCount()).toBe(0);
  });
});
