import { isExpired, type SyncResult } from "@ringnote/domains/crmSync/syncResult";
import { isDue, isTeamVisible, needsMatch } from "@ringnote/domains/crmSync/syncRules";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { partition } from "es-toolkit";
import type { Query, QueryDocumentSnapshot } from "firebase-admin/firestore";
import type { ServerContext } from "../../core/context";
import { getCaptureRuleReference, getInteractionCollection } from "../../core/documents";
import type { Lease } from "../../core/lease";
import { MAX_COLLECTION_SIZE } from "../../providers/salesforce/client";
import { attemptSync, type Attempt } from "./attemptSync";
import { keepMatch, matchInteractions } from "./matchInteractions";
import { releasePendingInteractions } from "./releaseInteractions";
import { repairAttempts } from "./repairAttempts";
import { storeResults } from "./storeResults";
import { findMember, readConnectionState, readParticipation } from "./crmSyncRun";

/** A member's save is due at 0, so it comes before retries and imported history. */
export const getDueQuery = (context: ServerContext, workspaceId: string): Query<Interaction> =>
  getInteractionCollection(context, workspaceId)
    .where("nextAttemptAt", "<=", context.getTime())
    .orderBy("nextAttemptAt");

const readDueSnapshots = async (
  context: ServerContext,
  workspaceId: string,
  onlyId: string | null,
): Promise<QueryDocumentSnapshot<Interaction>[]> => {
  if (!onlyId)
    return (await getDueQuery(context, workspaceId).limit(MAX_COLLECTION_SIZE).get()).docs;
  const snapshot = await getInteractionCollection(context, workspaceId).doc(onlyId).get();
  return isDue(snapshot.data() ?? null, context.getTime())
    ? [snapshot as QueryDocumentSnapshot<Interaction>]
    : [];
};

/** Returns the time of the capture rule's last change while texts are off, and otherwise Infinity. */
const readTextsDisabledAt = async (
  context: ServerContext,
  workspaceId: string,
): Promise<number> => {
  const rule = await getCaptureRuleReference(context, workspaceId).get();
  return rule.updateTime && !rule.data()?.logTexts ? rule.updateTime.toMillis() : Infinity;
};

const toStoredResult = ({ interaction, matchFields, result }: Attempt): SyncResult =>
  result === "delete"
    ? result
    : { ...matchFields, ...result, teamVisible: isTeamVisible(interaction) };

const isPending = ({ result }: Attempt): boolean => result !== "delete" && !!result.pendingReason;

/** Matches, writes and stores the result of up to one collection of due interactions. */
export const syncBatch = async (
  context: ServerContext,
  workspaceId: string,
  lease: Lease,
  onlyId: string | null,
): Promise<void> => {
  const snapshots = await readDueSnapshots(context, workspaceId, onlyId);
  if (snapshots.length === 0) return;

  const due = snapshots.map((snapshot) => snapshot.data());
  const [participation, initialState, textsDisabledAt] = await Promise.all([
    readParticipation(context, workspaceId, due),
    readConnectionState(context, workspaceId),
    due.some(({ kind }) => kind === "text") ? readTextsDisabledAt(context, workspaceId) : Infinity,
  ]);
  const kept = due.filter(
    (stored) => !isExpired(stored, findMember(participation, stored), textsDisabledAt),
  );
  const [toMatch, others] = partition(kept, needsMatch);
  const candidates = [
    ...(await matchInteractions(context, workspaceId, participation, toMatch)),
    ...others.map(keepMatch),
  ];

  // A lookup that could not run may just have found the grant revoked.
  const state = candidates.every(({ isResolved }) => isResolved)
    ? initialState
    : await readConnectionState(context, workspaceId);
  const run = { context, lease, ...state, ...participation };
  const attempts = await repairAttempts(run, await attemptSync(run, candidates));

  const attemptsById = new Map(attempts.map((attempt) => [attempt.interaction.id, attempt]));
  await storeResults(
    context,
    snapshots.map((snapshot) => {
      const attempt = attemptsById.get(snapshot.id);
      if (!attempt) return { snapshot, result: "delete", crmIds: {} };
      return { snapshot, result: toStoredResult(attempt), crmIds: attempt.crmIds };
    }),
  );

  // A reconnection or a link during this batch released the pending interactions without these.
  const waitingMemberIds = attempts
    .filter(isPending)
    .map(({ interaction }) => interaction.memberId);
  if (waitingMemberIds.length > 0) {
    await releasePendingInteractions(context, workspaceId, waitingMemberIds);
  }
};
