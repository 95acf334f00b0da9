import type { CreateAccountForm, SignInForm } from "@ringnote/domains/accounts/forms";
import { OperationError } from "@ringnote/domains/shared/operation";
import { FirebaseError } from "firebase/app";
import {
  AuthErrorCodes,
  createUserWithEmailAndPassword,
  getIdToken,
  getIdTokenResult,
  reload,
  sendEmailVerification,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  updateProfile,
  type Auth,
} from "firebase/auth";
import { logError } from "../adapters/logger";

/** An unknown address and a wrong password share a reason, so that neither reveals an account. */
const REASON_BY_ERROR_CODE: Record<string, string> = {
  [AuthErrorCodes.INVALID_LOGIN_CREDENTIALS]: "credentials_invalid",
  [AuthErrorCodes.INVALID_PASSWORD]: "credentials_invalid",
  [AuthErrorCodes.USER_DELETED]: "credentials_invalid",
  [AuthErrorCodes.USER_DISABLED]: "account_disabled",
  [AuthErrorCodes.EMAIL_EXISTS]: "email_in_use",
  [AuthErrorCodes.INVALID_EMAIL]: "email_invalid",
  [AuthErrorCodes.WEAK_PASSWORD]: "password_weak",
  "auth/password-does-not-meet-requirements": "password_weak",
  [AuthErrorCodes.TOO_MANY_ATTEMPTS_TRY_LATER]: "too_many_attempts",
  [AuthErrorCodes.NETWORK_REQUEST_FAILED]: "offline",
};

const throwOperationError = (error: unknown): never => {
  const reason = error instanceof FirebaseError ? REASON_BY_ERROR_CODE[error.code] : undefined;
  if (!reason) logError("Authentication request failed", error);
  throw new OperationError(reason ?? "unexpected");
};

// Each function below rejects only with `OperationError`.

export const signInWithPassword = async (auth: Auth, form: SignInForm): Promise<void> => {
  await signInWithEmailAndPassword(auth, form.email, form.password).catch(throwOperationError);
};

/** `customToken` is the result of single sign-on. */
export const signInWithToken = async (auth: Auth, customToken: string): Promise<void> => {
  await signInWithCustomToken(auth, customToken).catch(throwOperationError);
};

export const sendVerificationEmail = async ({ currentUser }: Auth): Promise<void> => {
  if (currentUser) await sendEmailVerification(currentUser).catch(throwOperationError);
};

export const createAccount = async (auth: Auth, form: CreateAccountForm): Promise<void> => {
  const { user } = await createUserWithEmailAndPassword(auth, form.email, form.password).catch(
    throwOperationError,
  );
  await Promise.all([
    updateProfile(user, { displayName: form.displayName }).catch(throwOperationError),
    sendVerificationEmail(auth),
  ]);
};

/** Resolves to whether the address is verified. The new ID token carries that to the server. */
export const refreshEmailVerification = async ({ currentUser }: Auth): Promise<boolean> => {
  if (!currentUser) return false;
  await reload(currentUser).catch(throwOperationError);
  const { claims } = await getIdTokenResult(currentUser).catch(throwOperationError);
  // A new token restarts every Firestore listener, so a current one is kept.
  if (currentUser.emailVerified && !claims.email_verified) {
    await getIdToken(currentUser, true).catch(throwOperationError);
  }
  return currentUser.emailVerified;
};

/** Also resolves for an address without an account, so that the result reveals nothing. */
export const sendPasswordReset = (auth: Auth, email: string): Promise<void> =>
  sendPasswordResetEmail(auth, email).catch((error: unknown) => {
    if (error instanceof FirebaseError && error.code === AuthErrorCodes.USER_DELETED) return;
    throwOperationError(error);
  });
