import { memberSchema, type Member } from "@ringnote/domains/accounts/member";
import { workspaceSchema, type Workspace } from "@ringnote/domains/accounts/workspace";
import { captureRuleSchema, type CaptureRule } from "@ringnote/domains/capture/captureRule";
import { isValidTimezone } from "@ringnote/domains/shared/localTime";
import {
  getCaptureRulePath,
  getMemberPath,
  getWorkspacePath,
} from "@ringnote/domains/shared/paths";
import type { Firestore } from "firebase/firestore";
import { object } from "yup";
import type { Unsubscribe } from "../adapters/adapters";
import type { StoredFormat } from "../storage/storedValue";
import type { ConnectivityStore } from "./connectivity";
import { listenToDocument } from "./listeners";

export type Membership = { member: Member; workspace: Workspace; captureRule: CaptureRule };

export const MEMBERSHIP_FORMAT: StoredFormat<Membership> = {
  version: 1,
  schema: object({
    member: memberSchema,
    workspace: workspaceSchema,
    captureRule: captureRuleSchema,
  }),
};

/**
 * Hermes knows only the time zones of the phone's system, and the member can have chosen theirs on
 * a newer phone. Every local date computed from an unknown zone would throw.
 */
export const replaceUnknownTimezone = (
  membership: Membership,
  deviceTimezone: string,
): Membership => {
  const { member } = membership;
  if (isValidTimezone(member.timezone)) return membership;
  const timezone = isValidTimezone(deviceTimezone) ? deviceTimezone : "UTC";
  return { ...membership, member: { ...member, timezone } };
};

/** Reports the user's membership once its three documents are loaded, or null without one. */
export const listenToMembership = (
  connectivity: ConnectivityStore,
  firestore: Firestore,
  userId: string,
  onChange: (membership: Membership | null) => void,
): Unsubscribe => {
  let member: Member | null = null;
  let workspace: Workspace | null = null;
  let captureRule: CaptureRule | null = null;
  let workspaceListeners: Unsubscribe[] = [];

  const reportIfLoaded = (): void => {
    if (member && workspace && captureRule) onChange({ member, workspace, captureRule });
  };

  const stopWorkspaceListeners = (): void => {
    workspaceListeners.forEach((stop) => stop());
    workspaceListeners = [];
    workspace = null;
    captureRule = null;
  };

  const startWorkspaceListeners = (workspaceId: string): void => {
    workspaceListeners = [
      listenToDocument<Workspace>(
        connectivity,
        firestore,
        getWorkspacePath(workspaceId),
        (next) => {
          workspace = next;
          reportIfLoaded();
        },
      ),
      listenToDocument<CaptureRule>(
        connectivity,
        firestore,
        getCaptureRulePath(workspaceId),
        (next) => {
          captureRule = next;
          reportIfLoaded();
        },
      ),
    ];
  };

  const stopMemberListener = listenToDocument<Member>(
    connectivity,
    firestore,
    getMemberPath(userId),
    (next) => {
      if (next?.workspaceId !== member?.workspaceId) {
        stopWorkspaceListeners();
        if (next) startWorkspaceListeners(next.workspaceId);
      }
      member = next;
      if (next) reportIfLoaded();
      else onChange(null);
    },
  );

  return () => {
    stopMemberListener();
    stopWorkspaceListeners();
  };
};
