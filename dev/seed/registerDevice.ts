import { randomBytes } from "node:crypto";
import type { Member } from "@ringnote/domains/accounts/member";
import { getDeviceCollection, type Device } from "@ringnote/functions/features/push/pushDocuments";
import type { DevServer } from "../stack/devServer";

/** Stores a device of `member` as the app does. Returns the token to look up in the push fakes. */
export const registerDevice = async (
  { context }: DevServer,
  member: Member,
  platform: Device["platform"] = "android",
): Promise<string> => {
  const token = randomBytes(32).toString("hex");
  const device: Device = {
    platform,
    token,
    environment: "development",
    updatedAt: context.getTime(),
  };
  await getDeviceCollection(context, member.id).add(device);
  return token;
};
