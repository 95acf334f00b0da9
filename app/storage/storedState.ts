import { Mutex } from "async-mutex";
import type { KeyValueStorage } from "../adapters/adapters";
import { createStoredValue, type StoredFormat } from "./storedValue";

/** A stored value with a copy in memory, which changes only after the write has succeeded. */
export type StoredState<Value> = {
  get: () => Value;
  /** Updates run one at a time. Returning the current value writes nothing. */
  update: (getNextValue: (value: Value) => Value) => Promise<void>;
};

export const loadStoredState = async <Value>(
  storage: KeyValueStorage,
  key: string,
  format: StoredFormat<Value>,
  initialValue: Value,
  onChange?: () => void,
): Promise<StoredState<Value>> => {
  const stored = createStoredValue(storage, key, format);
  const mutex = new Mutex();
  let value = (await stored.read()) ?? initialValue;

  return {
    get: () => value,
    update: (getNextValue) =>
      mutex.runExclusive(async () => {
        const nextValue = getNextValue(value);
        if (nextValue === value) return;
        await stored.write(nextValue);
        value = nextValue;
        onChange?.();
      }),
  };
};
