import { SECOND_MS } from "@ringnote/domains/shared/durations";
import { disableNetwork, enableNetwork } from "firebase/firestore";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Adapters, Unsubscribe } from "../adapters/adapters";
import { logError } from "../adapters/logger";

export type ConnectivityState = { isOnline: boolean; failedListenerCount: number };
export type ConnectivityStore = StoreApi<ConnectivityState>;

/** Starts a Firestore listener that reports each snapshot and its terminal error. */
type Listen = (events: { onSuccess: () => void; onError: (error: unknown) => void }) => Unsubscribe;

const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 60 * SECOND_MS;

/** True when the offline banner applies: no network, or a listener that waits to retry. */
export const selectIsOffline = (state: ConnectivityState): boolean =>
  !state.isOnline || state.failedListenerCount > 0;

export const createConnectivityStore = (): ConnectivityStore =>
  createStore<ConnectivityState>(() => ({ isOnline: true, failedListenerCount: 0 }));

/** Firestore cannot observe a phone's network, and would back off for up to a minute. */
export const followNetwork = (adapters: Adapters, connectivity: ConnectivityStore): Unsubscribe =>
  adapters.network.subscribe((isOnline) => {
    if (isOnline === connectivity.getState().isOnline) return;
    void (isOnline ? enableNetwork : disableNetwork)(adapters.firebase.firestore);
    connectivity.setState({ isOnline });
  });

/** Keeps a listener running: an error ends a Firestore listener, so it restarts with backoff. */
export const listenWithRetry = (connectivity: ConnectivityStore, listen: Listen): Unsubscribe => {
  let failureCount = 0;
  let stopAttempt: Unsubscribe;

  const setFailureCount = (nextCount: number): void => {
    const change = Number(nextCount > 0) - Number(failureCount > 0);
    failureCount = nextCount;
    if (change === 0) return;
    connectivity.setState((state) => ({ failedListenerCount: state.failedListenerCount + change }));
  };

  const startAttempt = (): void => {
    stopAttempt = listen({
      onSuccess: () => setFailureCount(0),
      onError: (error) => {
        logError("Firestore listener failed", error);
        const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
        const timer = setTimeout(startAttempt, delayMs);
        stopAttempt = () => clearTimeout(timer);
        setFailureCount(failureCount + 1);
      },
    });
  };

  startAttempt();
  return () => {
    stopAttempt();
    setFailureCount(0);
  };
};
