import { boolean, object } from "yup";
import { newRecordSchema, type NewRecord } from "../crm/newRecord";
import type { CreateRecordResult } from "../crm/operations";
import { idSchema } from "../shared/fields";
import type { Operation } from "../shared/operation";

export type ApproveSuggestionInput = {
  suggestionId: string;
  /** The suggested fields with the member's edits. The address cannot change. */
  record: NewRecord;
  allowDuplicate: boolean;
};

/** `existing`: Salesforce already has the address, and the suggestion is deleted. */
export type ApproveSuggestionResult = CreateRecordResult | { status: "existing" };

export const approveSuggestionOperation: Operation<
  ApproveSuggestionInput,
  ApproveSuggestionResult
> = {
  name: "approveSuggestion",
  functionName: "crmCreateRecord",
  access: "member",
  inputSchema: object({
    suggestionId: idSchema,
    record: newRecordSchema,
    allowDuplicate: boolean().required(),
  }),
};

/** `isDismissed: false` undoes a dismissal. */
export const dismissSuggestionOperation: Operation<
  { suggestionId: string; isDismissed: boolean },
  null
> = {
  name: "dismissSuggestion",
  access: "member",
  inputSchema: object({ suggestionId: idSchema, isDismissed: boolean().required() }),
};
