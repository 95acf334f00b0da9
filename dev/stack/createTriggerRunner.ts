import type { ServerContext } from "@ringnote/functions/core/context";
import type { DocumentChange } from "@ringnote/functions/core/feature";
import { FEATURES } from "@ringnote/functions/features/features";
import { chunk, partition } from "es-toolkit";
import type { DocumentSnapshot } from "firebase-admin/firestore";

export type CollectionChange = DocumentChange<unknown> & { collection: string };

type TriggerRunner = {
  /** Returns the changes since the last call, without delivering them. */
  takeChanges: () => Promise<CollectionChange[]>;
  deliverChange: (change: CollectionChange) => Promise<void>;
  /** Delivers changes until none follows. `arrange` can duplicate or reorder each round. */
  runTriggers: (arrange?: (changes: CollectionChange[]) => CollectionChange[]) => Promise<void>;
};

const MAX_ROUND_COUNT = 30;
const TRIGGERS = FEATURES.flatMap((feature) => feature.triggers ?? []);
const COLLECTIONS = [...new Set(TRIGGERS.map(({ collection }) => collection))];

const toChange = (
  path: string,
  before: DocumentSnapshot | undefined,
  after: DocumentSnapshot | undefined,
): CollectionChange => {
  const [, workspaceId, collection, documentId] = path.split("/") as [
    string,
    string,
    string,
    string,
  ];
  return {
    workspaceId,
    collection,
    documentId,
    before: before?.data() ?? null,
    after: after?.data() ?? null,
  };
};

/** Delivers Firestore triggers in this process, by comparing the database with its last state. */
export const createTriggerRunner = (context: ServerContext, concurrency = 1): TriggerRunner => {
  let previous = new Map<string, DocumentSnapshot>();

  /** Reads the content of only those documents that have changed, which a large run needs. */
  const readDocuments = async (): Promise<Map<string, DocumentSnapshot>> => {
    const results = await Promise.all(
      COLLECTIONS.map((name) => context.firestore.collectionGroup(name).select().get()),
    );
    const [unchanged, changed] = partition(
      results.flatMap(({ docs }) => docs),
      ({ ref, updateTime }) => previous.get(ref.path)?.updateTime?.isEqual(updateTime) ?? false,
    );
    const references = changed.map(({ ref }) => ref);
    const snapshots = [
      ...unchanged.flatMap(({ ref }) => previous.get(ref.path) ?? []),
      ...(references.length > 0 ? await context.firestore.getAll(...references) : []),
    ];
    return new Map(
      snapshots.filter(({ exists }) => exists).map((snapshot) => [snapshot.ref.path, snapshot]),
    );
  };

  const takeChanges = async (): Promise<CollectionChange[]> => {
    const current = await readDocuments();
    const changes = [...new Set([...previous.keys(), ...current.keys()])].flatMap((path) => {
      const [before, after] = [previous.get(path), current.get(path)];
      return before === after ? [] : [toChange(path, before, after)];
    });
    previous = current;
    return changes;
  };

  const deliverChange = async (change: CollectionChange): Promise<void> => {
    const triggers = TRIGGERS.filter(({ collection }) => collection === change.collection);
    await Promise.all(triggers.map((trigger) => trigger.handle(context, change)));
  };

  const runTriggers: TriggerRunner["runTriggers"] = async (arrange = (changes) => changes) => {
    for (let round = 0; round < MAX_ROUND_COUNT; round += 1) {
      const changes = await takeChanges();
      if (changes.length === 0) return;
      for (const batch of chunk(arrange(changes), concurrency))
        await Promise.all(batch.map(deliverChange));
    }
    throw new Error(`Triggers still change documents after ${MAX_ROUND_COUNT} rounds`);
  };

  return { takeChanges, deliverChange, runTriggers };
};
