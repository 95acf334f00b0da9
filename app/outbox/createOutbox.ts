import { isFromPhone } from "@ringnote/domains/crmSync/syncRules";
import { getNextAttemptAt } from "@ringnote/domains/interactions/backoff";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { HOUR_MS } from "@ringnote/domains/shared/durations";
import { Mutex } from "async-mutex";
import { chunk } from "es-toolkit/array/chunk";
import { doc, type FirestoreError } from "firebase/firestore";
import { getInteractionCollection, type MemberContext } from "../runtime/memberContext";
import { logError } from "../adapters/logger";
import { commitTransaction } from "./commitTransaction";
import type { Entry, EntryStore } from "./entry";
import { planWrite } from "./planWrite";

const BATCH_SIZE = 100;
const MAX_BACKOFF_MS = HOUR_MS;

export type Outbox = {
  /** Uploads the pending writes that are due. `skipBackoff` also sends those that wait to retry. */
  flush: (options?: { skipBackoff: boolean }) => Promise<void>;
};

type Acknowledgement = { sentEntry: Entry; revision: number | null };

const isDue = (
  { pendingWrite, interaction }: Entry,
  now: number,
  skipBackoff: boolean,
): boolean => {
  if (!pendingWrite) return false;
  // An ignored or deleted row has no Retry button, so its write never runs out of attempts.
  if (pendingWrite.nextAttemptAt === null)
    return skipBackoff && interaction.syncState === "ignored";
  const delayMs = pendingWrite.nextAttemptAt - now;
  // A delay above the maximum was computed under a clock that has since been set back.
  return skipBackoff || delayMs <= 0 || delayMs > MAX_BACKOFF_MS;
};

/** An edit that was made during the upload keeps its pending write. */
const acknowledge = (entry: Entry, { sentEntry, revision }: Acknowledgement): Entry | null => {
  // The server has removed this email or meeting, and the phone cannot create one.
  if (revision === null && !isFromPhone(entry.interaction)) return null;
  return {
    ...entry,
    isOnServer: revision !== null,
    interaction: { ...entry.interaction, revision: revision ?? 1 },
    pendingWrite: entry.pendingWrite === sentEntry.pendingWrite ? null : entry.pendingWrite,
  };
};

const countFailure = (entry: Entry, now: number): Entry => {
  if (!entry.pendingWrite) return entry;
  const failedAttemptCount = entry.pendingWrite.failedAttemptCount + 1;
  const nextAttemptAt = getNextAttemptAt(failedAttemptCount, now);
  return { ...entry, pendingWrite: { ...entry.pendingWrite, failedAttemptCount, nextAttemptAt } };
};

export const createOutbox = (
  context: MemberContext,
  entries: EntryStore,
  onUpload: (id: string) => void,
): Outbox => {
  const mutex = new Mutex();
  const { getTime } = context.adapters;

  const commitBatch = (ids: string[]): Promise<Acknowledgement[]> =>
    commitTransaction(context, async (transaction) => {
      const interactions = getInteractionCollection(context);
      const snapshots = await Promise.all(ids.map((id) => transaction.get(doc(interactions, id))));
      return snapshots.flatMap((snapshot) => {
        // Read on each attempt, so that a retried transaction never writes an outdated edit.
        const sentEntry = entries.get(snapshot.id);
        if (!sentEntry) return [];
        const plan = planWrite(sentEntry, (snapshot.data() as Interaction | undefined) ?? null);
        if (plan.operation === "create") transaction.set(snapshot.ref, plan.data);
        if (plan.operation === "update") transaction.update(snapshot.ref, plan.data);
        if (plan.operation === "delete") transaction.delete(snapshot.ref);
        return [{ sentEntry, revision: plan.revision }];
      });
    });

  const handleFailure = async (ids: string[], error: unknown): Promise<void> => {
    if (!context.canReachServer()) return;
    logError("Interaction upload failed", error);
    if (ids.length > 1 && (error as FirestoreError).code === "permission-denied") {
      // One refused write fails its whole batch. Bisection isolates it.
      const middleIndex = Math.floor(ids.length / 2);
      await uploadBatch(ids.slice(0, middleIndex));
      await uploadBatch(ids.slice(middleIndex));
      return;
    }
    for (const id of ids)
      await entries.update(id, (entry) => entry && countFailure(entry, getTime()));
  };

  const uploadBatch = async (ids: string[]): Promise<void> => {
    let acknowledgements: Acknowledgement[];
    try {
      acknowledgements = await commitBatch(ids);
    } catch (error) {
      return handleFailure(ids, error);
    }
    for (const acknowledgement of acknowledgements) {
      const { id } = acknowledgement.sentEntry.interaction;
      if (acknowledgement.revision !== null) onUpload(id);
      await entries.update(id, (entry) => entry && acknowledge(entry, acknowledgement));
    }
  };

  return {
    flush: ({ skipBackoff } = { skipBackoff: false }) =>
      mutex.runExclusive(async () => {
        const dueIds = entries
          .getAll()
          .filter((entry) => isDue(entry, getTime(), skipBackoff))
          .sort((first, second) => second.interaction.updatedAt - first.interaction.updatedAt)
          .map(({ interaction }) => interaction.id);
        for (const ids of chunk(dueIds, BATCH_SIZE)) {
          if (context.canReachServer()) await uploadBatch(ids);
        }
      }),
  };
};
