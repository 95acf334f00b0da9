import type { Crm } from "@ringnote/dev/seed/connectSalesforce";
import type { Team } from "@ringnote/dev/seed/createTeam";
import type { Member } from "@ringnote/domains/accounts/member";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { getReportOperation } from "@ringnote/domains/reports/operations";
import type { PeriodDays } from "@ringnote/domains/reports/period";
import { DAY_MS } from "@ringnote/domains/shared/durations";
import { getLocalDate } from "@ringnote/domains/shared/localTime";
import {
  getAlertCollection,
  getInteractionCollection,
  readDocuments,
} from "@ringnote/functions/core/documents";
import { refreshCrmData } from "@ringnote/functions/features/crmRefresh/refreshCrmData";
import { buildLoggedInteraction } from "../../support/buildLoggedInteraction";
import type { TestServer } from "../../support/createTestServer";
import { test as serverTest } from "../../support/serverFixtures";

const createReportDriver = (server: TestServer, team: Team) => ({
  /** Stores an interaction that started `daysAgo` days ago. */
  store: async (member: Member, daysAgo: number, fields: Partial<Interaction> = {}) => {
    const interaction = buildLoggedInteraction(member, {
      startedAt: server.context.getTime() - daysAgo * DAY_MS,
      ...fields,
    });
    await getInteractionCollection(server.context, team.workspaceId)
      .doc(interaction.id)
      .set(interaction);
    return interaction;
  },
  read: async (caller: Member, memberId: string | null = null, periodDays: PeriodDays = 7) => {
    await server.runTriggers();
    return server.call(getReportOperation, caller, { periodDays, memberId });
  },
});

const createPipelineDriver = (server: TestServer, team: Team, { org, userIds }: Crm) => {
  /** Returns the members' local date `dayCount` days from now. */
  const getDate = (dayCount: number) =>
    getLocalDate(server.context.getTime() + dayCount * DAY_MS, team.rep.timezone);
  return {
    getDate,
    /** Inserts a healthy opportunity of the rep, changed by `fields`. */
    insertOpportunity: (fields: Record<string, string | number | null> = {}) =>
      org.insertRecord("Opportunity", {
        Name: "Test deal",
        OwnerId: userIds.rep,
        StageName: "Qualification",
        Amount: 1000,
        CloseDate: getDate(60),
        LastActivityDate: getDate(-1),
        ...fields,
      }),
    refresh: async () => {
      await server.runTriggers();
      await refreshCrmData(server.context, team.workspaceId);
    },
    listAlerts: (opportunityId: string) =>
      readDocuments(
        getAlertCollection(server.context, team.workspaceId).where(
          "opportunityId",
          "==",
          opportunityId,
        ),
      ),
  };
};

export const test = serverTest.extend<{
  reports: ReturnType<typeof createReportDriver>;
  pipeline: ReturnType<typeof createPipelineDriver>;
}>({
  reports: ({ server, team }, use) => use(createReportDriver(server, team)),
  pipeline: ({ server, team, crm }, use) => use(createPipelineDriver(server, team, crm)),
});
