import type { OAuthProviderId } from "@ringnote/domains/connections/operations";
import type { DocumentReference, Timestamp } from "firebase-admin/firestore";
import { errors } from "jose";
import { tryConditionalWrite } from "../../core/conditionalWrite";
import type { ServerContext } from "../../core/context";
import { defineWorkspaceCollection } from "../../core/documents";
import { revokeTokens } from "../../providers/oauth/oauthClient";
import type { OAuthTokens } from "../../providers/oauthProvider";
import { decryptTokens, encryptTokens } from "./encryption";

export type CredentialKey = { workspaceId: string; name: string };

/** `workspaces/{workspaceId}/credentials/{name}`. No client can read it. */
type CredentialDocument = { provider: OAuthProviderId; ciphertext: string };

export type StoredCredential = {
  provider: OAuthProviderId;
  tokens: OAuthTokens;
  updateTime: Timestamp;
};

const getCredentialCollection = defineWorkspaceCollection<CredentialDocument>("credentials");

const getReference = (
  context: ServerContext,
  { workspaceId, name }: CredentialKey,
): DocumentReference<CredentialDocument> => getCredentialCollection(context, workspaceId).doc(name);

export const readCredential = async (
  context: ServerContext,
  key: CredentialKey,
): Promise<StoredCredential | null> => {
  const snapshot = await getReference(context, key).get();
  const document = snapshot.data();
  if (!document || !snapshot.updateTime) return null;
  return {
    provider: document.provider,
    tokens: await decryptTokens(context.settings, snapshot.ref.path, document.ciphertext),
    updateTime: snapshot.updateTime,
  };
};

/** Stores `tokens` encrypted, in place of any earlier credential of `key`. */
export const storeCredential = async (
  context: ServerContext,
  key: CredentialKey,
  provider: OAuthProviderId,
  tokens: OAuthTokens,
): Promise<void> => {
  const reference = getReference(context, key);
  const ciphertext = await encryptTokens(context.settings, reference.path, tokens);
  await reference.set({ provider, ciphertext });
};

/** Replaces the tokens of `current`, unless a reconnection or disconnection came first. */
export const replaceTokens = async (
  context: ServerContext,
  key: CredentialKey,
  current: StoredCredential,
  tokens: OAuthTokens,
): Promise<void> => {
  const reference = getReference(context, key);
  const ciphertext = await encryptTokens(context.settings, reference.path, tokens);
  await tryConditionalWrite(
    reference.update({ ciphertext }, { lastUpdateTime: current.updateTime }),
  );
};

/** Deletes `current` after the provider revoked it, unless a reconnection came first. */
export const discardRevokedCredential = async (
  context: ServerContext,
  key: CredentialKey,
  current: StoredCredential,
): Promise<void> => {
  await tryConditionalWrite(
    getReference(context, key).delete({ lastUpdateTime: current.updateTime }),
  );
};

/** Deletes the credential and revokes its grant at the provider. */
export const deleteCredential = async (
  context: ServerContext,
  key: CredentialKey,
): Promise<void> => {
  const credential = await readCredential(context, key).catch((error: unknown) => {
    // Tokens under an earlier encryption key cannot be revoked, but must still be deleted.
    if (error instanceof errors.JWEDecryptionFailed) return null;
    throw error;
  });
  await getReference(context, key).delete();
  if (credential) await revokeTokens(context, credential.provider, credential.tokens);
};
