import { getCounterpart, type CapturedItem } from "@ringnote/domains/capture/capturedItem";
import { getIgnoreReason, type CaptureContext } from "@ringnote/domains/capture/ignoreReason";
import { getSyncDeferral } from "@ringnote/domains/capture/summaryPrompt";
import type { Member } from "@ringnote/domains/accounts/member";
import { createInteraction } from "@ringnote/domains/interactions/interaction";
import { ENTRY_DEFAULTS, queueWrite, type Entry } from "../outbox/entry";
import type { Matcher } from "./createMatcher";

export type EntrySources = {
  member: Member;
  captureContext: CaptureContext;
  matchOffline: Matcher["matchOffline"];
  now: number;
};

/** Applies the capture rules and the offline match to a row that no entry accounts for. */
export const createCapturedEntry = (
  item: CapturedItem,
  { member, captureContext, matchOffline, now }: EntrySources,
): Entry => {
  const { id, kind, direction, durationSec, summary } = item;
  const { counterpartE164, deviceLabel } = getCounterpart(item, member.region);
  // A row from the future was written under a clock that has since been corrected.
  const startedAt = Math.min(item.startedAt, now);
  const ignoreReason = getIgnoreReason({ ...item, counterpartE164, startedAt }, captureContext);

  const interaction = createInteraction(
    {
      id,
      memberId: member.id,
      kind,
      source: "device",
      direction,
      counterpartE164,
      startedAt,
      durationSec,
      summary,
      syncState: ignoreReason ? "ignored" : "pending",
      syncDeferredUntil: ignoreReason ? null : getSyncDeferral(item, now),
      ...matchOffline(counterpartE164),
    },
    now,
  );
  const deviceRow = { id, timestamp: item.startedAt };
  return queueWrite({ ...ENTRY_DEFAULTS, interaction, deviceRow, deviceLabel, ignoreReason });
};
