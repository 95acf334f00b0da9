import { belongsInCrm } from "@ringnote/domains/crmSync/syncRules";
import { getActivityKey } from "@ringnote/domains/interactions/interactionId";
import { partition } from "es-toolkit";
import { isStaleRecordError, isStaleSchemaError } from "../../providers/salesforce/errors";
import { refreshSchema } from "../crmOrg/refreshSchema";
import { refreshCrmData } from "../crmRefresh/refreshCrmData";
import { attemptSync, getErrorResult, type Attempt } from "./attemptSync";
import { matchInteractions } from "./matchInteractions";
import { readConnectionState, type CrmSyncRun } from "./crmSyncRun";

/** A record was merged, converted or deleted since the last pull of the index. */
const retryWithCurrentRecords = async (run: CrmSyncRun, stale: Attempt[]): Promise<Attempt[]> => {
  const { context, workspace } = run;
  await refreshCrmData(context, workspace.id);

  // The stale id can also be in a sibling's match.
  const interactions = stale.map(({ interaction }) => interaction);
  const keys = new Set(interactions.map(getActivityKey));
  const storedSiblings = run.siblings.filter(
    (sibling) => belongsInCrm(sibling) && keys.has(getActivityKey(sibling)),
  );
  const [candidates, siblings] = await Promise.all([
    matchInteractions(context, workspace.id, run, interactions),
    matchInteractions(context, workspace.id, run, storedSiblings),
  ]);
  return attemptSync(
    { ...run, siblings: siblings.map(({ interaction }) => interaction) },
    candidates.map((candidate, index) => ({
      ...candidate,
      matchFields: { ...stale[index]?.matchFields, ...candidate.matchFields },
    })),
  );
};

/** An admin removed a field or its permission since the last describe. */
const retryWithCurrentSchema = async (run: CrmSyncRun, stale: Attempt[]): Promise<Attempt[]> => {
  await refreshSchema(run.context, run.workspace.id);
  const state = await readConnectionState(run.context, run.workspace.id);
  return attemptSync({ ...run, ...state }, stale);
};

const REPAIRS = [
  { isRepairable: isStaleSchemaError, retry: retryWithCurrentSchema },
  { isRepairable: isStaleRecordError, retry: retryWithCurrentRecords },
];

/** Tries once more the attempts that Salesforce refused for a reason that Ringnote can correct. */
export const repairAttempts = async (run: CrmSyncRun, attempts: Attempt[]): Promise<Attempt[]> => {
  let current = attempts;
  for (const { isRepairable, retry } of REPAIRS) {
    const [stale, others] = partition(current, ({ error }) => isRepairable(error));
    if (stale.length === 0) continue;
    const siblings = [...run.siblings, ...others.map(({ interaction }) => interaction)];
    const retried = await retry({ ...run, siblings }, stale).catch((error: unknown) =>
      stale.map((attempt) => ({
        ...attempt,
        error,
        result: getErrorResult(run.context, attempt.interaction, error),
      })),
    );
    current = [...others, ...retried];
  }
  return current;
};
