import type { Member } from "@ringnote/domains/accounts/member";
import type { CounterpartMatch } from "@ringnote/domains/crm/counterpartMatch";
import type { MailMessage } from "@ringnote/domains/email/mailMessage";
import { extractReplyText } from "@ringnote/domains/email/replyText";
import type { ScreenedMessage } from "@ringnote/domains/email/screenMessage";
import {
  createInteraction,
  DUE_IMMEDIATELY,
  type Interaction,
} from "@ringnote/domains/interactions/interaction";
import { deriveId } from "@ringnote/domains/interactions/interactionId";
import { truncateText } from "@ringnote/domains/shared/truncateText";

const MAX_SUBJECT_LENGTH = 255;
const MAX_NAME_LENGTH = 120;

const getMessageKey = (message: MailMessage): string =>
  message.internetMessageId?.replace(/[<>\s]/g, "") || message.providerMessageId;

export const getEmailInteractionId = (memberId: string, message: MailMessage): string =>
  deriveId(memberId, "email", getMessageKey(message));

/** The text is kept only when the message has a CRM match. */
export const buildEmailInteraction = (
  member: Member,
  { message, direction, participants }: ScreenedMessage,
  { fields, recordIdByEmail }: CounterpartMatch,
  { now, isImported }: { now: number; isImported: boolean },
): Interaction => {
  const isMatched = fields.matchState === "matched";
  const people = participants.map(({ email, name }) => ({
    email,
    name: name && truncateText(name, MAX_NAME_LENGTH),
    recordId: recordIdByEmail[email] ?? null,
  }));
  const counterpart =
    people.find(({ recordId }) => recordId === fields.matchedRecordId) ?? people[0];
  const dueAt = isImported ? now : DUE_IMMEDIATELY;

  return createInteraction(
    {
      ...fields,
      id: getEmailInteractionId(member.id, message),
      sharedKey: deriveId(member.workspaceId, "email", getMessageKey(message)),
      memberId: member.id,
      kind: "email",
      source: "mailbox",
      direction,
      startedAt: message.receivedAt,
      subject: truncateText(message.subject.trim(), MAX_SUBJECT_LENGTH) || null,
      counterpartEmail: counterpart?.email ?? null,
      counterpartName: counterpart?.name ?? null,
      participants: counterpart
        ? [counterpart, ...people.filter((person) => person !== counterpart)]
        : [],
      email: {
        providerMessageId: message.providerMessageId,
        threadId: message.threadId,
        text: isMatched ? extractReplyText(message.body) : null,
      },
      isImported,
      teamVisible: isMatched,
      nextAttemptAt: fields.matchState === "unmatched" ? null : dueAt,
    },
    now,
  );
};
