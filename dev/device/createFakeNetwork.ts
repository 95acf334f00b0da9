import type { NetworkMonitor } from "../../app/adapters/adapters";

export type FakeNetwork = { adapter: NetworkMonitor; setOnline: (isOnline: boolean) => void };

export const createFakeNetwork = (isInitiallyOnline = true): FakeNetwork => {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = isInitiallyOnline;

  return {
    adapter: {
      subscribe: (listener) => {
        listeners.add(listener);
        listener(isOnline);
        return () => listeners.delete(listener);
      },
    },
    setOnline: (nextIsOnline) => {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
};
