import { randomUUID } from "node:crypto";
import type { Crm } from "@ringnote/dev/seed/connectSalesforce";
import { CUSTOMERS, type CustomerKey } from "@ringnote/dev/seed/customerData";
import type { Member } from "@ringnote/domains/accounts/member";
import type { MeetingDetails } from "@ringnote/domains/interactions/details";
import {
  createInteraction,
  DUE_IMMEDIATELY,
  type Interaction,
} from "@ringnote/domains/interactions/interaction";
import { getInteractionCollection } from "@ringnote/functions/core/documents";
import { FieldValue } from "firebase-admin/firestore";
import type { TestServer } from "./createTestServer";
import { test as serverTest } from "./serverFixtures";

type Fields = Partial<Interaction>;

export const MEETING_DETAILS: MeetingDetails = {
  status: "confirmed",
  allDay: null,
  location: null,
  joinUrl: null,
  isOrganizer: false,
  isAccepted: true,
  origin: { calendarId: "primary", eventId: "event-1" },
};

export const EMAIL_DETAILS = {
  threadId: "thread-1",
  providerMessageId: "message-1",
  text: "Please send the quote.",
};

export const toParticipants = (...keys: CustomerKey[]) =>
  keys.map((key) => ({ email: CUSTOMERS[key].email, name: CUSTOMERS[key].name, recordId: null }));

/** Writes interactions as the phone and the providers do, and reads what the CRM then holds. */
const createSyncDriver = (server: TestServer, rep: Member, { org }: Crm) => {
  const collection = getInteractionCollection(server.context, rep.workspaceId);
  const sharedKey = randomUUID();

  /** Stores a call with Priya, changed by `fields`, and runs no trigger. */
  const store = async (fields: Fields = {}) => {
    const now = server.context.getTime();
    const call = {
      id: randomUUID(),
      memberId: rep.id,
      kind: "call",
      source: "device",
      direction: "outbound",
      counterpartE164: CUSTOMERS.priya.phoneE164,
      startedAt: now,
      durationSec: 30,
    } as const;
    const interaction = createInteraction({ ...call, ...fields }, now);
    await collection.doc(interaction.id).set(interaction);
    return interaction.id;
  };

  const storeEdit = (id: string, fields: Fields) =>
    collection.doc(id).update({
      syncState: "pending",
      nextAttemptAt: DUE_IMMEDIATELY,
      updatedAt: server.context.getTime(),
      ...fields,
      revision: FieldValue.increment(1),
    });

  const log = async (fields: Fields = {}) => {
    const id = await store(fields);
    await server.runTriggers();
    return id;
  };

  const shared = { sharedKey, counterpartE164: null, participants: toParticipants("priya") };

  return {
    store,
    storeEdit,
    log,
    /** Every email of one test is the same message. */
    logEmail: (fields: Fields = {}) =>
      log({
        ...shared,
        kind: "email",
        source: "mailbox",
        direction: "inbound",
        subject: "Pricing",
        email: EMAIL_DETAILS,
        ...fields,
      }),
    /** Every meeting of one test is the same occurrence. */
    logMeeting: (fields: Fields = {}) =>
      log({
        ...shared,
        kind: "meeting",
        source: "calendar",
        subject: "Pricing review",
        durationSec: 1800,
        meeting: MEETING_DETAILS,
        ...fields,
      }),
    edit: async (id: string, fields: Fields) => {
      await storeEdit(id, fields);
      await server.runTriggers();
    },
    runScheduleAfter: (delayMs: number) => {
      server.advanceTime(delayMs);
      return server.runJobs("syncDueInteractions");
    },
    read: async (id: string) => (await collection.doc(id).get()).data(),
    listTasks: () => org.listRecords("Task"),
    listEvents: () => org.listRecords("Event"),
  };
};

export const test = serverTest.extend<{ sync: ReturnType<typeof createSyncDriver> }>({
  sync: ({ server, team, crm }, use) => use(createSyncDriver(server, team.rep, crm)),
});
