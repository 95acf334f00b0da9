import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import { deleteMyDataOperation } from "@ringnote/domains/accounts/operations";
import { ACCOUNT_PROVIDERS } from "@ringnote/domains/connections/connection";
import { disconnectAccountOperation } from "@ringnote/domains/connections/operations";
import { getMemberCollectionPath } from "@ringnote/domains/shared/paths";
import {
  getAlertCollection,
  getCaptureRuleReference,
  readDocuments,
} from "@ringnote/functions/core/documents";
import { describe, expect } from "vitest";
import { READY_TO_SIGN } from "../signals/signalFixtures";
import { createMailboxDriver, createMailTest, type MailboxDriver } from "./mailFixtures";

const UNKNOWN_PERSON = "robin@elsewhere.example";

/** Matches the mailbox's only email to `chosenRecordId`, as the member's phone does. */
const chooseRecord = async (mailbox: MailboxDriver, chosenRecordId: string) => {
  const { docs } = await mailbox.interactions.get();
  await docs[0]!.ref.update({ chosenRecordId, revision: 2, nextAttemptAt: 0 });
  await mailbox.poll();
};

describe.for(ACCOUNT_PROVIDERS)("%s", (provider) => {
  const test = createMailTest(provider);

  test("a contact's email becomes a Task on the contact", async ({ mailbox, crm }) => {
    mailbox.deliver({ subject: "Größe 📦", text: "Can you deliver in März?" });

    await mailbox.poll();

    expect(crm.org.listRecords("Task")).toMatchObject([
      {
        TaskSubtype: "Email",
        WhoId: crm.recordIds.priya,
        Subject: expect.stringContaining("Größe 📦"),
        Description: expect.stringContaining("Can you deliver in März?"),
      },
    ]);
  });

  test("a sent email is outbound, to its matched recipient", async ({ mailbox }) => {
    mailbox.deliver({
      from: mailbox.member.email,
      to: [UNKNOWN_PERSON],
      cc: [CUSTOMERS.priya.email],
    });

    await mailbox.poll();

    expect(await mailbox.listEmails()).toMatchObject([
      { direction: "outbound", counterpartEmail: CUSTOMERS.priya.email },
    ]);
  });

  test("several recipients share one Task", async ({ server, team, crm, mailbox }) => {
    const colleague = createMailboxDriver(server, team.manager, "google");
    await colleague.connect();
    const email = { messageId: "<1@larkfield.example>", to: [team.rep.email, team.manager.email] };
    mailbox.deliver(email);
    colleague.deliver(email);

    await mailbox.poll();

    const emails = await readDocuments(mailbox.interactions);
    expect(emails.map(({ syncState }) => syncState)).toEqual(["synced", "synced"]);
    expect(crm.org.listRecords("Task")).toHaveLength(1);
  });

  test("the sender keeps their display name, with a lower-case address", async ({ mailbox }) => {
    mailbox.deliver({ from: { name: "Doe, John", address: "JOHN.DOE@Acme.example" } });

    await mailbox.poll();

    expect(await mailbox.listEmails()).toMatchObject([
      { counterpartName: "Doe, John", counterpartEmail: "john.doe@acme.example" },
    ]);
  });

  test("quoted history is neither stored nor alerted on", async ({ server, team, mailbox }) => {
    const quote = `On Mon, Jan 4, 2027 at 9:00 AM Sam <${team.rep.email}> wrote:\n> ${READY_TO_SIGN}`;
    mailbox.deliver({ text: `Thanks!\n\n${quote}` });

    await mailbox.poll();

    expect(await mailbox.listEmails()).toMatchObject([{ email: { text: "Thanks!" } }]);
    const alerts = await readDocuments(getAlertCollection(server.context, team.workspaceId));
    expect(alerts.filter(({ interactionId }) => interactionId !== null)).toEqual([]);
  });

  test("an unmatched email has no text and is hidden from the team", async ({ mailbox }) => {
    mailbox.deliver({ from: UNKNOWN_PERSON, text: "Dinner on Saturday?" });

    await mailbox.poll();

    expect(await mailbox.listEmails()).toMatchObject([
      { matchState: "unmatched", teamVisible: false, email: { text: null } },
    ]);
  });

  test("a later match fetches the text for the Task", async ({ server, crm, mailbox }) => {
    mailbox.deliver({ from: UNKNOWN_PERSON, text: "Writing from my other address." });
    await mailbox.poll();
    const { docs } = await mailbox.interactions.get();

    await docs[0]?.ref.update({
      chosenRecordId: crm.recordIds.priya,
      revision: 2,
      nextAttemptAt: 0,
    });
    await server.runTriggers();

    expect(crm.org.listRecords("Task")).toMatchObject([
      { Description: expect.stringContaining("Writing from my other address.") },
    ]);
  });

  test.for(["revoked", "disconnected"])(
    "a reconnection fetches the text of a match made while %s",
    async (state, { server, crm, mailbox }) => {
      mailbox.deliver({ from: UNKNOWN_PERSON, text: "Writing from my other address." });
      await mailbox.poll();
      if (state === "revoked") mailbox.identity.revokeGrants(mailbox.member.email);
      else await server.call(disconnectAccountOperation, mailbox.member, { services: ["mail"] });
      await chooseRecord(mailbox, crm.recordIds.priya);

      await mailbox.connect();

      expect(crm.org.listRecords("Task")).toMatchObject([
        { Description: "Writing from my other address." },
      ]);
    },
  );

  test("an email from the member's previous provider is logged without its text", async ({
    server,
    crm,
    mailbox,
  }) => {
    mailbox.deliver({ from: UNKNOWN_PERSON, text: "Writing from my other address." });
    await mailbox.poll();
    const otherProvider = provider === "google" ? "microsoft" : "google";
    await createMailboxDriver(server, mailbox.member, otherProvider).connect();

    await chooseRecord(mailbox, crm.recordIds.priya);

    expect(await mailbox.listEmails()).toMatchObject([
      { syncState: "synced", email: { text: "" } },
    ]);
  });

  test("drafts, spam, bulk, automatic and internal mail are skipped", async ({ team, mailbox }) => {
    mailbox.deliver({ subject: "draft", folder: "drafts" });
    mailbox.deliver({ subject: "spam", folder: "spam" });
    mailbox.deliver({ subject: "trash", folder: "trash" });
    mailbox.deliver({ subject: "bulk", headers: { "List-Unsubscribe": "<mailto:u@a.example>" } });
    mailbox.deliver({ subject: "away", headers: { "Auto-Submitted": "auto-replied" } });
    mailbox.deliver({ subject: "invitation", isInvitation: true });
    mailbox.deliver({ subject: "notification", from: "sc-noreply@vendor.example" });
    mailbox.deliver({ subject: "internal", from: team.manager.email });
    mailbox.deliver({ subject: "archived", folder: "archive" });

    await mailbox.poll();

    expect(await mailbox.listSubjects()).toEqual(["archived"]);
  });

  test("a malformed, failing or deleted message blocks no other", async ({ mailbox }) => {
    mailbox.deliver({ defect: "malformed" });
    mailbox.deliver({ defect: "server_error" });
    mailbox.mail.deletePermanently(mailbox.member.email, mailbox.deliver());
    mailbox.deliver({ subject: "intact" });

    await mailbox.poll();

    expect(await mailbox.listSubjects()).toEqual(["intact"]);
  });

  test("mail that leaves spam is captured", async ({ mailbox }) => {
    const email = mailbox.deliver({ subject: "not spam", folder: "spam" });
    await mailbox.poll();

    mailbox.mail.move(mailbox.member.email, email, "inbox");
    await mailbox.poll();

    expect(await mailbox.listSubjects()).toEqual(["not spam"]);
  });

  test("a message whose request failed is read by the next poll", async ({ mailbox }) => {
    const email = mailbox.deliver({ subject: "retried", defect: "server_error" });
    await mailbox.poll();
    email.defect = null;

    await mailbox.poll();

    expect(await mailbox.listSubjects()).toEqual(["retried"]);
  });

  test("an oversized message is logged without its attachment", async ({ mailbox }) => {
    mailbox.deliver({ text: "It's attached.", attachmentSizeBytes: 30_000_000 });

    await mailbox.poll();

    expect(await mailbox.listEmails()).toMatchObject([{ email: { text: "It's attached." } }]);
  });

  test("a reconnection does not restore a deleted email", async ({ server, mailbox }) => {
    mailbox.deliver();
    await mailbox.poll();
    const { docs } = await mailbox.interactions.get();
    await docs[0]?.ref.update({ syncState: "ignored", isDeleted: true });

    await server.call(disconnectAccountOperation, mailbox.member, { services: ["mail"] });
    await mailbox.connect();
    await mailbox.poll();

    expect(await mailbox.listEmails()).toMatchObject([{ syncState: "ignored", isDeleted: true }]);
  });
});

