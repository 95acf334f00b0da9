import { ACCOUNT_PROVIDERS } from "@ringnote/domains/connections/connection";
import { syncNowOperation } from "@ringnote/domains/connections/operations";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import { getWorkspaceCollection } from "@ringnote/functions/core/documents";
import { requestScheduledSyncs } from "@ringnote/functions/features/polling/requestSync";
import { describe, expect } from "vitest";
import { countFirestoreOperations } from "../../support/countFirestoreOperations";
import type { TestServer } from "../../support/createTestServer";
import { test as serverTest } from "../../support/serverFixtures";
import { createMailboxDriver, type MailboxDriver } from "./mailFixtures";

/** Newsletters use the provider's quota but store nothing, which keeps a large import quick. */
const deliverNewsletters = (mailbox: MailboxDriver, count: number, receivedAt: number) => {
  for (let index = 0; index < count; index += 1) {
    mailbox.deliver({ receivedAt, headers: { Precedence: "bulk" } });
  }
};

const getPastTime = (server: TestServer, dayCount: number) =>
  server.context.getTime() - dayCount * DAY_MS;

describe.for(ACCOUNT_PROVIDERS)("%s", (provider) => {
  /** `mailbox` is not connected yet. */
  const test = serverTest.extend<{ mailbox: MailboxDriver }>({
    mailbox: async ({ server, team }, use) => use(createMailboxDriver(server, team.rep, provider)),
  });

  test("the first connection imports 30 days", async ({ server, mailbox }) => {
    mailbox.deliver({ subject: "recent", receivedAt: getPastTime(server, 29) });
    mailbox.deliver({ subject: "old", receivedAt: getPastTime(server, 31) });

    await mailbox.connect();

    expect(await mailbox.listEmails()).toMatchObject([{ subject: "recent", isImported: true }]);
  });

  test("no history is imported when the workspace declined it", async ({ server, mailbox }) => {
    const workspace = getWorkspaceCollection(server.context).doc(mailbox.member.workspaceId);
    await workspace.update({ importHistory: false });
    mailbox.deliver({ receivedAt: getPastTime(server, 1) });

    await mailbox.connect();

    expect(await mailbox.listEmails()).toEqual([]);
  });

  test("a long import stays within the quota and resumes", async ({ server, mailbox }) => {
    mailbox.deliver({ subject: "newest", receivedAt: getPastTime(server, 1) });
    deliverNewsletters(mailbox, 310, getPastTime(server, 2));
    mailbox.deliver({ subject: "oldest", receivedAt: getPastTime(server, 3) });

    await mailbox.connect();
    expect(await mailbox.readConnection()).toMatchObject({ importedCount: 1 });

    await mailbox.poll();
    expect(await mailbox.readConnection()).toMatchObject({ importedCount: null });
    expect(await mailbox.listSubjects()).toEqual(["newest", "oldest"]);
    expect(server.logs.filter(({ message }) => message === "Connection sync failed")).toEqual([]);
  });

  test("new mail goes ahead of an unfinished import", async ({ server, mailbox }) => {
    deliverNewsletters(mailbox, 460, getPastTime(server, 1));
    mailbox.deliver({ subject: "oldest", receivedAt: getPastTime(server, 2) });
    await mailbox.connect();
    mailbox.deliver({ subject: "new" });

    await mailbox.poll();

    expect(await mailbox.listEmails()).toMatchObject([{ subject: "new", isImported: false }]);
  });

  test("an expired cursor or a burst of mail loses nothing", async ({ server, mailbox }) => {
    await mailbox.connect();
    mailbox.deliver({ subject: "in the gap" });
    deliverNewsletters(mailbox, 101, server.context.getTime());
    mailbox.mail.expireHistory(mailbox.member.email);

    await mailbox.poll();

    expect(await mailbox.listEmails()).toMatchObject([
      { subject: "in the gap", isImported: false },
    ]);
  });

  test("a message that appears after a newer one is captured", async ({ server, mailbox }) => {
    await mailbox.connect();
    server.advanceTime(5 * MINUTE_MS);
    mailbox.deliver({ subject: "newer" });
    await mailbox.poll();
    mailbox.deliver({ subject: "late", receivedAt: server.context.getTime() - 4 * MINUTE_MS });

    await mailbox.poll();

    expect(await mailbox.listSubjects()).toEqual(["late", "newer"]);
  });

  test("a message that arrives an hour late is captured", async ({ server, mailbox }) => {
    await mailbox.connect();
    const receivedAt = server.context.getTime() + MINUTE_MS;
    server.advanceTime(HOUR_MS);
    mailbox.deliver({ subject: "newer" });
    await mailbox.poll();
    mailbox.deliver({ subject: "late", receivedAt, modifiedAt: server.context.getTime() });

    await mailbox.poll();

    expect(await mailbox.listSubjects()).toEqual(["late", "newer"]);
  });

  test("a message that cannot be read for 31 polls is captured later", async ({ mailbox }) => {
    await mailbox.connect();
    const email = mailbox.deliver({ subject: "recovered", defect: "server_error" });
    for (let minute = 0; minute < 31; minute += 1) await mailbox.poll();
    email.defect = null;

    await mailbox.poll(HOUR_MS);

    expect(await mailbox.listSubjects()).toEqual(["recovered"]);
  });

  test("a throttled poll keeps the messages that it has read", async ({ mailbox }) => {
    await mailbox.connect();
    for (let index = 0; index < 12; index += 1) mailbox.deliver();
    mailbox.identity.injectFault(mailbox.member.email, { failure: "throttled", skipCount: 6 });

    await mailbox.poll();
    const { length: storedCount } = await mailbox.listEmails();
    await mailbox.poll(5 * MINUTE_MS);

    expect(storedCount).toBeGreaterThan(0);
    expect(storedCount).toBeLessThan(12);
    expect(await mailbox.listEmails()).toHaveLength(12);
  });

  test("throttling backs off and stays connected", async ({ mailbox }) => {
    await mailbox.connect();
    const getRequestCount = () => mailbox.identity.getRequestCount(mailbox.member.email, "mail");
    const initialRequestCount = getRequestCount();
    mailbox.identity.injectFault(mailbox.member.email, { failure: "throttled", count: 100 });

    for (let minute = 0; minute < 6; minute += 1) await mailbox.poll();

    expect(getRequestCount() - initialRequestCount).toBeLessThan(6);
    expect(await mailbox.readConnection()).toMatchObject({ status: "active" });
  });

  test("a revoked grant asks the member to reconnect", async ({ mailbox }) => {
    await mailbox.connect();
    mailbox.identity.revokeGrants(mailbox.member.email);

    await mailbox.poll();

    expect(await mailbox.readConnection()).toMatchObject({ status: "revoked" });
  });

  test("a reconnection captures the mail of the revoked period", async ({ mailbox }) => {
    await mailbox.connect();
    mailbox.identity.revokeGrants(mailbox.member.email);
    mailbox.deliver({ subject: "missed" });
    await mailbox.poll();

    await mailbox.connect();

    expect(await mailbox.listSubjects()).toEqual(["missed"]);
  });

  test("sync now polls without the schedule", async ({ server, mailbox }) => {
    await mailbox.connect();
    mailbox.deliver({ subject: "now" });
    server.advanceTime(MINUTE_MS);

    await server.call(syncNowOperation, mailbox.member, {});
    await server.runTriggers();

    expect(await mailbox.listSubjects()).toEqual(["now"]);
  });

  test("an unchanged poll costs at most 10 reads and writes", async ({ server, mailbox }) => {
    await mailbox.connect();
    mailbox.deliver();
    await mailbox.poll();
    server.advanceTime(MINUTE_MS);

    const scheduleCount = await countFirestoreOperations(() =>
      requestScheduledSyncs(server.context),
    );
    const changes = await server.takeChanges();
    const pollCount = await countFirestoreOperations(() =>
      Promise.all(changes.map(server.deliverChange)),
    );

    expect(pollCount).toBeGreaterThan(0);
    expect(scheduleCount + pollCount).toBeLessThanOrEqual(10);
  });
});
