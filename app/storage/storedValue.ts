import type { Schema } from "yup";
import type { KeyValueStorage } from "../adapters/adapters";
import { logError } from "../adapters/logger";

/** One kind of AsyncStorage value. A change to `schema` needs a new `version` and a migration. */
export type StoredFormat<Value> = { version: number; schema: Schema<Value> };

export type StoredValue<Value> = {
  /** Resolves to null when the value is absent or unreadable. */
  read: () => Promise<Value | null>;
  write: (value: Value) => Promise<void>;
  remove: () => Promise<void>;
};

/** Returns the key of a member's value. With an empty `name`, it is the prefix of all their keys. */
export const getMemberKey = (memberId: string, name: string): string =>
  `ringnote/${memberId}/${name}`;

export const serializeValue = <Value>(format: StoredFormat<Value>, value: Value): string =>
  JSON.stringify({ version: format.version, value });

/** Returns null for text that is corrupt, or that has another version or shape than `format`. */
export const parseValue = <Value>(format: StoredFormat<Value>, text: string): Value | null => {
  try {
    const { version, value } = JSON.parse(text) as { version: unknown; value: unknown };
    if (version !== format.version) throw new Error(`Unknown format version ${String(version)}`);
    return format.schema.validateSync(value, { strict: true });
  } catch (error) {
    logError("Stored value is unreadable", error);
    return null;
  }
};

export const createStoredValue = <Value>(
  storage: KeyValueStorage,
  key: string,
  format: StoredFormat<Value>,
): StoredValue<Value> => ({
  read: async () => {
    const text = await storage.getItem(key);
    return text === null ? null : parseValue(format, text);
  },
  write: (value) => storage.setItem(key, serializeValue(format, value)),
  remove: () => storage.removeItem(key),
});
