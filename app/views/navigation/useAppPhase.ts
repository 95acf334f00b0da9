import { useOnboarding } from "../hooks/useOnboarding";
import { useSession } from "../hooks/useSession";

export type AppPhase = "loading" | "signedOut" | "onboarding" | "ready";

/** Returns which set of routes the user can reach. */
export const useAppPhase = (): AppPhase => {
  const status = useSession((state) => state.status);
  const step = useOnboarding((state) => state.step);
  const isDeletingAccount = useOnboarding((state) => state.isDeletingAccount);

  if (status === "loading" || status === "signedOut") return status;
  if (status === "signedIn") return isDeletingAccount ? "loading" : "onboarding";
  if (step === null) return "loading";
  return step === "done" ? "ready" : "onboarding";
};
