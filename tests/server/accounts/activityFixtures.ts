import { connectAccount } from "@ringnote/dev/seed/connectAccount";
import { seedCompetitors } from "@ringnote/dev/seed/competitors";
import { connectSlack } from "@ringnote/dev/seed/connectSlack";
import type { Team } from "@ringnote/dev/seed/createTeam";
import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import { createTimedRange, toFakePerson } from "@ringnote/dev/seed/meetings";
import { registerDevice } from "@ringnote/dev/seed/registerDevice";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { getInteractionCollection, readDocuments } from "@ringnote/functions/core/documents";
import type { TestServer } from "../../support/createTestServer";
import { test as syncTest } from "../../support/syncFixtures";

/** Occurs in every text of the rep's activity, and nowhere else. */
export const CONTENT_MARKER = "zanzibar";

const deliverEmails = (server: TestServer, { rep }: Team) => {
  const { mail } = server.fakes.google;
  mail.deliver(rep.email, {
    from: CUSTOMERS.tomas.email,
    subject: `Order form for ${CONTENT_MARKER}`,
    text: `We're ready to move forward and sign for ${CONTENT_MARKER}. Brightpath quoted less for ${CONTENT_MARKER}.`,
  });
  // Two threads from an unknown person produce a suggestion.
  for (const threadId of ["first", "second"]) {
    mail.deliver(rep.email, {
      from: { name: "Ada Okoye", address: `ada.okoye@${CONTENT_MARKER}.example` },
      threadId,
    });
  }
};

const createMeeting = ({ context, fakes }: TestServer, { rep }: Team) =>
  fakes.google.calendar.createMeeting({
    title: `Review of ${CONTENT_MARKER}`,
    organizer: toFakePerson(rep),
    attendees: [CUSTOMERS.mei],
    time: createTimedRange(context.getTime() - 120 * MINUTE_MS, 30),
    timeZone: rep.timezone,
  });

/** Delivers the pending triggers, then runs the schedule for the next minute. */
export const runNextMinute = async (server: TestServer) => {
  await server.runTriggers();
  server.advanceTime(MINUTE_MS);
  await server.runJobs();
};

/** `activity` gives the rep data in every feature, through the production code. */
export const test = syncTest.extend<{ activity: { interactionIds: string[] } }>({
  activity: async ({ server, team, sync }, use) => {
    await seedCompetitors(server, team);
    await registerDevice(server, team.rep);
    await registerDevice(server, team.manager);
    await connectAccount(server, team.rep, "google");
    await sync.log({ summary: `They are also evaluating Corvane for ${CONTENT_MARKER}.` });
    deliverEmails(server, team);
    createMeeting(server, team);
    await runNextMinute(server);
    await runNextMinute(server);

    // No trigger runs, so the stored request still holds the command's text.
    const slack = await connectSlack(server, team);
    await slack.runCommand(slack.userIds.rep, `brief ${CONTENT_MARKER}`);

    const interactions = await readDocuments(
      getInteractionCollection(server.context, team.workspaceId),
    );
    await use({
      interactionIds: interactions.flatMap(({ id, sharedKey }) =>
        sharedKey ? [id, sharedKey] : [id],
      ),
    });
  },
});
