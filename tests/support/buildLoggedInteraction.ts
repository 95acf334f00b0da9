import { randomUUID } from "node:crypto";
import type { Member } from "@ringnote/domains/accounts/member";
import { createInteraction, type Interaction } from "@ringnote/domains/interactions/interaction";

/** Returns a matched outbound call that is already in the CRM, changed by `fields`. */
export const buildLoggedInteraction = (
  member: Member,
  fields: Partial<Interaction> & { startedAt: number },
) =>
  createInteraction(
    {
      id: randomUUID(),
      memberId: member.id,
      kind: "call",
      source: "device",
      direction: "outbound",
      matchState: "matched",
      matchedRecordName: "Priya Raman",
      matchedCompany: "Larkfield Logistics",
      recordIds: ["priya"],
      accountId: "larkfield",
      teamVisible: true,
      syncState: "synced",
      nextAttemptAt: null,
      ...fields,
    },
    fields.startedAt,
  );
