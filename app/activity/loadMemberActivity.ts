import type { SummaryInput } from "@ringnote/domains/capture/memberInput";
import { MAX_SUMMARY_LENGTH } from "@ringnote/domains/interactions/interaction";
import { truncateText } from "@ringnote/domains/shared/truncateText";
import type { StoreApi } from "zustand/vanilla";
import type { Unsubscribe } from "../adapters/adapters";
import { createMatcher } from "../capture/createMatcher";
import { createReclaimer } from "../capture/createReclaimer";
import { createScanner } from "../capture/createScanner";
import { createOutbox } from "../outbox/createOutbox";
import type { ActivityState, MemberActions } from "./activityTypes";
import { createStateSelector } from "./createStateSelector";
import { createSynchronizer, type Synchronizer } from "./createSynchronizer";
import { createDeviceRegistration } from "./deviceRegistration";
import { createManualActions, endDialedCall } from "./manualActions";
import type { MemberContext } from "../runtime/memberContext";
import { clearMemberData, loadMemberData } from "./memberData";
import { createPromptNotifications } from "./promptNotifications";
import { readHistoryPage } from "./readHistoryPage";
import { createRowActions } from "./rowActions";
import { runStep } from "./runStep";
import { createSettingActions } from "./settingActions";

/** The activity of one signed-in member. */
export type MemberActivity = {
  actions: MemberActions;
  synchronizer: Synchronizer;
  /** Updates the store from the member's data, then the notifications. Never rejects. */
  publish: () => Promise<void>;
  /** Starts what only an open app needs, so that a background scan reads no document. */
  listen: () => void;
  handleForeground: () => Promise<void>;
  /** Saves the text that the member typed into a prompt's notification. */
  saveReply: (id: string, text: string) => Promise<void>;
  watchRow: (id: string) => Unsubscribe;
  getDraft: (id: string) => SummaryInput | null;
  clearLocalData: () => Promise<void>;
  cancelNotifications: () => Promise<void>;
  stop: () => void;
};

export const loadMemberActivity = async (
  context: MemberContext,
  store: StoreApi<ActivityState>,
): Promise<MemberActivity> => {
  const { getTime } = context.adapters;
  const sessionStartedAt = getTime();
  const data = await loadMemberData(context);
  const { entries, feed, drafts, records } = data;

  const selector = createStateSelector(context, data);
  const matcher = createMatcher(context, entries, records, data.choices);
  const reclaimer = createReclaimer(context, entries, records, data.choices);
  const scan = createScanner(context, { ...data, matcher }, sessionStartedAt);
  const outbox = createOutbox(context, entries, selector.expectDocument);
  const registration = createDeviceRegistration(context);
  const synchronizer = createSynchronizer(context, {
    data,
    scan,
    matcher,
    reclaimer,
    outbox,
    registration,
  });
  const notifications = createPromptNotifications(context, entries);
  const rowActions = createRowActions(context, data);
  let stopExclusionListener: Unsubscribe | null = null;

  const listen = (): void => {
    feed.ensureListening();
    stopExclusionListener ??= data.exclusions.listen();
  };

  const applyServerMatches = async (): Promise<void> => {
    const reclaimedCount = await reclaimer.applyServerMatches([...feed.documentsById.values()]);
    if (reclaimedCount > 0) await outbox.flush();
  };

  const actions: MemberActions = {
    ...rowActions,
    ...createManualActions(context, data, matcher, rowActions),
    ...createSettingActions(data, rowActions),
    setFilter: async (filter) => feed.setFilter(filter),
    loadMore: async () => feed.loadMore(),
    readHistoryPage: (until) => readHistoryPage(context, until),
    refresh: () => {
      listen();
      return synchronizer.synchronize("member");
    },
    setAlertStatus: data.alertChanges.add,
    setDraft: (id, draft) => drafts.update(id, () => draft),
    searchCachedRecords: async (text) => records.search(text),
    cacheRecord: (record) => records.addUsedRecords([record]),
    prepareSignOut: () => runStep("Scan", () => scan("member")),
  };

  return {
    actions,
    synchronizer,
    publish: () => {
      store.setState(selector.select);
      if (feed.isLive()) void runStep("Match result update", applyServerMatches);
      return runStep("Notification update", () =>
        notifications.update(() => store.getState().rowsAwaitingSummary),
      );
    },
    listen,
    handleForeground: async () => {
      await runStep("Dialed call update", () => endDialedCall(data, getTime()));
      await actions.refresh();
    },
    saveReply: (id, text) => {
      const { outcome, followUpDate } = entries.get(id)?.interaction ?? {};
      return rowActions.saveSummary(id, {
        summary: truncateText(text, MAX_SUMMARY_LENGTH),
        outcome: outcome ?? "connected",
        followUpDate: followUpDate ?? null,
      });
    },
    watchRow: feed.watch,
    getDraft: drafts.get,
    clearLocalData: async () => {
      await runStep("Notification removal", notifications.cancelAll);
      await clearMemberData(data, getTime());
    },
    cancelNotifications: notifications.cancelAll,
    stop: () => {
      feed.stop();
      stopExclusionListener?.();
    },
  };
};
