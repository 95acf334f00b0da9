import { connectSalesforce } from "@ringnote/dev/seed/connectSalesforce";
import type { Team } from "@ringnote/dev/seed/createTeam";
import { DAY_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import { getLocalDate } from "@ringnote/domains/shared/localTime";
import { getOpportunityCollection } from "@ringnote/functions/core/documents";
import { refreshCrmData } from "@ringnote/functions/features/crmRefresh/refreshCrmData";
import { expect } from "vitest";
import { countFirestoreOperations } from "../../support/countFirestoreOperations";
import type { TestServer } from "../../support/createTestServer";
import { test } from "./recordFixtures";

const readSnapshot = (server: TestServer, team: Team, id: string) =>
  getOpportunityCollection(server.context, team.workspaceId).doc(id).get();

test("only the last two active open stages are late", async ({ server, team, crm, records }) => {
  const negotiation = crm.org.listRecords("OpportunityStage")[4]!;
  crm.org.updateRecord(negotiation.Id, { IsActive: false });
  await records.refresh();

  const { docs } = await getOpportunityCollection(server.context, team.workspaceId)
    .where("isLateStage", "==", true)
    .get();

  expect(new Set(docs.map((item) => item.data().stage))).toEqual(
    new Set(["Needs Analysis", "Proposal"]),
  );
});

test("a closed opportunity loses its snapshot", async ({ server, team, crm, records }) => {
  crm.org.updateRecord(crm.opportunityIds.norvale, { StageName: "Closed Won" });

  await records.refresh();

  expect((await readSnapshot(server, team, crm.opportunityIds.norvale)).exists).toBe(false);
});

test("an unchanged opportunity is not written again", async ({ server, team, crm, records }) => {
  const before = await readSnapshot(server, team, crm.opportunityIds.norvale);

  await records.refresh();

  const after = await readSnapshot(server, team, crm.opportunityIds.norvale);
  expect(after.updateTime).toEqual(before.updateTime);
});

test("a planned meeting is not the last activity", async ({ server, team, crm, records }) => {
  const WhatId = crm.opportunityIds.tessel;
  const StartDateTime = new Date(server.context.getTime() + 3 * DAY_MS).toISOString();
  crm.org.insertRecord("Task", { WhatId, Status: "Completed", ActivityDate: "2020-01-05" });
  crm.org.insertRecord("Event", { WhatId, StartDateTime, DurationInMinutes: 30 });

  await records.refresh();

  const { lastActivityAt } = (await readSnapshot(server, team, WhatId)).data()!;
  expect(getLocalDate(lastActivityAt!, team.rep.timezone)).toBe("2020-01-05");
});

test("an amount is converted to the corporate currency", async ({ server, team }) => {
  const crm = await connectSalesforce(server, team, { currencies: { EUR: 0.9 } });
  crm.org.updateRecord(crm.opportunityIds.norvale, { CurrencyIsoCode: "EUR", Amount: 1000.5 });

  await refreshCrmData(server.context, team.workspaceId);

  expect((await readSnapshot(server, team, crm.opportunityIds.norvale)).data()).toMatchObject({
    amount: "1000.5",
    currencyCode: "EUR",
    corporateAmount: "1111.67",
    corporateCurrencyCode: "USD",
  });
});

test("a single-currency org's amounts have its currency", async ({ server, team }) => {
  const crm = await connectSalesforce(server, team, { corporateCurrencyCode: "GBP" });

  const snapshot = await readSnapshot(server, team, crm.opportunityIds.norvale);

  expect(snapshot.data()?.currencyCode).toBe("GBP");
});

test("an idle workspace makes two API calls in five minutes", async ({ server, records }) => {
  const callCount = await records.countApiCalls(async () => {
    for (let minute = 0; minute < 5; minute += 1) {
      server.advanceTime(MINUTE_MS);
      await server.runJobs("refreshCrmData");
    }
  });

  expect(callCount).toBe(2);
});

test("an idle refresh reads no more for a larger pipeline", async ({
  server,
  team,
  crm,
  records,
}) => {
  const countRefresh = async () => {
    await records.refresh();
    return countFirestoreOperations(() => refreshCrmData(server.context, team.workspaceId));
  };
  const initialCount = await countRefresh();
  for (let index = 0; index < 20; index += 1) {
    crm.org.insertRecord("Opportunity", {
      Name: "Renewal",
      StageName: "Proposal",
      CloseDate: "2099-01-01",
    });
  }

  expect(await countRefresh()).toBeLessThanOrEqual(initialCount);
});
