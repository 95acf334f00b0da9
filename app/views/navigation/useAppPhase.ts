import { useSession } from "../hooks/useSession";

export type AppPhase = "loading" | "signedOut" | "onboarding" | "ready";

/** Returns which set of routes the user can reach. */
export const useAppPhase = (): AppPhase => {
  const status = useSession((state) => state.status);
  if (status === "signedIn") return "onboarding";
  return status === "member" ? "ready" : status;
};
