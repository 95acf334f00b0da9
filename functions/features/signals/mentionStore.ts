import { isDeepStrictEqual } from "node:util";
import type { Mention, MentionEntry } from "@ringnote/domains/competitors/mention";
import { WEEK_MS } from "@ringnote/domains/shared/durations";
import { chunk } from "es-toolkit";
import { FieldValue, type Query, type WriteBatch } from "firebase-admin/firestore";
import type { ServerContext } from "../../core/context";
import { defineWorkspaceCollection, readDocuments } from "../../core/documents";

/**
 * The counted mentions of seven days, by mention id. An entry is written in one batch with its
 * mention and is never incremented, so a repeated trigger cannot change a count.
 */
type MentionWeek = { weekIndex: number; entries: Record<string, MentionEntry> };

const MENTIONS_PER_BATCH = 200;

export const getMentionCollection = defineWorkspaceCollection<Mention>("mentions");
const getWeekCollection = defineWorkspaceCollection<MentionWeek>("mentionWeeks");

const getWeekIndex = (instant: number): number => Math.floor(instant / WEEK_MS);

const toEntry = (mention: Mention): MentionEntry => ({
  id: mention.id,
  activityKey: mention.activityKey,
  memberId: mention.memberId,
  competitorId: mention.competitorId,
  competitorName: mention.competitorName,
  side: mention.side,
  startedAt: mention.startedAt,
  accountId: mention.accountId,
  company: mention.company,
});

/** Makes the mentions that `query` selects equal to `mentions`, and writes only the difference. */
export const replaceMentions = async (
  context: ServerContext,
  workspaceId: string,
  query: Query<Mention>,
  mentions: Mention[],
): Promise<void> => {
  const stored = new Map((await readDocuments(query)).map((mention) => [mention.id, mention]));
  const next = new Map(mentions.map((mention) => [mention.id, mention]));
  const changedIds = [...new Set([...stored.keys(), ...next.keys()])].filter(
    (id) => !isDeepStrictEqual(stored.get(id), next.get(id)),
  );

  const writeEntry = (batch: WriteBatch, mention: Mention, isCounted: boolean): void => {
    const weekIndex = getWeekIndex(mention.startedAt);
    const entries = { [mention.id]: isCounted ? toEntry(mention) : FieldValue.delete() };
    const reference = getWeekCollection(context, workspaceId).doc(String(weekIndex));
    batch.set(reference, { weekIndex, entries }, { merge: true });
  };

  for (const ids of chunk(changedIds, MENTIONS_PER_BATCH)) {
    const batch = context.firestore.batch();
    for (const id of ids) {
      const [previous, mention] = [stored.get(id), next.get(id)];
      const reference = getMentionCollection(context, workspaceId).doc(id);
      // The previous entry can be in another week, if the interaction's time was edited.
      if (previous) writeEntry(batch, previous, false);
      if (mention && !mention.isWrong) writeEntry(batch, mention, true);
      if (mention) batch.set(reference, mention);
      else batch.delete(reference);
    }
    await batch.commit();
  }
};

/** Returns the counted mentions from `startAt` on, newest first, with one read for each week. */
export const readMentionEntries = async (
  context: ServerContext,
  workspaceId: string,
  startAt: number,
): Promise<MentionEntry[]> => {
  const weeks = await readDocuments(
    getWeekCollection(context, workspaceId).where("weekIndex", ">=", getWeekIndex(startAt)),
  );
  return weeks
    .flatMap(({ entries }) => Object.values(entries ?? {}))
    .filter(({ startedAt }) => startedAt >= startAt)
    .sort(
      (first, second) => second.startedAt - first.startedAt || first.id.localeCompare(second.id),
    );
};
