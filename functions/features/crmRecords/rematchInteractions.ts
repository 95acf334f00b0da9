import { isDeepStrictEqual } from "node:util";
import type { CounterpartMatch } from "@ringnote/domains/crm/counterpartMatch";
import type { CrmRecord } from "@ringnote/domains/crm/crmRecord";
import { isLoggable } from "@ringnote/domains/crmSync/syncRules";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { assignRecordIds } from "@ringnote/domains/interactions/participants";
import { readByValues } from "../../core/batches";
import type { ServerContext } from "../../core/context";
import { getInteractionCollection, readMembers } from "../../core/documents";
import { findRequestedRecords, matchFoundRecords } from "./matchFromIndex";

const storeMatch = (
  context: ServerContext,
  workspaceId: string,
  interaction: Interaction,
  { fields, recordIdByEmail }: CounterpartMatch,
): Promise<void> =>
  context.firestore.runTransaction(async (transaction) => {
    const reference = getInteractionCollection(context, workspaceId).doc(interaction.id);
    const current = (await transaction.get(reference)).data();
    // Whoever wrote a newer revision has matched it, or has made it due for the CRM sync.
    if (current?.revision !== interaction.revision) return;
    transaction.update(reference, {
      ...fields,
      participants: assignRecordIds(current.participants, recordIdByEmail),
      teamVisible: true,
      revision: current.revision + 1,
      syncState: "pending",
      nextAttemptAt: context.getTime(),
      updatedAt: context.getTime(),
    });
  });

/** Matches the stored emails and meetings that wait for an address of one of `records`. */
export const rematchInteractions = async (
  context: ServerContext,
  workspaceId: string,
  records: Pick<CrmRecord, "emails">[],
): Promise<void> => {
  const waiting = await readByValues(
    getInteractionCollection(context, workspaceId),
    "unmatchedEmails",
    "array-contains-any",
    records.flatMap(({ emails }) => emails),
  );
  if (waiting.length === 0) return;

  const members = await readMembers(context, workspaceId);
  const requests = waiting.filter(isLoggable).flatMap((interaction) => {
    const { memberId, participants, chosenRecordId, chosenOpportunityId } = interaction;
    const member = members.find(({ id }) => id === memberId);
    const emails = participants.map(({ email }) => email);
    return member ? [{ interaction, member, emails, chosenRecordId, chosenOpportunityId }] : [];
  });
  const recordsByKey = await findRequestedRecords(context, workspaceId, requests);
  const matches = await matchFoundRecords(context, workspaceId, requests, recordsByKey);

  for (const [index, { interaction }] of requests.entries()) {
    const match = matches[index];
    const hasNewMatch =
      match?.fields.matchState === "matched" &&
      !isDeepStrictEqual(match.fields.unmatchedEmails, interaction.unmatchedEmails);
    if (hasNewMatch) await storeMatch(context, workspaceId, interaction, match);
  }
};
