import type { CounterpartMatch } from "@ringnote/domains/crm/counterpartMatch";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { assignRecordIds } from "@ringnote/domains/interactions/participants";
import type { ServerContext } from "../../core/context";
import { matchTeamCounterparts } from "../crmRecords/matchCounterparts";
import { findMember, type Participation } from "./crmSyncRun";

export type Candidate = {
  /** The document with `matchFields` applied. */
  interaction: Interaction;
  /** The match fields that this run changed. */
  matchFields: Partial<Interaction>;
  /** False when the interaction needs a match that could not run. */
  isResolved: boolean;
};

const getMatchFields = (
  { participants, email }: Interaction,
  { fields, recordIdByEmail }: CounterpartMatch,
): Partial<Interaction> => ({
  ...fields,
  participants: assignRecordIds(participants, recordIdByEmail),
  ...(email && fields.matchState === "unmatched" && { email: { ...email, text: null } }),
});

const toCandidate = (stored: Interaction, match: CounterpartMatch | undefined): Candidate => {
  const isResolved = match !== undefined && match.fields.matchState !== "unresolved";
  // While a lookup cannot run, an earlier match is kept and an earlier miss becomes `unresolved`.
  const matchState = stored.matchState === "matched" ? "matched" : "unresolved";
  const matchFields: Partial<Interaction> = isResolved
    ? getMatchFields(stored, match)
    : { matchState };
  return { interaction: { ...stored, ...matchFields }, matchFields, isResolved };
};

export const keepMatch = (interaction: Interaction): Candidate => ({
  interaction,
  matchFields: {},
  isResolved: true,
});

/** Matches `interactions` against the record index, each within its member's access, in order. */
export const matchInteractions = async (
  context: ServerContext,
  workspaceId: string,
  participation: Participation,
  interactions: Interaction[],
): Promise<Candidate[]> => {
  const requests = interactions.flatMap((interaction) => {
    const member = findMember(participation, interaction);
    const { id, counterpartE164: phoneE164, chosenRecordId, chosenOpportunityId } = interaction;
    const emails = interaction.participants.map(({ email }) => email);
    return member ? [{ id, member, phoneE164, emails, chosenRecordId, chosenOpportunityId }] : [];
  });
  const matches = await matchTeamCounterparts(context, workspaceId, requests);
  const matchesById = new Map(requests.map(({ id }, index) => [id, matches[index]]));
  return interactions.map((stored) => toCandidate(stored, matchesById.get(stored.id)));
};
