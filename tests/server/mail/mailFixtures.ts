import type { FakeEmail } from "@ringnote/dev/fakes/mail/fakeEmail";
import { connectAccount } from "@ringnote/dev/seed/connectAccount";
import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import type { Member } from "@ringnote/domains/accounts/member";
import type { AccountProvider } from "@ringnote/domains/connections/connection";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { getInteractionCollection, readDocuments } from "@ringnote/functions/core/documents";
import type { TestServer } from "../../support/createTestServer";
import { test } from "../../support/serverFixtures";
import { readConnection } from "../connections/readConnection";

export const createMailboxDriver = (
  server: TestServer,
  member: Member,
  provider: AccountProvider,
) => {
  const { identity, mail } = server.fakes[provider];
  const interactions = getInteractionCollection(server.context, member.workspaceId);
  const listEmails = () => readDocuments(interactions.where("memberId", "==", member.id));
  return {
    member,
    identity,
    mail,
    interactions,
    listEmails,
    listSubjects: async () => (await listEmails()).map(({ subject }) => subject).sort(),
    readConnection: () => readConnection(server, member, "mail"),
    connect: async () => {
      await connectAccount(server, member, provider, "allow_mail");
      await server.runTriggers();
    },
    /** By default the sender is a CRM contact. */
    deliver: (email: Partial<FakeEmail> = {}) =>
      mail.deliver(member.email, { from: CUSTOMERS.priya.email, ...email }),
    /** Advances the clock, then runs the poll and everything that it triggers. */
    poll: async (elapsedMs = MINUTE_MS) => {
      server.advanceTime(elapsedMs);
      await server.runJobs("requestScheduledSyncs");
    },
  };
};

export type MailboxDriver = ReturnType<typeof createMailboxDriver>;

/** `mailbox` is the rep's, connected and empty, in a workspace that has Salesforce. */
export const createMailTest = (provider: AccountProvider) =>
  test.extend<{ mailbox: MailboxDriver }>({
    mailbox: async ({ server, team, crm: _crm }, use) => {
      const mailbox = createMailboxDriver(server, team.rep, provider);
      await mailbox.connect();
      await use(mailbox);
    },
  });
