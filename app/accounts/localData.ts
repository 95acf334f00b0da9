import type { KeyValueStorage } from "../adapters/adapters";
import { getMemberKey } from "../storage/storedValue";

/** Removes every value that this phone stores for `userId`. */
export const removeLocalData = async (storage: KeyValueStorage, userId: string): Promise<void> => {
  const prefix = getMemberKey(userId, "");
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(prefix)));
};
