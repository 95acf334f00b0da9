import type { Member } from "@ringnote/domains/accounts/member";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { OperationError } from "@ringnote/domains/shared/operation";
import type { ApproveSuggestionResult } from "@ringnote/domains/suggestions/operations";
import type { Suggestion } from "@ringnote/domains/suggestions/suggestion";
import { tryConditionalWrite } from "../../core/conditionalWrite";
import type { ServerContext } from "../../core/context";
import { getCollectionGroup, readDocuments, readMember, readWorkspace } from "../../core/documents";
import { createCrmRecord } from "../crmRecords/createCrmRecord";
import { hasRecordWithEmail } from "../crmRecords/findRecords";
import { getSuggestionCollection } from "./suggestionDocuments";

export const RETRY_DELAY_MS = 5 * MINUTE_MS;
const MAX_RETRY_COUNT_PER_RUN = 50;
const TRANSIENT_REASONS = ["crm_unavailable", "crm_limit_reached", "crm_disconnected"];

/** Creates the record of `suggestion.fields`, unless Salesforce has its address by now. */
export const createSuggestedRecord = async (
  context: ServerContext,
  member: Member,
  suggestion: Suggestion,
  allowDuplicate: boolean,
): Promise<ApproveSuggestionResult> => {
  const { id, workspaceId, fields, createdAt } = suggestion;
  const reference = getSuggestionCollection(context, workspaceId).doc(id);
  const requestId = `${id}_${createdAt}`;
  const result = await createCrmRecord(context, member, {
    requestId,
    record: fields,
    allowDuplicate,
  });

  if (result.status === "created") {
    // `set`, since the new match of the source interactions can have withdrawn the document.
    await reference.set({
      ...suggestion,
      state: "created",
      recordId: result.record.id,
      refusalMessage: null,
      nextAttemptAt: null,
      updatedAt: context.getTime(),
    });
  } else if (await hasRecordWithEmail(context, workspaceId, fields.email)) {
    await reference.delete();
    return { status: "existing" };
  }
  return result;
};

const updateSuggestion = async (
  context: ServerContext,
  { workspaceId, id }: Suggestion,
  changes: Partial<Suggestion>,
): Promise<void> => {
  await tryConditionalWrite(getSuggestionCollection(context, workspaceId).doc(id).update(changes));
};

const requestReview = (
  context: ServerContext,
  suggestion: Suggestion,
  refusalMessage: string | null,
): Promise<void> =>
  updateSuggestion(context, suggestion, {
    state: "proposed",
    isAutomatic: false,
    refusalMessage,
    nextAttemptAt: null,
    updatedAt: context.getTime(),
  });

/** After an outage the schedule retries `suggestion`. After any other failure the member reviews it. */
export const createAutomatically = async (
  context: ServerContext,
  member: Member,
  suggestion: Suggestion,
): Promise<void> => {
  try {
    const { status } = await createSuggestedRecord(context, member, suggestion, false);
    if (status === "duplicate") await requestReview(context, suggestion, null);
  } catch (error) {
    if (!(error instanceof OperationError)) throw error;
    if (TRANSIENT_REASONS.includes(error.reason)) return;
    const { message } = error.values;
    await requestReview(context, suggestion, typeof message === "string" ? message : null);
  }
};

export const retryAutomaticCreations = async (context: ServerContext): Promise<void> => {
  const due = getCollectionGroup<Suggestion>(context, "suggestions")
    .where("nextAttemptAt", "<=", context.getTime())
    .limit(MAX_RETRY_COUNT_PER_RUN);
  for (const suggestion of await readDocuments(due)) {
    const nextAttemptAt = context.getTime() + RETRY_DELAY_MS;
    await updateSuggestion(context, suggestion, { nextAttemptAt });
    const member = await readMember(context, suggestion.memberId);
    if (!member) continue;
    const { reviewBeforeCreate } = await readWorkspace(context, suggestion.workspaceId);
    if (reviewBeforeCreate) await requestReview(context, suggestion, null);
    else await createAutomatically(context, member, suggestion);
  }
};
