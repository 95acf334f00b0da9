import { array, boolean, mixed, object, string, type InferType } from "yup";
import type { CountryCode } from "libphonenumber-js";
import { ALERT_KINDS } from "../alerts/alert";
import { idSchema, instantSchema, nullableTextSchema } from "../shared/fields";

export const ROLES = ["rep", "manager", "admin"] as const;
export type Role = (typeof ROLES)[number];

export const NOTIFICATION_KINDS = [
  ...ALERT_KINDS,
  "meeting_brief",
  "meeting_summary",
  "daily_summary",
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** `members/{uid}`. The id is the Firebase Authentication user id. */
export const memberSchema = object({
  id: idSchema,
  workspaceId: idSchema,
  email: string().required(),
  role: string().oneOf(ROLES).required(),
  crmUserId: nullableTextSchema,
  chatUserId: nullableTextSchema,
  joinedAt: instantSchema,
  /** Nothing that started before this instant is stored. 0 until the member deletes their data. */
  captureAfter: instantSchema,

  // The member writes the fields below; the server writes those above.
  displayName: string().required(),
  timezone: string().required(),
  region: mixed<CountryCode>().required(),
  mutedNotifications: array(string().oneOf(NOTIFICATION_KINDS).required()).required(),
  quietHoursEnabled: boolean().required(),
});
export type Member = InferType<typeof memberSchema>;

/** Admins have a manager's access. */
export const canViewTeam = (member: Pick<Member, "role">): boolean => member.role !== "rep";

/** True when `viewer` may see the alerts, mentions and figures of the member `ownerId`. */
export const canViewDataOf = (viewer: Pick<Member, "id" | "role">, ownerId: string): boolean =>
  viewer.id === ownerId || canViewTeam(viewer);
