import { getConnectionId, type Connection } from "@ringnote/domains/connections/connection";
import { getReleaseTime } from "@ringnote/domains/crmSync/syncRules";
import { extractReplyText } from "@ringnote/domains/email/replyText";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import type { ServerContext } from "../../core/context";
import {
  getConnectionCollection,
  getInteractionCollection,
  readDocument,
  readDocuments,
} from "../../core/documents";
import type { DocumentTrigger } from "../../core/feature";
import { CredentialRevokedError } from "../../providers/errors";
import { getAccountCredentialKey } from "../connections/connectionDocuments";
import { createCredentialCaller } from "../credentials/callWithCredential";
import { openMailbox } from "./openMailbox";

const isMissingText = (interaction: Interaction): boolean =>
  interaction.email?.text === null &&
  interaction.teamVisible &&
  interaction.syncState !== "ignored";

/** Returns null without mailbox access, and an empty text for a message that no longer exists. */
const fetchText = async (
  context: ServerContext,
  workspaceId: string,
  memberId: string,
  providerMessageId: string,
): Promise<string | null> => {
  const connection = await readDocument(
    getConnectionCollection(context, workspaceId).doc(getConnectionId(memberId, "mail")),
  );
  if (connection?.status !== "active") return null;

  const caller = createCredentialCaller(context, getAccountCredentialKey(workspaceId, memberId));
  try {
    const mailbox = openMailbox(context, connection.provider, caller);
    return extractReplyText((await mailbox.readMessage(providerMessageId))?.body ?? {});
  } catch (error) {
    if (error instanceof CredentialRevokedError) return null;
    throw error;
  }
};

const storeMissingText = async (
  context: ServerContext,
  workspaceId: string,
  interaction: Interaction,
): Promise<void> => {
  const { id, memberId, email } = interaction;
  if (!email || !isMissingText(interaction)) return;
  const text = await fetchText(context, workspaceId, memberId, email.providerMessageId);
  if (text === null) return;

  const reference = getInteractionCollection(context, workspaceId).doc(id);
  await context.firestore.runTransaction(async (transaction) => {
    const current = (await transaction.get(reference)).data();
    if (!current?.email || !isMissingText(current)) return;
    transaction.update(reference, {
      email: { ...current.email, text },
      revision: current.revision + 1,
      syncState: "pending",
      nextAttemptAt: getReleaseTime(current, context.getTime()),
      updatedAt: context.getTime(),
    });
  });
};

/** Adds the text to an email that was stored without one and has since matched a CRM record. */
export const fetchMatchedTextTrigger: DocumentTrigger<Interaction> = {
  functionName: "processInteraction",
  collection: "interactions",
  handle: async (context, { workspaceId, after }) => {
    if (after) await storeMissingText(context, workspaceId, after);
  },
};

/** Adds the texts that could not be fetched while the mailbox was revoked or disconnected. */
export const fetchDelayedTextsTrigger: DocumentTrigger<Connection> = {
  functionName: "syncConnection",
  collection: "connections",
  handle: async (context, { workspaceId, before, after }) => {
    const isActivated = after?.status === "active" && before?.status !== "active";
    if (!isActivated || after.service !== "mail") return;
    const interactions = await readDocuments(
      getInteractionCollection(context, workspaceId)
        .where("memberId", "==", after.memberId)
        .where("teamVisible", "==", true)
        .where("email.text", "==", null),
    );
    for (const interaction of interactions)
      await storeMissingText(context, workspaceId, interaction);
  },
};
