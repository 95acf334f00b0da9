import { Mutex } from "async-mutex";
import type { KeyValueStorage } from "../adapters/adapters";
import { hasNewerVersion, parseValue, serializeValue, type StoredFormat } from "./storedValue";

/** Items with one storage key each, so that every change is one atomic write. */
export type StoredCollection<Item> = {
  get: (id: string) => Item | null;
  getAll: () => Item[];
  /** True for an item of a newer format version. It can hold queued work, so `update` rejects. */
  isLocked: (id: string) => boolean;
  /**
   * Updates run one at a time, and memory changes only after the write has succeeded. Returning
   * null removes the item, and returning the current item writes nothing.
   */
  update: (id: string, getNextItem: (item: Item | null) => Item | null) => Promise<void>;
  clear: () => Promise<void>;
};

export type CollectionFormat<Item, Stored> = StoredFormat<Stored> & {
  encode: (item: Item) => Stored;
  decode: (stored: Stored) => Item;
};

/** Returns the format of a collection whose items are stored as they are. */
export const toCollectionFormat = <Item>(
  format: StoredFormat<Item>,
): CollectionFormat<Item, Item> => ({ ...format, encode: (item) => item, decode: (item) => item });

/** Skips an unreadable item, which therefore costs no other item. */
export const loadStoredCollection = async <Item, Stored>(
  storage: KeyValueStorage,
  keyPrefix: string,
  format: CollectionFormat<Item, Stored>,
  onChange?: () => void,
): Promise<StoredCollection<Item>> => {
  const mutex = new Mutex();
  const items = new Map<string, Item>();
  const lockedIds = new Set<string>();
  const listKeys = async (): Promise<string[]> =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));

  const storedKeys = await listKeys();
  for (const [key, text] of storedKeys.length > 0 ? await storage.multiGet(storedKeys) : []) {
    if (text === null) continue;
    const id = key.slice(keyPrefix.length);
    const stored = parseValue(format, text);
    if (stored !== null) items.set(id, format.decode(stored));
    else if (hasNewerVersion(format, text)) lockedIds.add(id);
  }

  return {
    get: (id) => items.get(id) ?? null,
    getAll: () => [...items.values()],
    isLocked: (id) => lockedIds.has(id),
    update: (id, getNextItem) =>
      mutex.runExclusive(async () => {
        const item = items.get(id) ?? null;
        const nextItem = getNextItem(item);
        if (nextItem === item) return;
        if (lockedIds.has(id)) throw new Error(`Item has a format version above ${format.version}`);
        if (nextItem === null) {
          await storage.removeItem(keyPrefix + id);
          items.delete(id);
        } else {
          await storage.setItem(keyPrefix + id, serializeValue(format, format.encode(nextItem)));
          items.set(id, nextItem);
        }
        onChange?.();
      }),
    clear: () =>
      mutex.runExclusive(async () => {
        const keys = await listKeys();
        if (keys.length > 0) await storage.multiRemove(keys);
        items.clear();
        lockedIds.clear();
        onChange?.();
      }),
  };
};
