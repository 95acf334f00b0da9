import type { KeyValueStorage } from "../../app/adapters/adapters";

/** AsyncStorage in memory, with write failures on demand. */
export const createFakeStorage = () => {
  const values = new Map<string, string>();
  let remainingWriteCount = Infinity;
  let interceptWrite: (() => Promise<void>) | null = null;

  const write = async (change: () => void) => {
    if (interceptWrite) await interceptWrite();
    if (remainingWriteCount <= 0) throw new Error("database or disk is full");
    remainingWriteCount -= 1;
    change();
  };

  const adapter: KeyValueStorage = {
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    setItem: (key, value) => write(() => values.set(key, value)),
    removeItem: (key) => write(() => values.delete(key)),
    multiRemove: (keys) => write(() => keys.forEach((key) => values.delete(key))),
  };

  return {
    adapter,
    values,
    /** Every write after the next `writeCount` fails. `Infinity` restores the storage. */
    failAfterWrites: (writeCount: number) => void (remainingWriteCount = writeCount),
    /** Each write awaits `interceptor` first, and fails when it rejects. */
    setWriteInterceptor: (interceptor: typeof interceptWrite) =>
      void (interceptWrite = interceptor),
  };
};
