import { isOnlyOnPhone, type Entry } from "../outbox/entry";
import type { MemberActions } from "./activityTypes";
import type { MemberData } from "./memberData";

export type SettingActions = Pick<
  MemberActions,
  "addExclusion" | "removeExclusion" | "sendFeedback" | "selectSim" | "dismissStalledWarning"
>;

const toExcludedEntry = (entry: Entry): Entry => ({
  ...entry,
  ignoreReason: "excluded",
  promptState: "dismissed",
  interaction: { ...entry.interaction, syncState: "ignored", syncDeferredUntil: null },
});

export const createSettingActions = (data: MemberData): SettingActions => ({
  addExclusion: async (exclusion) => {
    await data.exclusions.add(exclusion);
    for (const { interaction } of data.entries.getAll()) {
      if (interaction.counterpartE164 !== exclusion.value) continue;
      await data.entries.update(interaction.id, (entry) =>
        entry && isOnlyOnPhone(entry) ? toExcludedEntry(entry) : entry,
      );
    }
  },
  removeExclusion: data.exclusions.remove,
  sendFeedback: data.feedback.add,
  selectSim: (selectedSimId) => data.captureState.update((state) => ({ ...state, selectedSimId })),
  dismissStalledWarning: () =>
    data.captureState.update((state) => ({ ...state, isStalled: false })),
});
