import { replaceRecords, type CurrentRecords } from "@ringnote/domains/crmSync/replaceRecords";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { getActivityKey } from "@ringnote/domains/interactions/interactionId";
import { readCurrentRecords } from "../../providers/salesforce/currentRecords";
import { isRefusal } from "../../providers/salesforce/errors";
import { checkCrmSetup } from "../crmConnection/checkCrmSetup";
import { getSalesforceClient } from "../crmConnection/salesforceClient";
import { attemptSync, getErrorResult, type Attempt } from "./attemptSync";
import { readConnectionState, type SyncRun } from "./syncRun";

const hasStaleRecord = ({ error }: Attempt): boolean =>
  isRefusal(
    error,
    "CANNOT_UPDATE_CONVERTED_LEAD",
    "ENTITY_IS_DELETED",
    "INVALID_CROSS_REFERENCE_KEY",
  );

const hasStaleSchema = ({ error }: Attempt): boolean =>
  isRefusal(error, "INVALID_FIELD", "INVALID_FIELD_FOR_INSERT_UPDATE");

const readRecordsOf = (run: SyncRun, interactions: Interaction[]): Promise<CurrentRecords> =>
  readCurrentRecords(
    getSalesforceClient(run.context, run.workspace.id),
    interactions.flatMap(({ recordIds }) => recordIds),
    interactions.flatMap(({ opportunityId }) => opportunityId ?? []),
  );

/** Replaces merged, converted and deleted records, in the siblings too, and writes again. */
const retryWithCurrentRecords = async (
  run: SyncRun,
  stale: Attempt[],
  all: Attempt[],
): Promise<Attempt[]> => {
  const staleInteractions = stale.map(({ interaction }) => interaction);
  const keys = new Set(staleInteractions.map(getActivityKey));
  const siblings = [...run.siblings, ...all.map(({ interaction }) => interaction)].filter(
    (interaction) =>
      keys.has(getActivityKey(interaction)) && !staleInteractions.includes(interaction),
  );
  const records = await readRecordsOf(run, [...staleInteractions, ...siblings]);
  return attemptSync(
    {
      ...run,
      siblings: siblings.map((sibling) => ({ ...sibling, ...replaceRecords(sibling, records) })),
    },
    stale.map(({ interaction, matchFields }) => {
      const replacedFields = replaceRecords(interaction, records);
      return {
        interaction: { ...interaction, ...replacedFields },
        matchFields: { ...matchFields, ...replacedFields },
        isResolved: true,
      };
    }),
  );
};

/** An admin removed a field or its permission since the last describe. */
const retryWithCurrentSchema = async (run: SyncRun, stale: Attempt[]): Promise<Attempt[]> => {
  await checkCrmSetup(run.context, run.workspace.id);
  return attemptSync(
    { ...run, ...(await readConnectionState(run.context, run.workspace.id)) },
    stale,
  );
};

const REPAIRS = [
  { applies: hasStaleSchema, retry: retryWithCurrentSchema },
  { applies: hasStaleRecord, retry: retryWithCurrentRecords },
];

/** Tries once more the attempts that Salesforce refused for a reason that Ringnote can correct. */
export const repairAttempts = async (run: SyncRun, attempts: Attempt[]): Promise<Attempt[]> => {
  let current = attempts;
  for (const { applies, retry } of REPAIRS) {
    const stale = current.filter(applies);
    if (stale.length === 0) continue;
    const retried = await retry(run, stale, current).catch((error: unknown) =>
      stale.map((attempt) => ({
        ...attempt,
        error,
        result: getErrorResult(run.context, attempt.interaction, error),
      })),
    );
    current = [...current.filter((attempt) => !applies(attempt)), ...retried];
  }
  return current;
};
