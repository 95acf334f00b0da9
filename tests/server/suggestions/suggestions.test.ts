import type { FakeEmail } from "@ringnote/dev/fakes/mail/fakeEmail";
import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import type { Team } from "@ringnote/dev/seed/createTeam";
import type { NewRecord } from "@ringnote/domains/crm/newRecord";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import {
  approveSuggestionOperation,
  dismissSuggestionOperation,
} from "@ringnote/domains/suggestions/operations";
import type { Suggestion } from "@ringnote/domains/suggestions/suggestion";
import { getWorkspaceCollection, readDocuments } from "@ringnote/functions/core/documents";
import { getSuggestionCollection } from "@ringnote/functions/features/suggestions/suggestionDocuments";
import { describe, expect } from "vitest";
import type { TestServer } from "../../support/createTestServer";
import { createMailboxDriver } from "../mail/mailFixtures";
import { test as recordTest } from "../records/recordFixtures";

const ADDRESS = "john.doe@acme.example";
const SENDER = { name: "Doe, John", address: "JOHN.DOE@Acme.example" };

const createSuggestionDriver = async (server: TestServer, team: Team) => {
  const mailbox = createMailboxDriver(server, team.rep, "google");
  await mailbox.connect();
  const list = () => readDocuments(getSuggestionCollection(server.context, team.workspaceId));
  return {
    list,
    /** Delivers two threads and returns the suggestion that follows. */
    receiveThreads: async (email: Partial<FakeEmail> = {}) => {
      mailbox.deliver({ from: SENDER, ...email });
      mailbox.deliver({ from: SENDER, ...email });
      await mailbox.poll();
      return (await list())[0]!;
    },
    approve: async ({ id, fields }: Suggestion, edits: Partial<NewRecord> = {}) => {
      const input = { suggestionId: id, record: { ...fields, ...edits }, allowDuplicate: false };
      const result = await server.call(approveSuggestionOperation, team.rep, input);
      await server.runTriggers();
      return result;
    },
    disableReview: () =>
      getWorkspaceCollection(server.context)
        .doc(team.workspaceId)
        .update({ reviewBeforeCreate: false }),
  };
};

const test = recordTest.extend<{
  suggestions: Awaited<ReturnType<typeof createSuggestionDriver>>;
  listNewLeads: () => { Id: string }[];
}>({
  suggestions: async ({ server, team, crm: _crm }, use) =>
    use(await createSuggestionDriver(server, team)),
  listNewLeads: ({ crm }, use) =>
    use(() => crm.org.listRecords("Lead").filter(({ Email }) => Email === ADDRESS)),
});

describe("proposal", () => {
  test("two threads from Doe, John propose the lead John Doe of Acme", async ({
    suggestions,
    listNewLeads,
  }) => {
    const suggestion = await suggestions.receiveThreads();

    expect(suggestion).toMatchObject({
      state: "proposed",
      fields: { type: "lead", firstName: "John", lastName: "Doe", company: "Acme", email: ADDRESS },
    });
    expect(listNewLeads()).toEqual([]);
  });

  test("a known account's domain proposes a contact", async ({ suggestions, crm }) => {
    const suggestion = await suggestions.receiveThreads({ from: "jo.park@eu.larkfield.example" });

    expect(suggestion.fields).toMatchObject({
      type: "contact",
      accountId: crm.accountIds.larkfield,
    });
  });

  test("an unknown person on a customer's threads is proposed", async ({ suggestions }) => {
    const suggestion = await suggestions.receiveThreads({
      from: CUSTOMERS.priya.email,
      cc: [SENDER],
    });

    expect(suggestion.fields.email).toBe(ADDRESS);
  });

  test("no-reply, role and list mail proposes nothing", async ({ suggestions }) => {
    await suggestions.receiveThreads({ from: "sc-noreply@vendor.example" });
    await suggestions.receiveThreads({ from: "support@vendor.example" });
    await suggestions.receiveThreads({
      headers: { "List-Unsubscribe": "<mailto:u@acme.example>" },
    });

    expect(await suggestions.list()).toEqual([]);
  });

  test("a record that the member may not read is not proposed", async ({ suggestions, crm }) => {
    crm.org.options.sharing = "private";

    await suggestions.receiveThreads({ from: CUSTOMERS.arjun.email });

    expect(await suggestions.list()).toEqual([]);
  });

  test("an accepted meeting proposes its guest until it is ignored", async ({
    suggestions,
    sync,
  }) => {
    const id = await sync.logMeeting({
      participants: [{ email: ADDRESS, name: "John Doe", recordId: null }],
    });
    expect(await suggestions.list()).toMatchObject([{ reason: { kind: "meeting" } }]);

    await sync.edit(id, { syncState: "ignored" });

    expect(await suggestions.list()).toEqual([]);
  });

  test("a lead entered in Salesforce ends the proposal and logs the emails", async ({
    suggestions,
    records,
    sync,
  }) => {
    await suggestions.receiveThreads();
    const WhoId = records.addLead({ Email: ADDRESS });

    await records.refresh();

    expect(await suggestions.list()).toEqual([]);
    expect(sync.listTasks()).toMatchObject([{ WhoId }, { WhoId }]);
  });
});