describe("capture settings", () => {
  const test = createMailTest("google");

  test("an excluded domain is not captured", async ({ server, mailbox }) => {
    await server.context.firestore
      .collection(getMemberCollectionPath(mailbox.member.id, "exclusions"))
      .add({ type: "domain", value: "larkfield.example", label: null });
    mailbox.deliver();

    await mailbox.poll();

    expect(await mailbox.listEmails()).toEqual([]);
  });

  test("nothing is captured while `logEmails` is off", async ({ server, team, mailbox }) => {
    await getCaptureRuleReference(server.context, team.workspaceId).update({ logEmails: false });
    mailbox.deliver();

    await mailbox.poll();

    expect(await mailbox.listEmails()).toEqual([]);
  });

  test("mail from before a data deletion is not imported again", async ({ server, mailbox }) => {
    mailbox.deliver({ subject: "before" });
    await mailbox.poll();
    await server.call(deleteMyDataOperation, mailbox.member, {});
    mailbox.deliver({ subject: "after" });
    mailbox.mail.expireHistory(mailbox.member.email);

    await mailbox.poll();

    expect(await mailbox.listSubjects()).toEqual(["after"]);
  });

  test("the text of a message that is parsed only in part is kept", async ({ mailbox }) => {
    mailbox.deliver({ text: "Signed copy attached.", attachmentSizeBytes: 2_000_000 });

    await mailbox.poll();

    expect(await mailbox.listEmails()).toMatchObject([
      { email: { text: "Signed copy attached." } },
    ]);
  });
});
