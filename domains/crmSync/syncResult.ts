import type { Member } from "../accounts/member";
import type { Workspace } from "../accounts/workspace";
import { PROMPT_TIMEOUT_MS } from "../capture/summaryPrompt";
import { getNextAttemptAt } from "../interactions/backoff";
import { DUE_IMMEDIATELY, type Interaction, type PendingReason } from "../interactions/interaction";
import { DAY_MS } from "../shared/durations";
import { getPendingReason, getWorkspacePendingReason, isDiscarded, isFromPhone } from "./syncRules";

/** The fields to store on an interaction after a sync attempt, or its deletion. */
export type SyncResult = Partial<Interaction> | "delete";

/** The phone reclaims an unmatched call or text. One that it does not reclaim is deleted after this. */
export const UNMATCHED_RETENTION_MS = DAY_MS;

const WAITING = {
  syncState: "pending",
  pendingReason: null,
  nextAttemptAt: null,
} as const satisfies SyncResult;

export const getPendingResult = (pendingReason: PendingReason): SyncResult => ({
  ...WAITING,
  pendingReason,
});

/** An edit or a manual retry sets `pending`, which starts the backoff again. */
export const getFailureResult = (
  interaction: Interaction,
  failure: { lastError: string; isRetryable: boolean },
  now: number,
): SyncResult => {
  const attempts = interaction.syncState === "failed" ? interaction.attempts + 1 : 1;
  return {
    syncState: "failed",
    pendingReason: null,
    attempts,
    lastError: failure.lastError,
    nextAttemptAt: failure.isRetryable ? getNextAttemptAt(attempts, now) : null,
  };
};

export const getSuccessResult = (interaction: Interaction, now: number): SyncResult => {
  const cleared = { ...WAITING, attempts: 0, lastError: null };
  // The document of a deleted meeting is what keeps the next poll from importing it again.
  if (interaction.isDeleted) return { ...cleared, syncState: "ignored" };
  if (isDiscarded(interaction)) return "delete";
  return interaction.matchState === "matched"
    ? { ...cleared, syncState: "synced", syncedAt: now }
    : { ...cleared, crmActivityId: null, syncedAt: null };
};

const isLeftForPhone = (interaction: Interaction): boolean =>
  interaction.matchState === "unmatched" &&
  isFromPhone(interaction) &&
  interaction.crmActivityId === null;

/** A phone captures texts until it loads the rule that turned them off. A manual entry is exempt. */
const isLateText = (interaction: Interaction, textsDisabledAt: number): boolean =>
  interaction.kind === "text" &&
  interaction.source === "device" &&
  interaction.crmActivityId === null &&
  interaction.startedAt > textsDisabledAt;

/** True for a due interaction that the server must not keep. `stored` is the unchanged document. */
export const isExpired = (
  stored: Interaction,
  member: Member | null,
  textsDisabledAt: number,
): boolean =>
  stored.startedAt < (member?.captureAfter ?? 0) ||
  isLateText(stored, textsDisabledAt) ||
  (isLeftForPhone(stored) && stored.nextAttemptAt !== DUE_IMMEDIATELY);

const getUnmatchedResult = (interaction: Interaction, now: number): SyncResult =>
  isLeftForPhone(interaction)
    ? { ...WAITING, nextAttemptAt: now + UNMATCHED_RETENTION_MS }
    : WAITING;

/** The bound is stored, because `syncDeferredUntil` comes from a phone whose clock can be wrong. */
const getSummaryWaitResult = (interaction: Interaction, now: number): SyncResult | null => {
  if (!isFromPhone(interaction) || interaction.crmActivityId) return null;
  if (interaction.isHeldForSummary) return WAITING;
  if (interaction.syncDeferredUntil === null || interaction.syncDeferredUntil <= now) return null;
  const syncDeferredUntil = Math.min(interaction.syncDeferredUntil, now + PROMPT_TIMEOUT_MS);
  return { ...WAITING, syncDeferredUntil, nextAttemptAt: syncDeferredUntil };
};

/** Returns the result of a due `interaction` that the CRM must not receive now, otherwise null. */
export const getResultWithoutWrite = (
  interaction: Interaction,
  member: Member | null,
  workspace: Workspace,
  now: number,
): SyncResult | null => {
  // Making a meeting private also withdraws what was logged before the member ignored it.
  if (interaction.syncState === "ignored" && interaction.meeting?.status !== "withdrawn") {
    return { pendingReason: null, nextAttemptAt: null };
  }

  const isUnmatched = interaction.matchState === "unmatched";
  if (isUnmatched && interaction.kind !== "meeting") return getUnmatchedResult(interaction, now);

  const waitResult = getSummaryWaitResult(interaction, now);
  if (waitResult) return waitResult;

  // A removal needs no owner, so it does not wait for the member's Salesforce user.
  const pendingReason =
    isUnmatched || isDiscarded(interaction)
      ? getWorkspacePendingReason(workspace)
      : getPendingReason(workspace, member);
  return pendingReason ? getPendingResult(pendingReason) : null;
};
