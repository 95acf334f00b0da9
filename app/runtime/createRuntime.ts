import type { QueryClient } from "@tanstack/react-query";
import { createOnboarding, type Onboarding } from "../accounts/onboarding";
import type { Activity } from "../activity/activityTypes";
import { createActivity } from "../activity/createActivity";
import type { Adapters } from "../adapters/adapters";
import { createOperationCaller, type CallOperation } from "./callOperation";
import { createConnectivityStore, followNetwork, type ConnectivityStore } from "./connectivity";
import { followMember } from "./followMember";
import { followPushRegistrations } from "./pushRegistrations";
import { createQueryClient, persistQueryCache } from "./queryCache";
import { createSessionStore, followSession, type SessionStore } from "./session";

/** The running app without its screens. Background tasks and screens share one instance. */
export type Runtime = {
  adapters: Adapters;
  connectivity: ConnectivityStore;
  session: SessionStore;
  callOperation: CallOperation;
  queryClient: QueryClient;
  activity: Activity;
  onboarding: Onboarding;
  stop: () => void;
};

export const createRuntime = (adapters: Adapters): Runtime => {
  const connectivity = createConnectivityStore();
  const session = createSessionStore();
  const callOperation = createOperationCaller(adapters.firebase.functions, connectivity);
  const queryClient = createQueryClient();
  const pushRegistrations = followPushRegistrations(
    adapters.storage,
    connectivity,
    session,
    callOperation,
  );

  const { activity, stopActivity } = createActivity({
    adapters,
    connectivity,
    session,
    callOperation,
    pushRegistrations,
  });
  const onboarding = createOnboarding(adapters, session);

  const subscriptions = [
    onboarding.stop,
    stopActivity,
    pushRegistrations.stop,
    followNetwork(adapters, connectivity),
    followSession(adapters, connectivity, session),
    followMember(session, ({ id }) => persistQueryCache(adapters.storage, queryClient, id)),
    // The member has deleted their data, possibly on another phone.
    session.subscribe(({ membership }, { membership: previous }) => {
      if (!membership || !previous) return;
      if (membership.member.captureAfter > previous.member.captureAfter)
        void queryClient.resetQueries();
    }),
    connectivity.subscribe((state, previousState) => {
      if (state.isOnline && !previousState.isOnline) void queryClient.invalidateQueries();
    }),
  ];

  return {
    adapters,
    connectivity,
    session,
    callOperation,
    queryClient,
    activity,
    onboarding,
    stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
};
