import {
  getFailureResult,
  getPendingResult,
  getResultWithoutWrite,
  getSuccessResult,
  type SyncResult,
} from "@ringnote/domains/crmSync/syncResult";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { truncateText } from "@ringnote/domains/shared/truncateText";
import type { ServerContext } from "../../core/context";
import { describeError } from "../../core/describeError";
import {
  CredentialRevokedError,
  ProviderThrottledError,
  ProviderUnavailableError,
} from "../../providers/errors";
import {
  isStaleRecordError,
  SalesforceApiDisabledError,
  SalesforceRefusalError,
} from "../../providers/salesforce/errors";
import type { Candidate } from "./matchInteractions";
import { findMember, type CrmSyncRun } from "./crmSyncRun";
import { writeInteractions, type WriteOutcome } from "./writeInteractions";

const MAX_ERROR_LENGTH = 500;

export type Attempt = Candidate & WriteOutcome & { result: SyncResult };

export const getErrorResult = (
  context: ServerContext,
  interaction: Interaction,
  error: unknown,
): SyncResult => {
  if (error instanceof CredentialRevokedError) return getPendingResult("crm_disconnected");
  if (error instanceof SalesforceApiDisabledError) return getPendingResult("crm_setup_incomplete");

  context.logger.warn("CRM sync failed", {
    interactionId: interaction.id,
    ...describeError(error),
  });
  const isRefused = error instanceof SalesforceRefusalError;
  const transientError =
    error instanceof ProviderThrottledError ? "crm_limit_reached" : "crm_unavailable";
  const lastError = isRefused ? truncateText(error.message, MAX_ERROR_LENGTH) : transientError;
  // A stale record resolves once the record index has caught up.
  const isRetryable = !isRefused || isStaleRecordError(error);
  return getFailureResult(interaction, { lastError, isRetryable }, context.getTime());
};

/** Writes those of `candidates` that the CRM must receive now, and returns the result of each. */
export const attemptSync = async (run: CrmSyncRun, candidates: Candidate[]): Promise<Attempt[]> => {
  const { context, workspace } = run;
  const now = context.getTime();
  const decisions = candidates.map((candidate) => {
    const member = findMember(run, candidate.interaction);
    const result = getResultWithoutWrite(candidate.interaction, member, workspace, now);
    return { candidate, result, isWritten: result === null && candidate.isResolved };
  });

  const listInteractions = (isWritten: boolean): Interaction[] =>
    decisions
      .filter((decision) => decision.isWritten === isWritten)
      .map(({ candidate }) => candidate.interaction);
  const unchanged = [...listInteractions(false), ...run.siblings];
  const outcomes = await writeInteractions(run, listInteractions(true), unchanged);

  return decisions.map(({ candidate, result }): Attempt => {
    if (result) return { ...candidate, crmIds: {}, error: null, result };
    const { interaction } = candidate;
    const outcome = outcomes.get(interaction.id) ?? {
      crmIds: {},
      error: new ProviderUnavailableError("The record lookup could not run"),
    };
    return {
      ...candidate,
      ...outcome,
      result: outcome.error
        ? getErrorResult(context, interaction, outcome.error)
        : getSuccessResult(interaction, context.getTime()),
    };
  });
};
