import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import { createTimedRange, toFakePerson } from "@ringnote/dev/seed/meetings";
import type { Member } from "@ringnote/domains/accounts/member";
import {
  deleteMyDataOperation,
  updateCaptureRuleOperation,
} from "@ringnote/domains/accounts/operations";
import { ACCOUNT_PROVIDERS } from "@ringnote/domains/connections/connection";
import { disconnectAccountOperation } from "@ringnote/domains/connections/operations";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import { getMemberCollectionPath } from "@ringnote/domains/shared/paths";
import { getWorkspaceCollection, readCaptureRule } from "@ringnote/functions/core/documents";
import { processExclusionTrigger } from "@ringnote/functions/features/connections/markSettingsChanged";
import { requestScheduledSyncs } from "@ringnote/functions/features/polling/requestSync";
import { describe, expect } from "vitest";
import { countFirestoreOperations } from "../../support/countFirestoreOperations";
import type { TestServer } from "../../support/createTestServer";
import { NOW, test, TOMORROW } from "./calendarFixtures";

const LAST_WEEK = createTimedRange(NOW - 7 * DAY_MS, 60);

/** Writes an exclusion as the phone does, and delivers its trigger. */
const excludeDomain = async ({ context }: TestServer, { id: memberId }: Member, value: string) => {
  const after = { type: "domain", value, label: null } as const;
  await context.firestore
    .doc(`${getMemberCollectionPath(memberId, "exclusions")}/${value}`)
    .set(after);
  await processExclusionTrigger.handle(context, {
    memberId,
    documentId: value,
    before: null,
    after,
  });
};

describe.for(ACCOUNT_PROVIDERS)("polling a %s calendar", (provider) => {
  test("an unchanged poll makes no CRM call and writes no interaction", async ({
    calendar,
    crm,
  }) => {
    calendar.createMeeting({ weekCount: 3 });
    await calendar.connect(provider);
    const meetings = await calendar.listMeetings();
    const callCount = crm.org.getApiCallCount();

    await calendar.poll();
    await calendar.poll(HOUR_MS);

    expect(crm.org.getApiCallCount()).toBe(callCount);
    expect(await calendar.listMeetings()).toEqual(meetings);
  });

  // After 15 minutes a poll also checks the capture settings.
  test.for([1, 15])(
    "an unchanged poll after %i min costs at most 10 Firestore operations",
    async (minuteCount, { calendar, server, team }) => {
      calendar.createMeeting({ weekCount: 8 });
      await excludeDomain(server, team.rep, "family.example");
      await calendar.connect(provider);
      const before = await calendar.readConnection();
      server.advanceTime(minuteCount * MINUTE_MS);

      const scheduleCount = await countFirestoreOperations(() =>
        requestScheduledSyncs(server.context),
      );
      const [change] = await server.takeChanges();
      const pollCount = await countFirestoreOperations(() => server.deliverChange(change!));

      expect((await calendar.readConnection()).lastSyncedAt).toBeGreaterThan(before.lastSyncedAt!);
      expect(scheduleCount + pollCount).toBeLessThanOrEqual(10);
    },
  );

  test("a poll that fails on its second page removes nothing", async ({
    calendar,
    server,
    team,
  }) => {
    calendar.createMeeting({ weekCount: 3 });
    await calendar.connect(provider);

    calendar.getListBehavior(team.rep.email).maxPageSize = 1;
    server.fakes[provider].identity.injectFault(team.rep.email, {
      failure: "unavailable",
      skipCount: 1,
    });
    await calendar.poll();

    expect(calendar.listCrmEvents()).toHaveLength(3);
  });

  test("a list that omits events removes nothing", async ({ calendar, team }) => {
    calendar.createMeeting({ weekCount: 3 });
    await calendar.connect(provider);

    calendar.getListBehavior(team.rep.email).omitsEvents = true;
    await calendar.poll();

    expect(calendar.listCrmEvents()).toHaveLength(3);
  });

  test.for([
    { failure: "revoked", expectedStatus: "revoked" },
    { failure: "throttled", expectedStatus: "active" },
  ] as const)(
    "a $failure calendar is $expectedStatus and delays no other member",
    async ({ failure, expectedStatus }, { calendar, server, team }) => {
      await calendar.connect(provider);
      await calendar.connect(provider, team.secondRep);
      const { identity } = server.fakes[provider];
      if (failure === "revoked") identity.revokeGrants(team.rep.email);
      else identity.injectFault(team.rep.email, { failure });

      calendar.createMeeting({ title: "Blocked" });
      calendar.createMeeting({
        title: "Unaffected",
        organizer: toFakePerson(team.secondRep),
        attendees: [CUSTOMERS.henrik],
      });
      await calendar.poll();

      expect((await calendar.readConnection()).status).toBe(expectedStatus);
      expect(calendar.listCrmEvents()).toMatchObject([{ Subject: "Unaffected" }]);
    },
  );
});

