import type { NotificationKind } from "@ringnote/domains/accounts/member";
import { defineMemberCollection, defineWorkspaceCollection } from "../../core/documents";

export type PushMessage = {
  kind: NotificationKind;
  /** A member receives one push per `key`, however often `sendPush` is called with it. */
  key: string;
  title: string;
  body: string;
  /** The link path of the screen that a tap opens, such as `alerts/<id>`. */
  path: string;
};

/** `workspaces/{workspaceId}/pushes/{id}`: the record that a key was sent. No client reads it. */
export type PushReceipt = {
  id: string;
  workspaceId: string;
  memberId: string;
  /** The first delivery attempt: the time of the call, or the end of quiet hours. */
  sendAt: number;
  /** Set until the delivery to `deviceIds` has succeeded or its retries have ended. */
  unsent: { message: PushMessage; deviceIds: string[] } | null;
  /** When the schedule next reads the receipt: to send `unsent`, or else to delete it. */
  dueAt: number;
};

export type Device = {
  platform: "android" | "ios";
  token: string;
  /** The APNs environment of an iOS build. */
  environment: "development" | "production";
  updatedAt: number;
};

export const getPushCollection = defineWorkspaceCollection<PushReceipt>("pushes");

export const getDeviceCollection = defineMemberCollection<Device>("devices");
