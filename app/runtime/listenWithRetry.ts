import { SECOND_MS } from "@ringnote/domains/shared/durations";
import type { Unsubscribe } from "../adapters/adapters";
import { logError } from "../adapters/logger";
import type { ConnectivityStore } from "./connectivity";

/** Starts a Firestore listener that reports each snapshot and its terminal error. */
type Listen = (events: { onSuccess: () => void; onError: (error: unknown) => void }) => Unsubscribe;

const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 60 * SECOND_MS;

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
