import { authorizeSalesforce } from "@ringnote/dev/seed/connectSalesforce";
import {
  getSyncHealthOperation,
  linkCrmUserOperation,
  retryAllFailedOperation,
} from "@ringnote/domains/crmConnection/operations";
import { HOUR_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import { readWorkspace } from "@ringnote/functions/core/documents";
import { describe, expect } from "vitest";
import { test } from "../../support/syncFixtures";

const OUTAGE = { type: "status", status: 503, requestPattern: /Interaction_Id__c/ } as const;
const SUMMARY_RULE = {
  objectType: "Task",
  message: "Comments are required",
  isViolated: (task: Record<string, unknown>) => !task.Description,
} as const;

describe("errors", () => {
  test("an outage is retried after 1, 5 and 30 minutes, then hourly, ten times", async ({
    sync,
    server,
    crm,
  }) => {
    crm.org.injectFault({ ...OUTAGE, count: Infinity });
    const id = await sync.log();
    const delays: number[] = [];
    for (let call = await sync.read(id); call?.nextAttemptAt; call = await sync.read(id)) {
      const delayMs = call.nextAttemptAt - server.context.getTime();
      delays.push(Math.round(delayMs / MINUTE_MS));
      await sync.runScheduleAfter(delayMs);
    }
    expect(delays).toEqual([1, 5, 30, 60, 60, 60, 60, 60, 60]);
    expect(await sync.read(id)).toMatchObject({
      syncState: "failed",
      attempts: 10,
      lastError: "crm_unavailable",
    });
  });

  test("a manual retry starts the backoff again", async ({ sync, crm }) => {
    crm.org.injectFault({ ...OUTAGE, count: Infinity });
    const id = await sync.log();
    await sync.runScheduleAfter(MINUTE_MS);
    await sync.edit(id, {});
    expect((await sync.read(id))?.attempts).toBe(1);
  });

  test("the API limit fails the call and keeps the connection", async ({
    sync,
    server,
    team,
    crm,
  }) => {
    crm.org.options.apiRequestLimit = 0;
    expect((await sync.read(await sync.log()))?.lastError).toBe("crm_limit_reached");
    expect((await readWorkspace(server.context, team.workspaceId)).crmConnected).toBe(true);
  });

  test("a validation rule shows its message and is not retried", async ({ sync, crm }) => {
    crm.org.addValidationRule(SUMMARY_RULE);
    expect(await sync.read(await sync.log())).toMatchObject({
      syncState: "failed",
      lastError: SUMMARY_RULE.message,
      nextAttemptAt: null,
    });
  });

  test("an expired token is refreshed without a failed attempt", async ({ sync, crm }) => {
    crm.org.expireAccessTokens();
    expect(await sync.read(await sync.log())).toMatchObject({ syncState: "synced", attempts: 0 });
  });

  test("Retry all syncs the failed calls", async ({ sync, server, team, crm }) => {
    crm.org.injectFault(OUTAGE);
    await sync.log();
    expect(await server.call(retryAllFailedOperation, team.admin, {})).toEqual({ retriedCount: 1 });
    await server.runTriggers();
    expect(sync.listTasks()).toHaveLength(1);
  });

  test("sync health counts pending and failed calls, and no unmatched one", async ({
    sync,
    server,
    team,
    crm,
  }) => {
    crm.org.injectFault(OUTAGE);
    await sync.log();
    await sync.log({ counterpartE164: "+14155550150" });
    const held = await sync.read(await sync.log({ isHeldForSummary: true }));
    expect(await server.call(getSyncHealthOperation, team.admin, {})).toContainEqual({
      memberId: team.rep.id,
      pendingCount: 1,
      failedCount: 1,
      lastError: "crm_unavailable",
      lastCapturedAt: held?.capturedAt,
    });
  });

  test("logs hold no summary or phone number", async ({ sync, server, crm }) => {
    crm.org.injectFault(OUTAGE);
    await sync.log({ summary: "Confidential" });
    expect(server.logs).not.toEqual([]);
    expect(JSON.stringify(server.logs)).not.toMatch(/Confidential|4155550101/);
  });
});

describe("pending reasons", () => {
  test("a revoked grant keeps calls pending until the reconnect", async ({
    sync,
    server,
    team,
    crm,
  }) => {
    crm.org.revokeTokens();
    const id = await sync.log();
    await sync.runScheduleAfter(HOUR_MS);
    expect(await sync.read(id)).toMatchObject({
      syncState: "pending",
      pendingReason: "crm_disconnected",
      attempts: 0,
    });

    await authorizeSalesforce(server, team.admin, crm.org);
    await server.runTriggers();
    expect(sync.listTasks()).toHaveLength(1);
  });

  test.for(["hasExternalIdField", "isApiEnabled"] as const)(
    "calls wait while %s is off, and sync after the next check",
    async (option, { sync, server, crm }) => {
      crm.org.options[option] = false;
      const id = await sync.log();
      expect(await sync.read(id)).toMatchObject({
        pendingReason: "crm_setup_incomplete",
        attempts: 0,
      });

      crm.org.options[option] = true;
      server.advanceTime(5 * MINUTE_MS);
      await server.runJobs("checkCrmSetups");
      expect(sync.listTasks()).toHaveLength(1);
    },
  );

  test("an unlinked member's calls wait for the link", async ({ sync, server, team, crm }) => {
    const memberId = team.rep.id;
    await server.call(linkCrmUserOperation, team.admin, { memberId, crmUserId: null });
    expect((await sync.read(await sync.log()))?.pendingReason).toBe("crm_user_unlinked");

    await server.call(linkCrmUserOperation, team.admin, { memberId, crmUserId: crm.userIds.rep });
    await server.runTriggers();
    expect(sync.listTasks()).toHaveLength(1);
  });

  test("a reconnect during the batch leaves none of its calls pending", async ({
    sync,
    server,
    team,
    crm,
  }) => {
    await sync.store();
    const run = async () => {
      await authorizeSalesforce(server, team.admin, crm.org);
    };
    crm.org.revokeTokens();
    crm.org.injectFault({ type: "intercept", endpoint: "token", afterCommit: true, run });
    await server.runTriggers();
    expect(sync.listTasks()).toHaveLength(1);
  });
});
