import { findSameCall } from "@ringnote/domains/capture/findSameCall";
import { MAX_MANUAL_DURATION_SEC, manualEntrySchema } from "@ringnote/domains/capture/memberInput";
import { createInteraction, type Interaction } from "@ringnote/domains/interactions/interaction";
import { SECOND_MS } from "@ringnote/domains/shared/durations";
import { OperationError } from "@ringnote/domains/shared/operation";
import type { Matcher } from "../capture/createMatcher";
import { createMatchedFields } from "../capture/matchFields";
import { ENTRY_DEFAULTS, queueWrite } from "../outbox/entry";
import type { MemberActions } from "./activityTypes";
import type { MemberContext } from "../runtime/memberContext";
import type { MemberData } from "./memberData";
import { toSummaryChanges, type RowActions } from "./rowActions";

export type ManualActions = Pick<MemberActions, "logManually" | "dial" | "dismissPrompt">;

/** Estimates the duration of a dialed call when the member returns to the app. */
export const endDialedCall = ({ dialedCall }: MemberData, now: number): Promise<void> =>
  dialedCall.update((call) => {
    if (!call || call.durationSec !== null) return call;
    const elapsedSec = Math.round((now - call.startedAt) / SECOND_MS);
    return { ...call, durationSec: Math.min(Math.max(elapsedSec, 0), MAX_MANUAL_DURATION_SEC) };
  });

/** Calls and texts that the phone cannot capture. */
export const createManualActions = (
  context: MemberContext,
  data: MemberData,
  matcher: Matcher,
  rowActions: RowActions,
): ManualActions => {
  const { entries, dialedCall } = data;
  const { getTime, permissions, createUuid, openUrl } = context.adapters;

  const closeManualEntry = async (id: string): Promise<void> => {
    await dialedCall.update((call) => (call?.id === id ? null : call));
    await data.drafts.update(id, () => null);
  };

  /** A captured call that has another summary is a different conversation. */
  const findCapturedCall = (manual: Interaction): Interaction | undefined => {
    const isCandidate = ({ source, isDeleted, summary }: Interaction): boolean =>
      source === "device" && !isDeleted && (summary === null || summary === manual.summary);
    const interactions = entries.getAll().map(({ interaction }) => interaction);
    return findSameCall(manual, interactions.filter(isCandidate));
  };

  return {
    logManually: async (input, record, options) => {
      const entry = await manualEntrySchema.validate(input, { stripUnknown: true });
      const { member } = context.getMembership();
      if (entry.startedAt < member.captureAfter) throw new OperationError("before_data_deletion");
      const match = record
        ? { ...createMatchedFields(record), chosenRecordId: record.id }
        : matcher.matchOffline(entry.counterpartE164);
      const interaction = createInteraction(
        {
          ...entry,
          ...toSummaryChanges(entry),
          ...match,
          ...options,
          memberId: member.id,
          source: "manual",
        },
        getTime(),
      );

      const captured = entries.get(entry.id) ? undefined : findCapturedCall(interaction);
      const id = captured?.id ?? entry.id;
      if (captured) {
        await rowActions.saveSummary(id, entry);
        const isOtherRecord = record && record.id !== captured.matchedRecordId;
        if (isOtherRecord) await rowActions.matchToRecord(id, record);
      } else {
        await entries.update(
          id,
          (current) => current ?? queueWrite({ ...ENTRY_DEFAULTS, interaction, isEdited: true }),
        );
      }
      await closeManualEntry(entry.id);
      return id;
    },

    dial: async (phoneE164, record) => {
      const startedAt = getTime();
      if ((await permissions.getStatus("calls")) !== "granted") {
        const call = { id: createUuid(), record, phoneE164, startedAt, durationSec: null };
        // Stored first: the system can end the app during the call.
        await dialedCall.update(() => call);
      }
      try {
        await openUrl(`tel:${phoneE164}`);
      } catch (error) {
        await dialedCall.update(() => null);
        throw error;
      }
    },

    dismissPrompt: (id) =>
      dialedCall.get()?.id === id ? closeManualEntry(id) : rowActions.dismissPrompt(id),
  };
};
