import { onAuthStateChanged, onIdTokenChanged, type User } from "firebase/auth";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Adapters, Unsubscribe } from "../adapters/adapters";
import { logError } from "../adapters/logger";
import { createStoredValue, getMemberKey } from "../storage/storedValue";
import type { ConnectivityStore } from "./connectivity";
import {
  listenToMembership,
  MEMBERSHIP_FORMAT,
  replaceUnknownTimezone,
  type Membership,
} from "./membership";

export type SessionUser = {
  id: string;
  email: string | null;
  displayName: string | null;
  isEmailVerified: boolean;
};

export type SessionState = {
  /** `signedIn`: the user belongs to no workspace. `member`: `membership` is set. */
  status: "loading" | "signedOut" | "signedIn" | "member";
  user: SessionUser | null;
  membership: Membership | null;
};
export type SessionStore = StoreApi<SessionState>;

const toSessionUser = (user: User): SessionUser => ({
  id: user.uid,
  email: user.email,
  displayName: user.displayName,
  isEmailVerified: user.emailVerified,
});

export const createSessionStore = (): SessionStore =>
  createStore<SessionState>(() => ({ status: "loading", user: null, membership: null }));

/** Shows the stored membership until the server's arrives, so that the app opens offline. */
const followMembership = (
  { storage, firebase, getDeviceTimezone }: Adapters,
  connectivity: ConnectivityStore,
  session: SessionStore,
  userId: string,
): Unsubscribe => {
  const stored = createStoredValue(storage, getMemberKey(userId, "membership"), MEMBERSHIP_FORMAT);
  const logStorageError = (error: unknown): void => logError("Membership storage failed", error);
  const showMembership = (membership: Membership | null): void =>
    session.setState({
      status: membership ? "member" : "signedIn",
      membership: membership && replaceUnknownTimezone(membership, getDeviceTimezone()),
    });

  stored.read().then((membership) => {
    const { status, user } = session.getState();
    if (membership && status === "loading" && user?.id === userId) {
      showMembership(membership);
    }
  }, logStorageError);

  return listenToMembership(connectivity, firebase.firestore, userId, (membership) => {
    showMembership(membership);
    (membership ? stored.write(membership) : stored.remove()).catch(logStorageError);
  });
};

export const followSession = (
  adapters: Adapters,
  connectivity: ConnectivityStore,
  session: SessionStore,
): Unsubscribe => {
  const { auth } = adapters.firebase;
  let stopMembership: Unsubscribe | null = null;

  const stopAuthListener = onAuthStateChanged(auth, (user) => {
    stopMembership?.();
    session.setState({
      status: user ? "loading" : "signedOut",
      user: user && toSessionUser(user),
      membership: null,
    });
    stopMembership = user && followMembership(adapters, connectivity, session, user.uid);
  });

  // Email verification changes the token but not the auth state.
  const stopTokenListener = onIdTokenChanged(auth, (user) => {
    if (user && user.uid === session.getState().user?.id) {
      session.setState({ user: toSessionUser(user) });
    }
  });

  return () => {
    stopAuthListener();
    stopTokenListener();
    stopMembership?.();
  };
};
