import type { NewFakeMeeting } from "@ringnote/dev/fakes/calendar/createFakeCalendar";
import { connectAccount } from "@ringnote/dev/seed/connectAccount";
import { createTeam, type Team } from "@ringnote/dev/seed/createTeam";
import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import { createTimedRange, toFakePerson } from "@ringnote/dev/seed/meetings";
import type { Member } from "@ringnote/domains/accounts/member";
import { getConnectionId, type AccountProvider } from "@ringnote/domains/connections/connection";
import { DUE_IMMEDIATELY, type Interaction } from "@ringnote/domains/interactions/interaction";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import {
  getConnectionCollection,
  getInteractionCollection,
  readDocuments,
  readRequiredDocument,
} from "@ringnote/functions/core/documents";
import type { FakeSalesforceOrg } from "@ringnote/dev/fakes/salesforce/createOrgControls";
import type { TestServer } from "../../support/createTestServer";
import { test as serverTest } from "../../support/serverFixtures";

/** Monday, 10:00 in Los Angeles. */
export const NOW = Date.parse("2027-02-01T18:00:00Z");
export const TOMORROW = NOW + DAY_MS;

const createCalendarDriver = (server: TestServer, team: Team, org: FakeSalesforceOrg) => {
  const { context } = server;
  const fake = server.fakes.google.calendar;
  const interactions = getInteractionCollection(context, team.workspaceId);
  const listMeetings = async (member: Member = team.rep) =>
    (await readDocuments(interactions.where("memberId", "==", member.id))).sort(
      (first, second) => first.startedAt - second.startedAt,
    );

  return {
    ...fake,
    listMeetings,
    /** Creates a one-hour meeting of the rep with Tomas Berg, tomorrow. */
    createMeeting: (fields: Partial<NewFakeMeeting> = {}) =>
      fake.createMeeting({
        title: "Contract walkthrough",
        organizer: toFakePerson(team.rep),
        attendees: [CUSTOMERS.tomas],
        time: createTimedRange(TOMORROW, HOUR_MS / MINUTE_MS),
        timeZone: team.rep.timezone,
        ...fields,
      }),
    /** Connects the calendar, which runs its first poll and the CRM sync. */
    connect: async (provider: AccountProvider = "google", member: Member = team.rep) => {
      await connectAccount(server, member, provider, "allow_calendar");
      await server.runTriggers();
    },
    /** Advances the clock, then polls every calendar and runs the CRM sync. */
    poll: async (elapsedMs = MINUTE_MS) => {
      server.advanceTime(elapsedMs);
      await server.runJobs("requestScheduledSyncs");
    },
    /** Writes `changes` to the member's first meeting, as their phone does. */
    editMeeting: async (changes: Partial<Interaction>, member: Member = team.rep) => {
      const { id, revision } = (await listMeetings(member))[0]!;
      await interactions.doc(id).update({
        syncState: "pending",
        ...changes,
        revision: revision + 1,
        nextAttemptAt: DUE_IMMEDIATELY,
        updatedAt: context.getTime(),
      });
      await server.runTriggers();
    },
    listCrmEvents: () =>
      org
        .listRecords("Event")
        .map((event) => ({ ...event, startAt: Date.parse(String(event.StartDateTime)) }))
        .sort((first, second) => first.startAt - second.startAt) as (ReturnType<
        FakeSalesforceOrg["getRecord"]
      > & { startAt: number })[],
    readConnection: (member: Member = team.rep) =>
      readRequiredDocument(
        getConnectionCollection(context, team.workspaceId).doc(
          getConnectionId(member.id, "calendar"),
        ),
      ),
  };
};

type CalendarDriver = ReturnType<typeof createCalendarDriver>;

/** `calendar` starts at `NOW` with Salesforce connected and no calendar connected. */
export const test = serverTest.extend<{ team: Team; calendar: CalendarDriver }>({
  // The clock is set before anything is stored, so that no test depends on the real date.
  team: async ({ server }, use) => {
    server.setTime(NOW);
    await use(await createTeam(server));
  },
  calendar: async ({ server, team, crm }, use) => {
    await use(createCalendarDriver(server, team, crm.org));
  },
});
