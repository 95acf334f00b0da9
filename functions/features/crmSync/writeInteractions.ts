import { getFollowUpKey, type ActivityPlan } from "@ringnote/domains/crmSync/activity";
import { planActivity, type Contribution } from "@ringnote/domains/crmSync/planActivity";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { getActivityKey } from "@ringnote/domains/interactions/interactionId";
import { ProviderUnavailableError } from "../../providers/errors";
import { writeActivities, type ActivityResult } from "../../providers/salesforce/writeActivities";
import { getSalesforceClient } from "../crmOrg/salesforceClient";
import { findMember, WRITE_DURATION_MS, type CrmSyncRun } from "./crmSyncRun";

export type CrmIds = Partial<Pick<Interaction, "crmActivityId" | "crmFollowUpId">>;

/** `crmIds` holds what was written, also when `error` says that another part was not. */
export type WriteOutcome = { crmIds: CrmIds; error: unknown };

type Groups = Map<string, [Contribution, ...Contribution[]]>;

const groupByActivityKey = (run: CrmSyncRun, interactions: Interaction[]): Groups => {
  const groups: Groups = new Map();
  for (const interaction of interactions) {
    const key = getActivityKey(interaction);
    const contribution = { interaction, member: findMember(run, interaction) };
    groups.set(key, [contribution, ...(groups.get(key) ?? [])]);
  }
  return groups;
};

const toOutcome = (activity?: ActivityResult, followUp?: ActivityResult): WriteOutcome => ({
  crmIds: {
    ...(activity && !activity.error && { crmActivityId: activity.id }),
    ...(followUp && !followUp.error && { crmFollowUpId: followUp.id }),
  },
  error: activity?.error ?? followUp?.error ?? null,
});

/**
 * Writes the activities of `changed`, each built with its share of `unchanged`. Returns the
 * outcomes by interaction id. One interaction's failure never affects another activity.
 */
export const writeInteractions = async (
  run: CrmSyncRun,
  changed: Interaction[],
  unchanged: Interaction[],
): Promise<Map<string, WriteOutcome>> => {
  const { context, workspace, schema, lease } = run;
  const unchangedGroups = groupByActivityKey(run, unchanged);
  const plans: ActivityPlan[] = [];
  const planErrors = new Map<string, ActivityResult>();
  for (const [key, contributions] of groupByActivityKey(run, changed)) {
    try {
      plans.push(planActivity(key, contributions, unchangedGroups.get(key) ?? []));
    } catch (error) {
      planErrors.set(key, { id: null, error });
    }
  }

  const assertCanWrite = (): void => {
    if (lease.getRemainingMs() >= WRITE_DURATION_MS) return;
    throw new ProviderUnavailableError("The sync lease expires before another write could end");
  };
  const client = getSalesforceClient(context, workspace.id);
  const results = await writeActivities({ client, schema, assertCanWrite }, plans);

  return new Map(
    changed.map((interaction) => {
      const key = getActivityKey(interaction);
      const followUp = results.get(getFollowUpKey(interaction.id));
      return [interaction.id, toOutcome(planErrors.get(key) ?? results.get(key), followUp)];
    }),
  );
};
