import type { Member } from "@ringnote/domains/accounts/member";
import type { MailMessage } from "@ringnote/domains/email/mailMessage";
import { screenMessage, type ScreenedMessage } from "@ringnote/domains/email/screenMessage";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { DAY_MS } from "@ringnote/domains/shared/durations";
import type { ServerContext } from "../../core/context";
import {
  getInteractionCollection,
  getMemberCollection,
  readDocumentsById,
} from "../../core/documents";
import type { SyncRun } from "../connections/syncRun";
import { matchCounterparts } from "../crmRecords/matchCounterparts";
import { buildEmailInteraction, getEmailInteractionId } from "./buildEmailInteraction";
import { getLiveStart, type MailCursor } from "./mailCursor";

/** Older mail, as found after a long revocation, is treated as history and sends no push. */
const MAX_LIVE_AGE_MS = DAY_MS;

/** An ignored or deleted email keeps its document, so it is never selected again. */
const selectUnstored = async (
  context: ServerContext,
  member: Member,
  screenedMessages: ScreenedMessage[],
): Promise<ScreenedMessage[]> => {
  const messagesById = new Map(
    screenedMessages.map((item) => [getEmailInteractionId(member.id, item.message), item]),
  );
  const collection = getInteractionCollection(context, member.workspaceId);
  const stored = await readDocumentsById(collection, [...messagesById.keys()]);
  stored.forEach(({ id }) => messagesById.delete(id));
  return [...messagesById.values()];
};

/** Reads the member in the transaction, so that a concurrent data deletion leaves nothing. */
const createInteractions = (
  context: ServerContext,
  { id, workspaceId }: Member,
  interactions: Interaction[],
): Promise<number> =>
  context.firestore.runTransaction(async (transaction) => {
    const member = (await transaction.get(getMemberCollection(context).doc(id))).data();
    if (member?.workspaceId !== workspaceId) return 0;
    const collection = getInteractionCollection(context, workspaceId);
    const permitted = interactions.filter(({ startedAt }) => startedAt >= member.captureAfter);
    permitted.forEach((interaction) =>
      transaction.create(collection.doc(interaction.id), interaction),
    );
    return permitted.length;
  });

/** Screens, matches and stores `messages`. Returns the number of new interactions. */
export const storeMessages = async (
  context: ServerContext,
  run: SyncRun<MailCursor>,
  cursor: MailCursor,
  messages: MailMessage[],
): Promise<number> => {
  const { member, captureRule, exclusions } = await run.readCaptureSettings();
  const rules = {
    ownAddresses: [member.email, run.connection.accountEmail],
    internalDomains: captureRule.internalDomains,
    exclusions,
    earliestAt: Math.max(cursor.earliestAt, member.captureAfter),
  };
  const screenedMessages = messages.flatMap((message) => screenMessage(message, rules) ?? []);
  const newMessages = await selectUnstored(context, member, screenedMessages);
  if (newMessages.length === 0) return 0;

  const matches = await matchCounterparts(
    context,
    member,
    newMessages.map(({ participants }) => ({ emails: participants.map(({ email }) => email) })),
  );
  const now = context.getTime();
  const liveStart = Math.max(getLiveStart(cursor), now - MAX_LIVE_AGE_MS);
  const interactions = newMessages.flatMap((item, index) => {
    const match = matches[index];
    const isImported = item.message.receivedAt < liveStart;
    return match ? [buildEmailInteraction(member, item, match, { now, isImported })] : [];
  });
  return createInteractions(context, member, interactions);
};
