import type { Crm } from "@ringnote/dev/seed/connectSalesforce";
import type { Team } from "@ringnote/dev/seed/createTeam";
import { CUSTOMERS, type CustomerKey } from "@ringnote/dev/seed/customerData";
import { createInteraction, type Interaction } from "@ringnote/domains/interactions/interaction";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import { getInteractionCollection } from "@ringnote/functions/core/documents";
import type { BrowserServer } from "../support/browserFixtures";

/** Stores one interaction of each kind for the rep, in a state that is not due for the CRM sync. */
export const seedActivity = async ({ context }: BrowserServer, team: Team, crm: Crm) => {
  const now = context.getTime();

  const toParticipant = (key: CustomerKey) => ({
    email: CUSTOMERS[key].email,
    name: CUSTOMERS[key].name,
    recordId: crm.recordIds[key],
  });

  const buildInteraction = (key: CustomerKey, ageMs: number, fields: Partial<Interaction>) =>
    createInteraction(
      {
        id: crypto.randomUUID(),
        memberId: team.rep.id,
        kind: "call",
        source: "device",
        direction: "outbound",
        startedAt: now - ageMs,
        matchState: "matched",
        matchedRecordId: crm.recordIds[key],
        matchedRecordType: CUSTOMERS[key].account ? "contact" : "lead",
        matchedRecordName: CUSTOMERS[key].name,
        matchedCompany: CUSTOMERS[key].company,
        recordIds: [crm.recordIds[key]],
        teamVisible: true,
        syncState: "synced",
        crmActivityId: "00T000000000001AAA",
        syncedAt: now - ageMs + MINUTE_MS,
        nextAttemptAt: null,
        ...fields,
      },
      now - ageMs,
    );

  const interactions = {
    email: buildInteraction("tomas", 72 * MINUTE_MS, {
      kind: "email",
      source: "mailbox",
      direction: "inbound",
      counterpartEmail: CUSTOMERS.tomas.email,
      subject: "Re: Order form for 40 seats",
      participants: [toParticipant("tomas")],
      opportunityId: crm.opportunityIds.norvale,
      opportunityName: "Norvale platform",
      email: {
        providerMessageId: "message-1",
        threadId: "thread-1",
        text: "Hi Sam,\n\nThe order form looks right. Could you change the billing contact to Leila before Thursday?\n\nTomas",
      },
    }),
    meeting: buildInteraction("amara", 4 * HOUR_MS, {
      kind: "meeting",
      source: "calendar",
      durationSec: 45 * 60,
      counterpartEmail: CUSTOMERS.amara.email,
      subject: "Security review",
      summary: "Walked through single sign-on and retention. Viktor wants the audit report.",
      participants: (["amara", "viktor", "hana"] as const).map(toParticipant),
      meeting: {
        status: "confirmed",
        allDay: null,
        location: "Ostrava Labs, 4th floor",
        joinUrl: null,
        isOrganizer: true,
        isAccepted: true,
        origin: { calendarId: "primary", eventId: "event-1" },
      },
    }),
    failedCall: buildInteraction("jonas", DAY_MS, {
      direction: "missed",
      counterpartE164: CUSTOMERS.jonas.phoneE164,
      syncState: "failed",
      crmActivityId: null,
      syncedAt: null,
      attempts: 3,
      lastError: "crm_unavailable",
      nextAttemptAt: now + 30 * MINUTE_MS,
    }),
    text: buildInteraction("mei", DAY_MS + HOUR_MS, {
      kind: "text",
      direction: "inbound",
      counterpartE164: CUSTOMERS.mei.phoneE164,
      summary: "Thursday at 3 works for us.",
    }),
    call: buildInteraction("priya", 3 * DAY_MS, {
      counterpartE164: CUSTOMERS.priya.phoneE164,
      durationSec: 18 * 60,
      outcome: "connected",
      summary: "Two more depots open in spring. She will ask Owen about the DPA.",
    }),
  };

  const collection = getInteractionCollection(context, team.workspaceId);
  await Promise.all(Object.values(interactions).map((item) => collection.doc(item.id).set(item)));
  return interactions;
};
