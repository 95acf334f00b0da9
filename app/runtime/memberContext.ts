import { getWorkspaceCollectionPath } from "@ringnote/domains/shared/paths";
import { collection, type CollectionReference } from "firebase/firestore";
import type { Adapters, KeyValueStorage } from "../adapters/adapters";
import type { CallOperation } from "./callOperation";
import type { ConnectivityStore } from "./connectivity";
import type { Membership } from "./membership";
import type { PushRegistrations } from "./pushRegistrations";

/** What the parts of one member's session share. */
export type MemberContext = {
  adapters: Adapters;
  connectivity: ConnectivityStore;
  callOperation: CallOperation;
  pushRegistrations: PushRegistrations;
  /** Refuses writes once the session has ended. */
  storage: KeyValueStorage;
  /** Returns a storage key that is specific to the member and their workspace. */
  getKey: (name: string) => string;
  getMembership: () => Membership;
  /** False without a network, and once the session has ended. */
  canReachServer: () => boolean;
  /** Recomputes the state that screens read. */
  notifyChange: () => void;
};

export const getInteractionCollection = (context: MemberContext): CollectionReference =>
  collection(
    context.adapters.firebase.firestore,
    getWorkspaceCollectionPath(context.getMembership().workspace.id, "interactions"),
  );
