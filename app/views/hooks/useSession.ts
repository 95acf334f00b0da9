import { useState } from "react";
import { useStore } from "zustand";
import type { Membership } from "../../runtime/membership";
import type { SessionState } from "../../runtime/session";
import { useRuntime } from "./useRuntime";

export const useSession = <Selected>(select: (state: SessionState) => Selected): Selected =>
  useStore(useRuntime().session, select);

/** Returns the member, workspace and capture rule, for screens that only members reach. */
export const useMembership = (): Membership => {
  const current = useSession((state) => state.membership);
  // A screen can render once more between sign-out and its unmount.
  const [initial] = useState(current);
  const membership = current ?? initial;
  if (!membership) throw new Error("useMembership was called without a member's session");
  return membership;
};
