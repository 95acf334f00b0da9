import { object } from "yup";
import { idSchema } from "../shared/fields";
import type { NoInput, Operation } from "../shared/operation";
import { type CrmDefaults, crmDefaultsSchema, type RequiredCrmField } from "./crmDefaults";
import type { CrmStatus, CrmUser, MemberSyncHealth } from "./crmStatus";

export const getCrmStatusOperation: Operation<NoInput, CrmStatus, "admin"> = {
  name: "getCrmStatus",
  access: "admin",
  inputSchema: object({}),
};

/** Describes the org again, and releases the pending interactions if nothing is missing. */
export const checkCrmSetupOperation: Operation<NoInput, CrmStatus, "admin"> = {
  name: "checkCrmSetup",
  access: "admin",
  inputSchema: object({}),
};

export const disconnectCrmOperation: Operation<NoInput, null, "admin"> = {
  name: "disconnectCrm",
  access: "admin",
  inputSchema: object({}),
};

/** Lists the org's active users by name. */
export const listCrmUsersOperation: Operation<NoInput, CrmUser[], "admin"> = {
  name: "listCrmUsers",
  access: "admin",
  inputSchema: object({}),
};

/** A null `crmUserId` removes the link. */
export const linkCrmUserOperation: Operation<
  { memberId: string; crmUserId: string | null },
  null,
  "admin"
> = {
  name: "linkCrmUser",
  access: "admin",
  inputSchema: object({ memberId: idSchema, crmUserId: idSchema.nullable() }),
};

export const getRequiredCrmFieldsOperation: Operation<
  NoInput,
  { lead: RequiredCrmField[]; contact: RequiredCrmField[]; defaults: CrmDefaults },
  "admin"
> = { name: "getRequiredCrmFields", access: "admin", inputSchema: object({}) };

export const saveCrmDefaultsOperation: Operation<CrmDefaults, null, "admin"> = {
  name: "saveCrmDefaults",
  access: "admin",
  inputSchema: crmDefaultsSchema,
};

export const getSyncHealthOperation: Operation<NoInput, MemberSyncHealth[], "admin"> = {
  name: "getSyncHealth",
  access: "admin",
  inputSchema: object({}),
};

/** Makes every failed interaction of the workspace pending again. */
export const retryAllFailedOperation: Operation<NoInput, { retriedCount: number }, "admin"> = {
  name: "retryAllFailed",
  access: "admin",
  inputSchema: object({}),
};

/** Marks the caller's interaction as ignored and deletes the activity that Ringnote created. */
export const removeFromCrmOperation: Operation<{ interactionId: string }, null> = {
  name: "removeFromCrm",
  access: "member",
  inputSchema: object({ interactionId: idSchema }),
};
