import type { Schema } from "yup";
import type { KeyValueStorage } from "../adapters/adapters";
import { logError } from "../adapters/logger";

/** One kind of AsyncStorage value. A change to `schema` needs a new `version` and a migration. */
export type StoredFormat<Value> = {
  version: number;
  schema: Schema<Value>;
  /** Stores a second copy, for a single value whose loss would drop a call or upload a personal one. */
  hasBackup?: boolean;
};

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

/** True for text that a later release of the app wrote, which this one reads after a downgrade. */
export const hasNewerVersion = <Value>(format: StoredFormat<Value>, text: string): boolean => {
  try {
    return (JSON.parse(text) as { version: number }).version > format.version;
  } catch {
    return false;
  }
};

export const createStoredValue = <Value>(
  storage: KeyValueStorage,
  key: string,
  format: StoredFormat<Value>,
): StoredValue<Value> => {
  const keys = format.hasBackup ? [key, `${key}.backup`] : [key];
  return {
    read: async () => {
      for (const copyKey of keys) {
        const text = await storage.getItem(copyKey);
        const value = text === null ? null : parseValue(format, text);
        if (value !== null) return value;
      }
      return null;
    },
    write: async (value) => {
      const text = serializeValue(format, value);
      await Promise.all(keys.map((copyKey) => storage.setItem(copyKey, text)));
    },
    remove: () => storage.multiRemove(keys),
  };
};
