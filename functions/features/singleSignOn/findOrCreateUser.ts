import type { AccountProvider } from "@ringnote/domains/connections/connection";
import { OperationError } from "@ringnote/domains/shared/operation";
import type { UserIdentifier, UserRecord } from "firebase-admin/auth";
import type { ServerContext } from "../../core/context";
import type { Identity } from "../../providers/idToken";

const FIREBASE_PROVIDER_IDS = { google: "google.com", microsoft: "microsoft.com" };

const findUser = async (
  context: ServerContext,
  identifier: UserIdentifier,
): Promise<UserRecord | null> => (await context.auth.getUsers([identifier])).users[0] ?? null;

/** Returns the id of the Firebase user of `identity`. The first sign-in links or creates one. */
export const findOrCreateUser = async (
  context: ServerContext,
  provider: AccountProvider,
  { subject, email, isEmailVerified, name }: Identity,
): Promise<string> => {
  const providerId = FIREBASE_PROVIDER_IDS[provider];
  const linkedUser = await findUser(context, { providerId, providerUid: subject });
  if (linkedUser) return linkedUser.uid;

  // An unverified claim could name anybody's address, including one that has no account yet.
  if (!email || !isEmailVerified) throw new OperationError("sso_email_unverified");

  const existingUser = await findUser(context, { email });
  // Anybody could have set this account's password, and would keep access after linking.
  if (existingUser && !existingUser.emailVerified) {
    throw new OperationError("sso_account_unverified");
  }
  // The provider has given the address to another person.
  if (existingUser?.providerData.some((link) => link.providerId === providerId)) {
    throw new OperationError("sso_account_conflict");
  }

  const { uid } =
    existingUser ??
    (await context.auth.createUser({ email, emailVerified: true, displayName: name ?? undefined }));
  await context.auth.updateUser(uid, { providerToLink: { providerId, uid: subject } });
  return uid;
};
