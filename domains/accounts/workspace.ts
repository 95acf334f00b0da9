import type { CountryCode } from "libphonenumber-js";
import { boolean, mixed, object, string, type InferType } from "yup";
import {
  idSchema,
  instantSchema,
  nullableInstantSchema,
  nullableTextSchema,
} from "../shared/fields";

/** Why a workspace that has connected Salesforce cannot log to it. */
const CRM_PROBLEMS = ["authorization_revoked", "external_id_missing", "api_disabled"] as const;

/** `workspaces/{workspaceId}`. Only the server writes it. */
export const workspaceSchema = object({
  id: idSchema,
  name: string().required(),
  region: mixed<CountryCode>().required(),
  crmInstanceUrl: nullableTextSchema,
  crmConnected: boolean().required(),
  crmProblem: string().oneOf(CRM_PROBLEMS).nullable().defined(),
  /** The field or object that the connected user cannot read, which stops each refresh. */
  crmUnreadableName: nullableTextSchema,
  /** When the record index last changed. Phones match their unmatched items again on a change. */
  crmIndexChangedAt: nullableInstantSchema,
  chatConnected: boolean().required(),
  reviewBeforeCreate: boolean().required(),
  /** Whether a member's first mailbox or calendar connection imports 30 days of history. */
  importHistory: boolean().required(),
  createdAt: instantSchema,
});
export type Workspace = InferType<typeof workspaceSchema>;
