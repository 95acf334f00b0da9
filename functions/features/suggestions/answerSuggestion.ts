import type { Member } from "@ringnote/domains/accounts/member";
import { OperationError } from "@ringnote/domains/shared/operation";
import {
  approveSuggestionOperation,
  dismissSuggestionOperation,
} from "@ringnote/domains/suggestions/operations";
import type { Suggestion, SuggestionState } from "@ringnote/domains/suggestions/suggestion";
import type { ServerContext } from "../../core/context";
import { readDocument } from "../../core/documents";
import { implementOperation } from "../../core/operations";
import { createSuggestedRecord } from "./createSuggestedRecord";
import { getSuggestionCollection } from "./suggestionDocuments";

const readOwnSuggestion = async (
  context: ServerContext,
  member: Member,
  suggestionId: string,
  allowedStates: SuggestionState[],
): Promise<Suggestion> => {
  const reference = getSuggestionCollection(context, member.workspaceId).doc(suggestionId);
  const suggestion = await readDocument(reference);
  if (suggestion?.memberId !== member.id || !allowedStates.includes(suggestion.state)) {
    throw new OperationError("suggestion_not_found");
  }
  return suggestion;
};

export const approveSuggestion = implementOperation(
  approveSuggestionOperation,
  async (context, member, { suggestionId, record, allowDuplicate }) => {
    // `created` admits a repeated request, which returns the record of the first.
    const stored = await readOwnSuggestion(context, member, suggestionId, ["proposed", "created"]);
    const fields = { ...record, email: stored.fields.email };
    return createSuggestedRecord(context, member, { ...stored, fields }, allowDuplicate);
  },
);

export const dismissSuggestion = implementOperation(
  dismissSuggestionOperation,
  async (context, member, { suggestionId, isDismissed }) => {
    await readOwnSuggestion(context, member, suggestionId, ["proposed", "dismissed"]);
    const reference = getSuggestionCollection(context, member.workspaceId).doc(suggestionId);
    await reference.update({ state: isDismissed ? "dismissed" : "proposed" });
    return null;
  },
);
