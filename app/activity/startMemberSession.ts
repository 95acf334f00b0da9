import { SECOND_MS } from "@ringnote/domains/shared/durations";
import type { StoreApi } from "zustand/vanilla";
import type { Adapters, KeyValueStorage, Unsubscribe } from "../adapters/adapters";
import { logError } from "../adapters/logger";
import { CAPTURE_STATE_FORMAT } from "../capture/captureState";
import type { CallOperation } from "../runtime/callOperation";
import type { ConnectivityStore } from "../runtime/connectivity";
import type { Membership } from "../runtime/membership";
import type { PushRegistrations } from "../runtime/pushRegistrations";
import type { SessionStore } from "../runtime/session";
import { createStoredValue, getMemberKey } from "../storage/storedValue";
import type { ActivityState } from "./activityTypes";
import { loadMemberActivity, type MemberActivity } from "./loadMemberActivity";
import type { MemberContext } from "../runtime/memberContext";
import { CAPTURE_STATE_NAME } from "./memberData";
import { runStep } from "./runStep";

/** Sends the retries that have become due, and expires prompts. */
const TICK_INTERVAL_MS = 20 * SECOND_MS;

export type ActivityDependencies = {
  adapters: Adapters;
  connectivity: ConnectivityStore;
  session: SessionStore;
  callOperation: CallOperation;
  pushRegistrations: PushRegistrations;
};

export type MemberSession = {
  /** Resolves once the member's stored data is in memory. */
  loading: Promise<MemberActivity>;
  getLoaded: () => MemberActivity | null;
  stop: () => void;
};

const getCrmVersion = ({ workspace, member }: Membership): string =>
  [workspace.crmConnected, workspace.crmIndexChangedAt, member.crmUserId].join("/");

/** A write that outlived its session could overwrite the next session's, or restore deleted data. */
const guardWrites = (storage: KeyValueStorage, isActive: () => boolean): KeyValueStorage => {
  const refuseWrite = (): Promise<void> => Promise.reject(new Error("Member session has ended"));
  return {
    getItem: (key) => storage.getItem(key),
    getAllKeys: () => storage.getAllKeys(),
    multiGet: (keys) => storage.multiGet(keys),
    setItem: (key, value) => (isActive() ? storage.setItem(key, value) : refuseWrite()),
    removeItem: (key) => (isActive() ? storage.removeItem(key) : refuseWrite()),
    multiRemove: (keys) => (isActive() ? storage.multiRemove(keys) : refuseWrite()),
  };
};

/** Calls that are made while the member is signed out must not be captured when they return. */
const endCapture = async (storage: KeyValueStorage, key: string): Promise<void> => {
  const stored = createStoredValue(storage, key, CAPTURE_STATE_FORMAT);
  const state = await stored.read();
  if (state) await stored.write({ ...state, cursors: null });
};

/** Loads a member's activity, and runs it on the events of the device and the session. */
export const startMemberSession = (
  { adapters, connectivity, session, callOperation, pushRegistrations }: ActivityDependencies,
  store: StoreApi<ActivityState>,
  initialMembership: Membership,
): MemberSession => {
  const { id: memberId, workspaceId } = initialMembership.member;
  let membership = initialMembership;
  let loaded: MemberActivity | null = null;
  let subscriptions: Unsubscribe[] = [];
  let isActive = true;
  let isPublishScheduled = false;

  const context: MemberContext = {
    adapters,
    connectivity,
    callOperation,
    pushRegistrations,
    storage: guardWrites(adapters.storage, () => isActive),
    getKey: (name) => getMemberKey(memberId, `${workspaceId}/${name}`),
    getMembership: () => membership,
    canReachServer: () => isActive && connectivity.getState().isOnline,
    notifyChange: () => {
      if (isPublishScheduled) return;
      isPublishScheduled = true;
      // A backlog changes hundreds of entries in a row, and screens need only the result.
      setTimeout(() => {
        isPublishScheduled = false;
        if (isActive) void loaded?.publish();
      }, 0);
    },
  };

  const getOwnMembership = (): Membership | null => {
    const current = session.getState().membership;
    return current?.member.id === memberId && current.workspace.id === workspaceId ? current : null;
  };

  const subscribe = (activity: MemberActivity): Unsubscribe[] => {
    const { synchronizer } = activity;
    const timer = setInterval(() => {
      if (!adapters.appState.isForeground()) return;
      activity.listen();
      context.notifyChange();
      void synchronizer.upload();
    }, TICK_INTERVAL_MS);

    return [
      () => clearInterval(timer),
      activity.stop,
      adapters.appState.subscribe((isForeground) => {
        // Not through `notifyChange`: Android pauses timers in the background.
        void activity.publish();
        if (isForeground) void activity.handleForeground();
      }),
      connectivity.subscribe(({ isOnline }, previous) => {
        if (isOnline === previous.isOnline) return;
        context.notifyChange();
        if (isOnline) void synchronizer.synchronize("system");
      }),
      session.subscribe(() => {
        const previous = membership;
        membership = getOwnMembership() ?? previous;
        if (membership === previous) return;
        context.notifyChange();
        if (membership.member.captureAfter !== previous.member.captureAfter) {
          void synchronizer.synchronize("system");
        } else if (getCrmVersion(membership) !== getCrmVersion(previous)) {
          void synchronizer.rematch();
        }
      }),
    ];
  };

  const loading = loadMemberActivity(context, store).then((activity) => {
    if (!isActive) throw new Error("Member session ended while its data was loading");
    loaded = activity;
    membership = getOwnMembership() ?? membership;
    subscriptions = subscribe(activity);
    void activity.publish();
    if (adapters.appState.isForeground()) void activity.handleForeground();
    return activity;
  });
  loading.catch((error) => {
    if (!isActive) return;
    logError("Activity storage is unreadable", error);
    store.setState({ status: "error" });
  });

  return {
    loading,
    getLoaded: () => loaded,
    stop: () => {
      isActive = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      // With the membership still in place, the runtime is stopping and the member stays signed in.
      if (getOwnMembership()) return;
      // The stored data of a membership that has ended is being removed, and a write would restore it.
      const hasMembershipEnded = session.getState().status === "signedIn";
      void runStep("Sign-out cleanup", async () => {
        if (!hasMembershipEnded)
          await endCapture(adapters.storage, context.getKey(CAPTURE_STATE_NAME));
        await loaded?.cancelNotifications();
      });
    },
  };
};
