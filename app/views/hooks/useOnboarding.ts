import { useStore } from "zustand";
import type { OnboardingState } from "../../accounts/onboarding";
import { useRuntime } from "./useRuntime";

export const useOnboarding = <Selected>(select: (state: OnboardingState) => Selected): Selected =>
  useStore(useRuntime().onboarding.store, select);
