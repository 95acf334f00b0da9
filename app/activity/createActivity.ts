import { createStore } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";
import type { Unsubscribe } from "../adapters/adapters";
import type { NotificationResponse } from "../adapters/deviceAdapters";
import { followMember } from "../runtime/followMember";
import type { SessionStore } from "../runtime/session";
import type { Activity, ActivityState, MemberActions } from "./activityTypes";
import { EMPTY_MEMBER_STATE } from "./createStateSelector";
import type { MemberActivity } from "./loadMemberActivity";
import { runStep } from "./runStep";
import {
  startMemberSession,
  type ActivityDependencies,
  type MemberSession,
} from "./startMemberSession";

/** A background task can start the app before the stored session has been read. */
const waitForSession = (session: SessionStore): Promise<void> =>
  new Promise((resolve) => {
    if (session.getState().status !== "loading") return resolve();
    const unsubscribe = session.subscribe(({ status }) => {
      if (status === "loading") return;
      unsubscribe();
      resolve();
    });
  });

/** Creates `runtime.activity`, which always acts for the member who is signed in. */
export const createActivity = (
  dependencies: ActivityDependencies,
): { activity: Activity; stopActivity: Unsubscribe } => {
  const { adapters, session } = dependencies;
  const store = createStore<ActivityState>(() => ({
    ...EMPTY_MEMBER_STATE,
    permissions: null,
    openedPath: null,
  }));
  let current: MemberSession | null = null;

  const getMemberActivity = async (): Promise<MemberActivity | null> => {
    await waitForSession(session);
    return current?.loading ?? null;
  };

  /** Runs `task` and publishes its changes, unless the member has signed out meanwhile. */
  const runAsMember = async <Result>(
    task: (member: MemberActivity) => Promise<Result>,
  ): Promise<Result> => {
    const member = await getMemberActivity();
    if (!member) throw new Error("No member is signed in");
    const startedSession = current;
    const result = await task(member);
    if (current === startedSession) await member.publish();
    return result;
  };

  const bindAction =
    <Args extends unknown[], Result>(
      select: (actions: MemberActions) => (...args: Args) => Promise<Result>,
    ) =>
    (...args: Args): Promise<Result> =>
      runAsMember(({ actions }) => select(actions)(...args));

  /** The action resolves when its change is stored. The upload continues afterwards. */
  const bindUploadingAction: typeof bindAction =
    (select) =>
    (...args) =>
      runAsMember(async ({ actions, synchronizer }) => {
        const result = await select(actions)(...args);
        void synchronizer.upload();
        return result;
      });

  /** The process can end when the returned promise resolves, so `task` awaits its own upload. */
  const runInBackground = (task: (member: MemberActivity) => Promise<void>): Promise<void> =>
    runStep("Background task", async () => {
      if (await getMemberActivity()) await runAsMember(task);
    });

  const openPath = (path: string): void => store.setState({ openedPath: path });

  const handleResponse = async (response: NotificationResponse): Promise<void> => {
    if (response.action === "open") return openPath(response.path);
    await runInBackground(async ({ actions, saveReply, synchronizer }) => {
      if (response.action === "reply") await saveReply(response.notificationId, response.text);
      else await actions.postponeSummary(response.notificationId);
      await synchronizer.upload();
    });
  };

  const readPermissions = async (): Promise<void> => {
    const { getStatus } = adapters.permissions;
    const [calls, sms, notifications] = await Promise.all([
      getStatus("calls"),
      getStatus("sms"),
      getStatus("notifications"),
    ]);
    const permissions = { calls, sms, notifications };
    if (!shallow(permissions, store.getState().permissions)) store.setState({ permissions });
  };

  const subscriptions = [
    followMember(session, () => {
      const { membership } = session.getState();
      current = membership && startMemberSession(dependencies, store, membership);
      return () => {
        current?.stop();
        current = null;
        store.setState(EMPTY_MEMBER_STATE);
      };
    }),
    adapters.phoneHistory.subscribeToScanRequests(() =>
      runInBackground(({ synchronizer }) => synchronizer.captureForSystem()),
    ),
    adapters.notifications.subscribeToResponses(handleResponse),
    adapters.appState.subscribe((isForeground) => {
      if (isForeground) void runStep("Permission check", readPermissions);
    }),
  ];
  void runStep("Permission check", readPermissions);

  const activity: Activity = {
    store,
    setFilter: bindAction((actions) => actions.setFilter),
    loadMore: bindAction((actions) => actions.loadMore),
    readHistoryPage: bindAction((actions) => actions.readHistoryPage),
    refresh: bindAction((actions) => actions.refresh),
    searchCachedRecords: bindAction((actions) => actions.searchCachedRecords),
    cacheRecord: bindAction((actions) => actions.cacheRecord),
    dismissPrompt: bindAction((actions) => actions.dismissPrompt),
    dial: bindAction((actions) => actions.dial),
    setAlertStatus: bindAction((actions) => actions.setAlertStatus),
    selectSim: bindAction((actions) => actions.selectSim),
    dismissStalledWarning: bindAction((actions) => actions.dismissStalledWarning),
    saveSummary: bindUploadingAction((actions) => actions.saveSummary),
    postponeSummary: bindUploadingAction((actions) => actions.postponeSummary),
    ignore: bindUploadingAction((actions) => actions.ignore),
    restore: bindUploadingAction((actions) => actions.restore),
    deleteLocally: bindUploadingAction((actions) => actions.deleteLocally),
    retry: bindUploadingAction((actions) => actions.retry),
    logAsNoAnswer: bindUploadingAction((actions) => actions.logAsNoAnswer),
    matchToRecord: bindUploadingAction((actions) => actions.matchToRecord),
    chooseOpportunity: bindUploadingAction((actions) => actions.chooseOpportunity),
    matchToCreatedRecord: bindUploadingAction((actions) => actions.matchToCreatedRecord),
    logManually: bindUploadingAction((actions) => actions.logManually),
    addExclusion: bindUploadingAction((actions) => actions.addExclusion),
    removeExclusion: bindUploadingAction((actions) => actions.removeExclusion),
    sendFeedback: bindUploadingAction((actions) => actions.sendFeedback),

    // A draft changes on each keystroke and is in no state, so it publishes nothing.
    setDraft: async (id, draft) => (await getMemberActivity())?.actions.setDraft(id, draft),
    getDraft: (id) => current?.getLoaded()?.getDraft(id) ?? null,
    watchRow: (id) => {
      const watching = getMemberActivity().then((member) => member?.watchRow(id));
      return () => void runStep("Row listener removal", async () => (await watching)?.());
    },
    requestPermission: async (name) => {
      const status = await adapters.permissions.request(name);
      await readPermissions();
      void runInBackground(({ actions }) => actions.refresh());
      return status;
    },
    prepareSignOut: () => runInBackground(({ actions }) => actions.prepareSignOut()),
    clearLocalData: async () => (await getMemberActivity())?.clearLocalData(),
    openPath,
    clearOpenedPath: () => store.setState({ openedPath: null }),
  };

  return { activity, stopActivity: () => subscriptions.forEach((unsubscribe) => unsubscribe()) };
};
