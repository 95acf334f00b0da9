import { useStore } from "zustand";
import type { ActivityState } from "../../activity/activityTypes";
import { useRuntime } from "./useRuntime";

export const useActivity = <Selected>(select: (state: ActivityState) => Selected): Selected =>
  useStore(useRuntime().activity.store, select);