describe("reconnecting", () => {
  test("finds a meeting that was cancelled while disconnected", async ({
    calendar,
    server,
    team,
  }) => {
    const meeting = calendar.createMeeting();
    await calendar.connect();
    await server.call(disconnectAccountOperation, team.rep, { services: ["calendar"] });
    await server.runTriggers();

    calendar.cancelMeeting(meeting);
    await calendar.connect();

    expect(calendar.listCrmEvents()).toEqual([]);
  });

  test("applies an exclusion that was added while disconnected", async ({
    calendar,
    server,
    team,
  }) => {
    calendar.createMeeting();
    await calendar.connect();
    await server.call(disconnectAccountOperation, team.rep, { services: ["calendar"] });
    await server.runTriggers();

    await excludeDomain(server, team.rep, "norvale.example");
    await calendar.connect();
    await calendar.poll(15 * MINUTE_MS);

    expect(calendar.listCrmEvents()).toEqual([]);
  });

  test("to another account keeps the Events of the first", async ({ calendar, server, team }) => {
    calendar.createMeeting();
    await calendar.connect("google");

    calendar.getListBehavior(team.rep.email).omitsEvents = true;
    server.advanceTime(MINUTE_MS);
    await calendar.connect("microsoft");

    expect((await calendar.readConnection()).provider).toBe("microsoft");
    expect(calendar.listCrmEvents()).toHaveLength(1);
  });
});

describe("what a poll stores", () => {
  test("an import covers 30 days back and 60 ahead", async ({ calendar }) => {
    for (const dayOffset of [-31, -29, 59, 61]) {
      const time = createTimedRange(NOW + dayOffset * DAY_MS, 60);
      calendar.createMeeting({ title: `Day ${dayOffset}`, time });
    }

    await calendar.connect();

    expect(await calendar.listMeetings()).toMatchObject([
      { subject: "Day -29", isImported: true },
      { subject: "Day 59", isImported: false },
    ]);
    expect((await calendar.readConnection()).importedCount).toBeNull();
  });

  test("a workspace that imports no history gets only coming meetings", async ({
    calendar,
    server,
    team,
  }) => {
    await getWorkspaceCollection(server.context)
      .doc(team.workspaceId)
      .update({ importHistory: false });
    calendar.createMeeting({ time: LAST_WEEK });
    calendar.createMeeting();

    await calendar.connect();

    expect(await calendar.listMeetings()).toMatchObject([{ startedAt: TOMORROW }]);
  });

  test("meetings are stored once the capture rule turns them on", async ({
    calendar,
    server,
    team,
  }) => {
    const captureRule = await readCaptureRule(server.context, team.workspaceId);
    await server.call(updateCaptureRuleOperation, team.admin, {
      ...captureRule,
      logMeetings: false,
    });
    calendar.createMeeting();
    await calendar.connect();
    expect(await calendar.listMeetings()).toEqual([]);

    await server.call(updateCaptureRuleOperation, team.admin, {
      ...captureRule,
      logMeetings: true,
    });
    await calendar.poll(15 * MINUTE_MS);

    expect(calendar.listCrmEvents()).toHaveLength(1);
  });

  test("a new exclusion removes coming meetings and keeps past ones", async ({
    calendar,
    server,
    team,
  }) => {
    calendar.createMeeting({ title: "Past", time: LAST_WEEK });
    calendar.createMeeting({ title: "Coming" });
    await calendar.connect();

    await excludeDomain(server, team.rep, "norvale.example");
    await calendar.poll(15 * MINUTE_MS);

    expect(calendar.listCrmEvents()).toMatchObject([{ Subject: "Past" }]);
  });

  test("Delete my data keeps the Events and stores no past meeting again", async ({
    calendar,
    server,
    team,
  }) => {
    calendar.createMeeting({ time: LAST_WEEK });
    calendar.createMeeting();
    await calendar.connect();
    const eventIds = calendar.listCrmEvents().map(({ Id }) => Id);

    await server.call(deleteMyDataOperation, team.rep, {});
    await server.runJobs();
    await calendar.poll();

    expect(await calendar.listMeetings()).toMatchObject([{ startedAt: TOMORROW }]);
    expect(calendar.listCrmEvents().map(({ Id }) => Id)).toEqual(eventIds);
  });

  test("a meeting that the member deleted stays deleted when it changes", async ({ calendar }) => {
    const meeting = calendar.createMeeting();
    await calendar.connect();
    await calendar.editMeeting({ syncState: "ignored", isDeleted: true });

    calendar.updateMeeting(meeting, { title: "Renamed" });
    await calendar.poll();

    expect(await calendar.listMeetings()).toMatchObject([
      { syncState: "ignored", isDeleted: true },
    ]);
  });
});

test("a calendar is delayed from its fifth failed poll until one succeeds", async ({
  calendar,
  server,
  team,
}) => {
  await calendar.connect();
  server.fakes.google.identity.injectFault(team.rep.email, { failure: "throttled", count: 5 });

  const states: boolean[] = [];
  for (let pollCount = 0; pollCount < 6; pollCount += 1) {
    await calendar.poll(15 * MINUTE_MS);
    states.push((await calendar.readConnection()).isDelayed);
  }

  expect(states).toEqual([false, false, false, false, true, false]);
});
