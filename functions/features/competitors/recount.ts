import type { Recount, TrackedCompetitor } from "@ringnote/domains/competitors/competitor";
import { listAffectedSpellings } from "@ringnote/domains/competitors/editCompetitors";
import { foldCompactText } from "@ringnote/domains/shared/searchText";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { getActivityKey } from "@ringnote/domains/interactions/interactionId";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "@ringnote/domains/shared/durations";
import { getInteractionMessage } from "@ringnote/domains/signals/interactionMessage";
import { FieldPath } from "firebase-admin/firestore";
import pLimit from "p-limit";
import { tryConditionalWrite } from "../../core/conditionalWrite";
import type { ServerContext } from "../../core/context";
import { getInteractionCollection, readDocuments } from "../../core/documents";
import { runWithLease } from "../../core/lease";
import { getCompetitorSettingsReference } from "../signals/competitorSettings";
import { requestAnalysis } from "../signals/processAnalysis";

/** The longest report period and the period that it is compared with. */
const RECOUNT_WINDOW_MS = 181 * DAY_MS;
const PAGE_SIZE = 200;
const CONCURRENCY = 10;
const LEASE_DURATION_MS = 5 * MINUTE_MS;

/** The admin waits for the first pages. The schedule counts the rest. */
const INLINE_DURATION_MS = 2 * SECOND_MS;
const JOB_DURATION_MS = 3 * MINUTE_MS;

const containsAny = (interaction: Interaction, comparableNames: string[]): boolean => {
  const message = getInteractionMessage(interaction);
  const text = message ? foldCompactText(`${message.subject ?? ""} ${message.body}`) : "";
  return comparableNames.some((name) => text.includes(name));
};

/** Processes the next page of `recount`. Returns its new state, which is null after the last page. */
const recountPage = async (
  context: ServerContext,
  workspaceId: string,
  { names, cursor, checkedCount }: Recount,
): Promise<Recount | null> => {
  const query = getInteractionCollection(context, workspaceId)
    .where("teamVisible", "==", true)
    .where("startedAt", ">=", context.getTime() - RECOUNT_WINDOW_MS)
    .orderBy("startedAt", "desc")
    .orderBy(FieldPath.documentId(), "desc")
    .limit(PAGE_SIZE);
  const page = await readDocuments(cursor ? query.startAfter(cursor.startedAt, cursor.id) : query);

  const comparableNames = names.map(foldCompactText);
  const affected = page.filter((interaction) => containsAny(interaction, comparableNames));
  const limit = pLimit(CONCURRENCY);
  const activityKeys = [...new Set(affected.map(getActivityKey))];
  await Promise.all(activityKeys.map((key) => limit(requestAnalysis, context, workspaceId, key)));

  const last = page[PAGE_SIZE - 1];
  if (!last) return null;
  const nextCursor = { startedAt: last.startedAt, id: last.id };
  return { names, cursor: nextCursor, checkedCount: checkedCount + PAGE_SIZE };
};

const runRecount = async (
  context: ServerContext,
  workspaceId: string,
  durationMs: number,
): Promise<void> => {
  const deadline = context.getTime() + durationMs;
  const reference = getCompetitorSettingsReference(context, workspaceId);
  const lease = { workspaceId, name: "recount", durationMs: LEASE_DURATION_MS };
  await runWithLease(context, lease, async () => {
    do {
      const snapshot = await reference.get();
      const current = snapshot.data()?.recount;
      if (!current) return;
      const recount = await recountPage(context, workspaceId, current);
      // Another edit restarts the recount, and its cursor must not be overwritten.
      await tryConditionalWrite(
        reference.update({ recount }, { lastUpdateTime: snapshot.updateTime }),
      );
    } while (context.getTime() < deadline);
  });
};

/** Applies `edit` to the tracked competitors and recounts the messages that it can affect. */
export const changeCompetitors = async (
  context: ServerContext,
  workspaceId: string,
  edit: (competitors: TrackedCompetitor[]) => TrackedCompetitor[],
): Promise<null> => {
  const reference = getCompetitorSettingsReference(context, workspaceId);
  await context.firestore.runTransaction(async (transaction) => {
    const settings = (await transaction.get(reference)).data();
    const competitors = edit(settings?.competitors ?? []);
    const affected = listAffectedSpellings(settings?.competitors ?? [], competitors);
    if (affected.length === 0) return;
    const names = [...new Set([...(settings?.recount?.names ?? []), ...affected])];
    transaction.set(reference, { competitors, recount: { names, cursor: null, checkedCount: 0 } });
  });
  await runRecount(context, workspaceId, INLINE_DURATION_MS);
  return null;
};

export const resumeRecounts = async (context: ServerContext): Promise<void> => {
  const { docs } = await context.firestore
    .collectionGroup("settings")
    .where("recount.checkedCount", ">=", 0)
    .select()
    .get();
  const workspaceIds = docs.flatMap(({ ref }) => ref.parent.parent?.id ?? []);
  await Promise.all(workspaceIds.map((id) => runRecount(context, id, JOB_DURATION_MS)));
};