describe("review", () => {
  test("approval creates the edited lead and logs the earlier emails", async ({
    suggestions,
    listNewLeads,
    sync,
  }) => {
    await suggestions.approve(await suggestions.receiveThreads(), { company: "Acme Tools" });

    const WhoId = listNewLeads()[0]?.Id;
    expect(listNewLeads()).toMatchObject([{ Company: "Acme Tools" }]);
    expect(sync.listTasks()).toMatchObject([{ WhoId }, { WhoId }]);
    expect(await suggestions.list()).toMatchObject([{ state: "created", recordId: WhoId }]);
  });

  test("approving twice creates one lead", async ({ suggestions, listNewLeads }) => {
    const suggestion = await suggestions.receiveThreads();

    await suggestions.approve(suggestion);
    await suggestions.approve(suggestion);

    expect(listNewLeads()).toHaveLength(1);
  });

  test("approval checks Salesforce first", async ({ suggestions, records, listNewLeads }) => {
    const suggestion = await suggestions.receiveThreads();
    records.addLead({ Email: ADDRESS });

    expect(await suggestions.approve(suggestion)).toEqual({ status: "existing" });
    expect(listNewLeads()).toHaveLength(1);
  });

  test("a dismissed address is not proposed again", async ({ suggestions, server, team }) => {
    const { id: suggestionId } = await suggestions.receiveThreads();
    await server.call(dismissSuggestionOperation, team.rep, { suggestionId, isDismissed: true });

    await suggestions.receiveThreads();

    expect(await suggestions.list()).toMatchObject([{ state: "dismissed" }]);
  });

  test("an admin cannot act on a rep's suggestion", async ({ suggestions, server, team }) => {
    const { id: suggestionId } = await suggestions.receiveThreads();

    const request = server.call(dismissSuggestionOperation, team.admin, {
      suggestionId,
      isDismissed: true,
    });

    await expect(request).rejects.toMatchObject({ reason: "suggestion_not_found" });
  });
});

describe("without review", () => {
  test("the lead is created at once and the emails are logged", async ({
    suggestions,
    listNewLeads,
    sync,
  }) => {
    await suggestions.disableReview();

    const suggestion = await suggestions.receiveThreads();

    expect(suggestion).toMatchObject({ state: "created", isAutomatic: true });
    expect(listNewLeads()).toHaveLength(1);
    expect(sync.listTasks()).toHaveLength(2);
  });

  test("an address without a last name waits for the member", async ({ suggestions }) => {
    await suggestions.disableReview();

    const suggestion = await suggestions.receiveThreads({ from: "jdoe@acme.example" });

    expect(suggestion.state).toBe("proposed");
  });

  test("a validation rule leaves the suggestion for review", async ({ suggestions, crm }) => {
    const message = "Enter a phone number";
    crm.org.addValidationRule({ objectType: "Lead", message, isViolated: ({ Phone }) => !Phone });
    await suggestions.disableReview();

    const suggestion = await suggestions.receiveThreads();

    expect(suggestion).toMatchObject({ state: "proposed", refusalMessage: message });
  });

  test("a creation whose response was lost is still listed", async ({
    suggestions,
    records,
    crm,
    server,
  }) => {
    crm.org.injectFault({
      type: "dropConnection",
      afterCommit: true,
      requestPattern: /sobjects\/Lead/,
    });
    await suggestions.disableReview();
    await suggestions.receiveThreads();

    await records.refresh();
    await server.runJobs("retryAutomaticCreations");

    expect(await suggestions.list()).toMatchObject([{ state: "created" }]);
  });

  test("the schedule retries a creation that failed in an outage", async ({
    suggestions,
    listNewLeads,
    crm,
    server,
  }) => {
    crm.org.injectFault({ type: "status", status: 503, requestPattern: /sobjects\/Lead/ });
    await suggestions.disableReview();
    expect((await suggestions.receiveThreads()).state).toBe("approved");

    server.advanceTime(5 * MINUTE_MS);
    await server.runJobs("retryAutomaticCreations");

    expect(listNewLeads()).toHaveLength(1);
  });
});
