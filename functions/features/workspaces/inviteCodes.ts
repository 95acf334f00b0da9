import { randomInt } from "node:crypto";
import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH } from "@ringnote/domains/accounts/inviteCode";
import type { Query, Transaction } from "firebase-admin/firestore";
import type { ServerContext } from "../../core/context";
import { defineRootCollection, readDocuments } from "../../core/documents";

/** `inviteCodes/{code}`: one document for each workspace. No client can read it. */
type InviteCode = { code: string; workspaceId: string };

export const getInviteCodeCollection = defineRootCollection<InviteCode>("inviteCodes");

export const getInviteCodeQuery = (
  context: ServerContext,
  workspaceId: string,
): Query<InviteCode> => getInviteCodeCollection(context).where("workspaceId", "==", workspaceId);

/** Adds a random code for `workspaceId` to `transaction`, and returns it. */
export const addInviteCode = (
  context: ServerContext,
  transaction: Transaction,
  workspaceId: string,
): string => {
  const code = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join("");
  transaction.create(getInviteCodeCollection(context).doc(code), { code, workspaceId });
  return code;
};

/** Reads before it writes, so it must precede the other writes of `transaction`. */
export const replaceInviteCode = async (
  context: ServerContext,
  transaction: Transaction,
  workspaceId: string,
): Promise<string> => {
  const { docs } = await transaction.get(getInviteCodeQuery(context, workspaceId));
  docs.forEach(({ ref }) => transaction.delete(ref));
  return addInviteCode(context, transaction, workspaceId);
};

export const readInviteCode = async (
  context: ServerContext,
  workspaceId: string,
): Promise<string> => {
  const [invite] = await readDocuments(getInviteCodeQuery(context, workspaceId));
  if (!invite) throw new Error(`Workspace "${workspaceId}" has no invite code`);
  return invite.code;
};
