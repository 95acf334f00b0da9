import { disableNetwork, enableNetwork } from "firebase/firestore";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Adapters, Unsubscribe } from "../adapters/adapters";

export type ConnectivityState = { isOnline: boolean; failedListenerCount: number };
export type ConnectivityStore = StoreApi<ConnectivityState>;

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
