import { useStore } from "zustand";
import { selectIsOffline } from "../../runtime/connectivity";
import { useRuntime } from "./useRuntime";

export const useIsOffline = (): boolean => useStore(useRuntime().connectivity, selectIsOffline);
