import { seedCompetitors } from "@ringnote/dev/seed/competitors";
import type { Team } from "@ringnote/dev/seed/createTeam";
import type { Member } from "@ringnote/domains/accounts/member";
import { getCompetitorReportOperation } from "@ringnote/domains/competitors/operations";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import type { ReportScope } from "@ringnote/domains/reports/period";
import {
  getAlertCollection,
  getInteractionCollection,
  readDocuments,
} from "@ringnote/functions/core/documents";
import { getMentionCollection } from "@ringnote/functions/features/signals/mentionStore";
import { getDeviceCollection } from "@ringnote/functions/features/push/pushDocuments";
import { analyzeInteractionTrigger } from "@ringnote/functions/features/signals/analyzeInteraction";
import type { TestServer } from "../../support/createTestServer";
import { test as serverTest } from "../../support/serverFixtures";
import { storeMessage, type MessageFields } from "../../support/storeMessage";

export const READY_TO_SIGN = "We're ready to move forward and sign.";

/** Runs only the analysis trigger, so that these tests need no Salesforce org. */
const createSignalDriver = (server: TestServer, team: Team) => {
  const { context } = server;
  const { workspaceId } = team;
  const interactions = getInteractionCollection(context, workspaceId);

  const trigger = (before: Interaction | null, after: Interaction | null) =>
    analyzeInteractionTrigger.handle(context, {
      workspaceId,
      documentId: (after ?? before)!.id,
      before,
      after,
    });
  const store = (text: string, fields?: MessageFields, member = team.rep) =>
    storeMessage(context, member, text, fields);
  const readReport = (caller: Member = team.manager, scope: Partial<ReportScope> = {}) =>
    server.call(getCompetitorReportOperation, caller, { periodDays: 30, memberId: null, ...scope });

  return {
    model: server.fakes.languageModel,
    trigger,
    store,
    readReport,
    receive: async (...parameters: Parameters<typeof store>) => {
      const interaction = await store(...parameters);
      await trigger(null, interaction);
      return interaction;
    },
    edit: async (interaction: Interaction, changes: Partial<Interaction>) => {
      await interactions.doc(interaction.id).update(changes);
      await trigger(interaction, { ...interaction, ...changes });
    },
    remove: async (interaction: Interaction) => {
      await interactions.doc(interaction.id).delete();
      await trigger(interaction, null);
    },
    retryAfter: (delayMs: number) => {
      server.advanceTime(delayMs);
      return server.runJobs("retryAnalyses");
    },
    /** Without the at-risk alerts that a connected org raises. */
    listAlerts: async () =>
      (await readDocuments(getAlertCollection(context, workspaceId))).filter(({ risk }) => !risk),
    listMentions: () => readDocuments(getMentionCollection(context, workspaceId)),
    /** The nonzero customer counts by competitor name. */
    readCounts: async (...parameters: Parameters<typeof readReport>) =>
      Object.fromEntries(
        (await readReport(...parameters)).competitors
          .filter(({ customerCount }) => customerCount > 0)
          .map(({ name, customerCount }) => [name, customerCount]),
      ),
    /** Gives each member a device whose push token is the member's display name. */
    registerDevices: () =>
      Promise.all(
        team.members.map(({ id, displayName: token }) =>
          getDeviceCollection(context, id)
            .doc("phone")
            .set({ platform: "android", token, environment: "production", updatedAt: 0 }),
        ),
      ),
    listPushRecipients: () =>
      server.fakes.fcm
        .listDeliveries()
        .map(({ token }) => token)
        .sort(),
  };
};

export const test = serverTest.extend<{ signals: ReturnType<typeof createSignalDriver> }>({
  signals: async ({ server, team }, use) => {
    await seedCompetitors(server, team);
    await use(createSignalDriver(server, team));
  },
});
