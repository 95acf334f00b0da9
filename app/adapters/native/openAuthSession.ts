import { createURL } from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";
import type { DeviceAdapters } from "../deviceAdapters";

export const openAuthSession: DeviceAdapters["openAuthSession"] = async (url) => {
  // In a build this is `ringnote://oauth`, the server's `appRedirectUrl`.
  const result = await openAuthSessionAsync(url, createURL("oauth"));
  return result.type === "success" ? result.url : null;
};
