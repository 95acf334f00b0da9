import { isOnlyOnPhone, type Entry } from "../outbox/entry";
import type { MemberActions } from "./activityTypes";
import type { MemberData } from "./memberData";
import type { RowActions } from "./rowActions";

export type SettingActions = Pick<
  MemberActions,
  "addExclusion" | "removeExclusion" | "sendFeedback" | "selectSim" | "dismissStalledWarning"
>;

const toExcludedEntry = (entry: Entry): Entry => ({
  ...entry,
  ignoreReason: "excluded",
  interaction: { ...entry.interaction, syncState: "ignored", syncDeferredUntil: null },
});

export const createSettingActions = (data: MemberData, rowActions: RowActions): SettingActions => ({
  addExclusion: async (exclusion) => {
    await data.exclusions.add(exclusion);
    const isExcluded = (entry: Entry): boolean =>
      isOnlyOnPhone(entry) && entry.interaction.counterpartE164 === exclusion.value;
    for (const { interaction } of data.entries.getAll().filter(isExcluded)) {
      await data.entries.update(interaction.id, (entry) =>
        entry && isExcluded(entry) ? toExcludedEntry(entry) : entry,
      );
      await rowActions.dismissPrompt(interaction.id);
    }
  },
  removeExclusion: data.exclusions.remove,
  sendFeedback: data.feedback.add,
  selectSim: (selectedSimId) => data.captureState.update((state) => ({ ...state, selectedSimId })),
  dismissStalledWarning: () =>
    data.captureState.update((state) => ({ ...state, isStalled: false })),
});
