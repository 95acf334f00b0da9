import type { Member } from "@ringnote/domains/accounts/member";
import type { CounterpartMatch } from "@ringnote/domains/crm/counterpartMatch";
import type { MailMessage } from "@ringnote/domains/email/mailMessage";
import { extractReplyText } from "@ringnote/domains/email/replyText";
import type { ScreenedMessage } from "@ringnote/domains/email/screenMessage";
import {
  createInteraction,
  DUE_IMMEDIATELY,
  type Interaction,
  MAX_SUBJECT_LENGTH,
} from "@ringnote/domains/interactions/interaction";
import { deriveId } from "@ringnote/domains/interactions/interactionId";
import { assignRecordIds, getParticipantFields } from "@ringnote/domains/interactions/participants";
import { truncateText } from "@ringnote/domains/shared/truncateText";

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
      ...getParticipantFields(
        assignRecordIds(participants, recordIdByEmail),
        fields.matchedRecordId,
      ),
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
