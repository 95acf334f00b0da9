import { without } from "es-toolkit/array";
import type { MailAddress } from "../email/mailMessage";
import { truncateText } from "../shared/truncateText";
import type { Participant } from "./details";
import type { Interaction } from "./interaction";

/** Salesforce relates at most 50 contacts to one activity. */
export const MAX_PARTICIPANT_COUNT = 50;
const MAX_NAME_LENGTH = 120;

type ParticipantFields = Pick<Interaction, "participants" | "counterpartEmail" | "counterpartName">;

export const assignRecordIds = (
  addresses: MailAddress[],
  recordIdByEmail: Record<string, string>,
): Participant[] =>
  addresses.map(({ email, name }) => ({
    email,
    name: name && truncateText(name, MAX_NAME_LENGTH),
    recordId: recordIdByEmail[email] ?? null,
  }));

/** The counterpart is the participant who has `matchedRecordId`, or else the first one. */
export const getParticipantFields = (
  participants: Participant[],
  matchedRecordId: string | null | undefined,
): ParticipantFields => {
  const counterpart =
    participants.find(({ recordId }) => recordId !== null && recordId === matchedRecordId) ??
    participants[0];
  return {
    counterpartEmail: counterpart?.email ?? null,
    counterpartName: counterpart?.name ?? null,
    participants: counterpart ? [counterpart, ...without(participants, counterpart)] : [],
  };
};
