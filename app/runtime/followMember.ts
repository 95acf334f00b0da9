import type { Member } from "@ringnote/domains/accounts/member";
import type { Unsubscribe } from "../adapters/adapters";
import type { SessionState, SessionStore } from "./session";

const getMemberScope = ({ membership }: SessionState): string | null =>
  membership && `${membership.member.workspaceId}/${membership.member.id}`;

/** Calls `start` when a member's session begins, and the function that it returns when it ends. */
export const followMember = (
  session: SessionStore,
  start: (member: Member) => Unsubscribe,
): Unsubscribe => {
  const startCurrent = (): Unsubscribe | null => {
    const { membership } = session.getState();
    return membership && start(membership.member);
  };

  let stopCurrent = startCurrent();
  const stopListener = session.subscribe((state, previousState) => {
    if (getMemberScope(state) === getMemberScope(previousState)) return;
    stopCurrent?.();
    stopCurrent = startCurrent();
  });

  return () => {
    stopListener();
    stopCurrent?.();
  };
};
