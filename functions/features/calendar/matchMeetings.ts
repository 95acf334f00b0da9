import type { Member } from "@ringnote/domains/accounts/member";
import type { CounterpartMatch } from "@ringnote/domains/crm/counterpartMatch";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import type { Guest } from "@ringnote/domains/meetings/classifyMeeting";
import type { ServerContext } from "../../core/context";
import { getInteractionCollection, readDocumentsById } from "../../core/documents";
import { matchCounterparts } from "../crmRecords/matchCounterparts";

const joinEmails = (people: { email: string }[]): string =>
  people
    .map(({ email }) => email)
    .sort()
    .join();

/** A match is kept while `guests` are unchanged, so a closed opportunity keeps its past meetings. */
const needsMatch = (stored: Interaction | undefined, guests: Guest[]): boolean =>
  stored?.meeting?.status !== "confirmed" || joinEmails(stored.participants) !== joinEmails(guests);

/** Returns, by interaction id, the matches of the meetings that are new or have other guests. */
export const matchMeetings = async (
  context: ServerContext,
  member: Member,
  meetings: { id: string; guests: Guest[] }[],
): Promise<Map<string, CounterpartMatch | undefined>> => {
  const interactions = await readDocumentsById(
    getInteractionCollection(context, member.workspaceId),
    meetings.map(({ id }) => id),
  );
  const storedById = new Map(interactions.map((interaction) => [interaction.id, interaction]));
  const requests = meetings
    .filter(({ id, guests }) => needsMatch(storedById.get(id), guests))
    .map(({ id, guests }) => ({
      id,
      emails: guests.map(({ email }) => email),
      chosenRecordId: storedById.get(id)?.chosenRecordId,
      chosenOpportunityId: storedById.get(id)?.chosenOpportunityId,
    }));
  const matches = await matchCounterparts(context, member, requests);
  return new Map(requests.map(({ id }, index) => [id, matches[index]]));
};
