import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import { registerDevice } from "@ringnote/dev/seed/registerDevice";
import { deleteAccountOperation } from "@ringnote/domains/accounts/operations";
import {
  OAUTH_PROVIDER_IDS,
  startAuthorizationOperation,
} from "@ringnote/domains/connections/operations";
import { getRecordDetailOperation } from "@ringnote/domains/crm/operations";
import { getCrmStatusOperation } from "@ringnote/domains/crmConnection/operations";
import { HOUR_MS } from "@ringnote/domains/shared/durations";
import { getAlertCollection, readDocuments } from "@ringnote/functions/core/documents";
import { describe, expect } from "vitest";
import type { TestServer } from "../../support/createTestServer";
import { test } from "../accounts/activityFixtures";

const NO_OPTIONAL_PROVIDERS = {
  google: null,
  microsoft: null,
  slack: null,
  languageModel: null,
  apns: null,
};

const removeAllProviders = ({ context }: TestServer) =>
  Object.assign(context.settings, NO_OPTIONAL_PROVIDERS, { salesforce: null });

const listErrorLogs = ({ logs }: TestServer) => logs.filter(({ level }) => level === "error");

describe("a deployment without providers", () => {
  test("refuses each consent with the reason", async ({ server, team }) => {
    removeAllProviders(server);

    for (const provider of OAUTH_PROVIDER_IDS) {
      await expect(
        server.call(startAuthorizationOperation, team.admin, { provider }),
      ).rejects.toMatchObject({ reason: "provider_not_configured" });
    }
  });

  test("reports Salesforce as not connected", async ({ server, team }) => {
    removeAllProviders(server);

    expect(await server.call(getCrmStatusOperation, team.admin, {})).toMatchObject({
      isConnected: false,
    });
  });
});

test("with only Salesforce, an iPhone's call is logged and raises its alert", async ({
  server,
  team,
  sync,
}) => {
  Object.assign(server.context.settings, NO_OPTIONAL_PROVIDERS);
  await registerDevice(server, team.rep, "ios");

  await sync.log({ summary: "They are ready to sign." });

  expect(sync.listTasks()).toHaveLength(1);
  expect(
    await readDocuments(
      getAlertCollection(server.context, team.workspaceId).where("kind", "==", "ready_to_sign"),
    ),
  ).toHaveLength(1);
});

describe("after connected providers are removed from the settings", () => {
  test("the schedule runs without an error", async ({ server, crm, activity: _activity }) => {
    await server.runTriggers();
    removeAllProviders(server);
    crm.org.expireAccessTokens();

    server.advanceTime(2 * HOUR_MS);
    await server.runJobs();

    expect(listErrorLogs(server)).toEqual([]);
  });

  test("a record opens without Salesforce's history", async ({ server, team, crm }) => {
    removeAllProviders(server);
    crm.org.expireAccessTokens();

    expect(
      await server.call(getRecordDetailOperation, team.rep, { recordId: crm.recordIds.priya }),
    ).toMatchObject({ record: { emails: [CUSTOMERS.priya.email] }, isHistoryComplete: false });
  });

  test("a member can delete their account", async ({ server, team, activity: _activity }) => {
    removeAllProviders(server);

    await expect(server.call(deleteAccountOperation, team.rep, {})).resolves.toBeNull();
  });
});
