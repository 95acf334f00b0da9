import { exclusionSchema, type Exclusion } from "@ringnote/domains/capture/exclusion";
import { getMemberCollectionPath } from "@ringnote/domains/shared/paths";
import { Mutex } from "async-mutex";
import { collection, doc } from "firebase/firestore";
import { array, boolean, object, type InferType } from "yup";
import type { MemberContext } from "../runtime/memberContext";
import type { Unsubscribe } from "../adapters/adapters";
import { logError } from "../adapters/logger";
import { listenToQuery } from "../runtime/listeners";
import { loadStoredCollection, toCollectionFormat } from "../storage/storedCollection";
import { createStoredValue } from "../storage/storedValue";
import { commitTransaction } from "./commitTransaction";

const changeSchema = object({ exclusion: exclusionSchema, isRemoval: boolean().required() });
type ExclusionChange = InferType<typeof changeSchema>;

const CHANGE_FORMAT = toCollectionFormat<ExclusionChange>({ version: 1, schema: changeSchema });
const LIST_FORMAT = { version: 1, schema: array(exclusionSchema).required(), hasBackup: true };

/** The member's exclusions: the server's list with the queued changes applied. */
export type Exclusions = {
  getAll: () => Exclusion[];
  add: (exclusion: Exclusion) => Promise<void>;
  remove: (value: string) => Promise<void>;
  listen: () => Unsubscribe;
  flush: () => Promise<void>;
};

const applyChange = (list: Exclusion[], { exclusion, isRemoval }: ExclusionChange): Exclusion[] => [
  ...list.filter(({ value }) => value !== exclusion.value),
  ...(isRemoval ? [] : [exclusion]),
];

export const loadExclusions = async (context: MemberContext): Promise<Exclusions> => {
  const { storage, getKey, notifyChange } = context;
  const reference = collection(
    context.adapters.firebase.firestore,
    getMemberCollectionPath(context.getMembership().member.id, "exclusions"),
  );
  const mutex = new Mutex();
  const storedList = createStoredValue(storage, getKey("exclusions"), LIST_FORMAT);
  const queuePrefix = getKey("exclusionChanges/");
  const changes = await loadStoredCollection(storage, queuePrefix, CHANGE_FORMAT, notifyChange);
  let serverList = (await storedList.read()) ?? [];

  const setServerList = (list: Exclusion[]): Promise<void> => {
    serverList = list;
    notifyChange();
    return storedList.write(list);
  };

  const queueChange = (change: ExclusionChange): Promise<void> =>
    changes.update(change.exclusion.value, () => change);

  const sendChange = async (change: ExclusionChange): Promise<void> => {
    const { exclusion, isRemoval } = change;
    const document = doc(reference, encodeURIComponent(exclusion.value));
    await commitTransaction(context, async (transaction) =>
      isRemoval ? transaction.delete(document) : transaction.set(document, exclusion),
    );
    await setServerList(applyChange(serverList, change));
    await changes.update(exclusion.value, (current) => (current === change ? null : current));
  };

  const getAll = (): Exclusion[] =>
    changes
      .getAll()
      .reduce(applyChange, [...serverList])
      .sort((first, second) => (first.value < second.value ? -1 : 1));

  return {
    getAll,
    add: async (exclusion) =>
      queueChange({
        exclusion: await exclusionSchema.validate(exclusion, { stripUnknown: true }),
        isRemoval: false,
      }),
    remove: async (value) => {
      const exclusion = getAll().find((candidate) => candidate.value === value);
      if (exclusion) await queueChange({ exclusion, isRemoval: true });
    },
    listen: () =>
      listenToQuery<Exclusion>(context.connectivity, reference, (list) => {
        setServerList(list).catch((error) => logError("Exclusion storage failed", error));
      }),
    flush: () =>
      mutex.runExclusive(async () => {
        for (const change of changes.getAll()) await sendChange(change);
      }),
  };
};
