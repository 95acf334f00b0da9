import { getEndedAt } from "@ringnote/domains/interactions/getEndedAt";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { DAY_MS } from "@ringnote/domains/shared/durations";
import { getLocalDate } from "@ringnote/domains/shared/localTime";
import { writeInBatches } from "@ringnote/functions/core/batches";
import { getInteractionCollection } from "@ringnote/functions/core/documents";
import { matchCounterparts } from "@ringnote/functions/features/crmRecords/matchCounterparts";
import { refreshCrmData } from "@ringnote/functions/features/crmRefresh/refreshCrmData";
import type { DevServer } from "../stack/devServer";
import type { Crm } from "./connectSalesforce";
import type { Team } from "./createTeam";
import { CUSTOMERS, type CustomerKey } from "./customerData";
import { planHistory } from "./planHistory";

const insertNewLead = ({ org, userIds }: Crm, now: number): void => {
  org.insertRecord("Lead", {
    FirstName: "Marta",
    LastName: "Kowalczyk",
    Company: "Birchline Travel",
    Email: "marta@birchline.example",
    OwnerId: userIds.rep,
    CreatedDate: new Date(now - 3 * DAY_MS).toISOString(),
  });
};

/** Returns the id of the Task or Event that the CRM sync would have written for `interaction`. */
const insertActivity = (
  { org }: Crm,
  interaction: Interaction,
  ownerId: string,
  timezone: string,
): string => {
  const {
    id,
    kind,
    subject,
    summary,
    startedAt,
    durationSec,
    matchedRecordId,
    opportunityId,
    accountId,
  } = interaction;
  const fields = {
    Interaction_Id__c: id,
    Subject: subject ?? (kind === "call" ? "Call" : "Text"),
    Description: summary,
    OwnerId: ownerId,
    WhoId: matchedRecordId,
    WhatId: opportunityId ?? accountId,
  };
  return kind === "meeting"
    ? org.insertRecord("Event", {
        ...fields,
        StartDateTime: new Date(startedAt).toISOString(),
        DurationInMinutes: durationSec / 60,
      })
    : org.insertRecord("Task", {
        ...fields,
        Status: "Completed",
        ActivityDate: getLocalDate(startedAt, timezone),
      });
};

/** Inserts 90 days of activity into Salesforce, and returns its interactions without storing them. */
export const seedCrmHistory = async (
  { context }: DevServer,
  team: Team,
  crm: Crm,
): Promise<Interaction[]> => {
  const now = context.getTime();
  const customerKeys = Object.keys(CUSTOMERS) as CustomerKey[];
  const matches = await matchCounterparts(
    context,
    team.admin,
    customerKeys.map((key) => ({ chosenRecordId: crm.recordIds[key] })),
  );

  const interactions = planHistory(team, now).map(({ customerKey, interaction }): Interaction => {
    const customer = CUSTOMERS[customerKey];
    const isFromPhone = interaction.source === "device";
    const matched: Interaction = {
      ...interaction,
      ...matches[customerKeys.indexOf(customerKey)]?.fields,
      counterpartE164: isFromPhone ? customer.phoneE164 : null,
      counterpartEmail: isFromPhone ? null : customer.email,
      participants: isFromPhone
        ? []
        : [{ email: customer.email, name: customer.name, recordId: crm.recordIds[customerKey] }],
      teamVisible: true,
      isImported: true,
      syncState: "synced",
      syncedAt: getEndedAt(interaction),
      nextAttemptAt: null,
    };
    return {
      ...matched,
      crmActivityId: insertActivity(crm, matched, crm.userIds[customer.owner], team.admin.timezone),
    };
  });

  insertNewLead(crm, now);
  await refreshCrmData(context, team.workspaceId);
  return interactions;
};

export const storeInteractions = async (
  { context }: DevServer,
  team: Team,
  interactions: Interaction[],
): Promise<void> => {
  const collection = getInteractionCollection(context, team.workspaceId);
  await writeInBatches(context, interactions, (batch, interaction) =>
    batch.set(collection.doc(interaction.id), interaction),
  );
};

/** Stores 90 days of interactions that are already in Salesforce. */
export const seedHistory = async (server: DevServer, team: Team, crm: Crm): Promise<void> =>
  storeInteractions(server, team, await seedCrmHistory(server, team, crm));
