import { randomUUID } from "node:crypto";
import { deleteMyDataOperation } from "@ringnote/domains/accounts/operations";
import {
  getCompetitorDetailOperation,
  listQuotesOperation,
  markMentionOperation,
} from "@ringnote/domains/competitors/operations";
import { DAY_MS } from "@ringnote/domains/shared/durations";
import { getAnalysisCollection } from "@ringnote/functions/features/signals/analysis";
import { expect } from "vitest";
import { countFirestoreOperations } from "../../support/countFirestoreOperations";
import { test } from "./signalFixtures";

const BRIGHTPATH_SCOPE = { competitorId: "brightpath", periodDays: 30, memberId: null } as const;
const CUSTOMER_QUOTES = { ...BRIGHTPATH_SCOPE, side: "customer", limit: 10 } as const;

test("customers' mentions rank above the team's", async ({ signals }) => {
  await signals.receive("Corvane quoted less. Corvane is faster.");
  await signals.receive("We beat Brightpath.", { direction: "outbound" });
  await signals.receive("We beat BP Suite.", { direction: "outbound" });
  expect((await signals.readReport()).competitors).toMatchObject([
    { name: "Corvane", customerCount: 1, teamCount: 0 },
    { name: "Brightpath", customerCount: 0, teamCount: 2 },
    { name: "Dealwright", customerCount: 0, teamCount: 0 },
  ]);
});

test("periods end at midnight in the caller's time zone", async ({ server, signals }) => {
  server.setTime(Date.parse("2027-03-10T12:00-08:00"));
  await signals.receive("Corvane called.", { startedAt: Date.parse("2027-03-04T00:00-08:00") });
  await signals.receive("Corvane called.", { startedAt: Date.parse("2027-03-03T23:59-08:00") });
  const { competitors } = await signals.readReport(undefined, { periodDays: 7 });
  expect(competitors[0]).toMatchObject({ customerCount: 1, previousCustomerCount: 1 });
});

test("a shared email counts once for the team and once for each member", async ({
  team,
  signals,
}) => {
  const fields = { sharedKey: randomUUID() };
  await signals.receive("Corvane called.", fields, team.rep);
  await signals.receive("Corvane called.", fields, team.secondRep);
  const callers = [team.manager, team.rep, team.secondRep, team.thirdRep];
  expect(await Promise.all(callers.map((caller) => signals.readCounts(caller)))).toEqual([
    { Corvane: 1 },
    { Corvane: 1 },
    { Corvane: 1 },
    {},
  ]);
});

test("a rep cannot ask for a teammate's report", async ({ team, signals }) => {
  await expect(signals.readReport(team.rep, { memberId: team.secondRep.id })).rejects.toMatchObject(
    {
      reason: "forbidden",
    },
  );
});

test("a rep gets only their own quotes", async ({ server, team, signals }) => {
  await signals.receive("Brightpath called us.", {}, team.rep);
  await signals.receive("Brightpath wrote to us.", {}, team.secondRep);
  const query = { ...BRIGHTPATH_SCOPE, side: null, limit: 10 };
  const { quotes } = await server.call(listQuotesOperation, team.rep, query);
  expect(quotes).toMatchObject([{ excerpt: "Brightpath called us.", memberName: "Sam Rivera" }]);
});

test("each account of the detail selects its own quotes, a lead's company included", async ({
  server,
  team,
  signals,
}) => {
  await signals.receive("Brightpath called.", { accountId: "001000000000001AAA" });
  await signals.receive("Brightpath wrote.", { customer: "omar", accountId: null });
  const detail = await server.call(getCompetitorDetailOperation, team.manager, BRIGHTPATH_SCOPE);
  const results = await Promise.all(
    detail.accounts.map(({ id }) =>
      server.call(listQuotesOperation, team.manager, { ...CUSTOMER_QUOTES, accountKey: id }),
    ),
  );
  expect(results).toMatchObject([
    { totalCount: 1, quotes: [{ company: "Brindle Bank" }] },
    { totalCount: 1, quotes: [{ company: "Larkfield Logistics" }] },
  ]);
});

test("dates select the quotes of those days in the caller's time zone", async ({
  server,
  team,
  signals,
}) => {
  server.setTime(Date.parse("2027-03-10T12:00-08:00"));
  await signals.receive("Brightpath called.", { startedAt: Date.parse("2027-03-03T23:59-08:00") });
  await signals.receive("Brightpath wrote.", { startedAt: Date.parse("2027-03-04T00:00-08:00") });
  const dates = { firstDate: "2027-02-25", lastDate: "2027-03-03" };
  const query = { ...CUSTOMER_QUOTES, dates };
  const { quotes } = await server.call(listQuotesOperation, team.manager, query);
  expect(quotes).toMatchObject([{ excerpt: "Brightpath called." }]);
});

test("the detail sums each exposed opportunity once", async ({ server, team, crm, signals }) => {
  const larkfield = { accountId: crm.accountIds.larkfield };
  await signals.receive("Brightpath called.", larkfield);
  await signals.receive("Brightpath called again.", larkfield);
  await signals.receive("Brightpath too.", { customer: "mei", accountId: crm.accountIds.halden });
  const detail = await server.call(getCompetitorDetailOperation, team.manager, BRIGHTPATH_SCOPE);
  expect(detail.pipeline).toMatchObject({ amount: "84000", currencyCode: "USD" });
  expect(detail.accounts).toMatchObject([
    { name: "Larkfield Logistics", count: 2 },
    { name: "Halden Foods", count: 1 },
  ]);
});

test("counts equal a naive recount after duplicate triggers, Mark wrong, Ignore and deletion", async ({
  server,
  team,
  signals,
}) => {
  const names = ["Brightpath", "Corvane", "Dealwright"];
  const emails = await Promise.all(
    Array.from({ length: 9 }, (_, index) =>
      signals.store(`We compare ${names[index % 3]} with ${names[index % 2]}.`, {
        isImported: true,
        startedAt: server.context.getTime() - (4 + 2 * index) * DAY_MS,
      }),
    ),
  );
  await Promise.all([...emails, ...emails].map((email) => signals.trigger(null, email)));
  const marked = (await signals.listMentions()).find(
    ({ interactionId, competitorId }) =>
      interactionId === emails[2]!.id && competitorId === "dealwright",
  );
  await server.call(markMentionOperation, team.manager, { mentionId: marked!.id, isWrong: true });
  await signals.edit(emails[3]!, { syncState: "ignored" });
  await signals.remove(emails[4]!);
  await Promise.all(emails.map((email) => signals.trigger(null, email)));

  const counted = (await signals.listMentions()).filter(({ isWrong }) => !isWrong);
  const recount = names.map((name) => [
    name,
    counted.filter(({ competitorName }) => competitorName === name).length,
  ]);
  expect(await signals.readCounts()).toEqual(Object.fromEntries(recount));
  expect(await signals.readCounts()).toEqual({ Brightpath: 4, Corvane: 3, Dealwright: 2 });
});

test("a 90-day team report reads one document a week", async ({ server, signals }) => {
  await Promise.all(
    Array.from({ length: 26 }, (_, weekIndex) =>
      signals.receive("Brightpath and Corvane called.", {
        isImported: true,
        startedAt: server.context.getTime() - (4 + 7 * weekIndex) * DAY_MS,
      }),
    ),
  );
  const readCount = await countFirestoreOperations(() =>
    signals.readReport(undefined, { periodDays: 90 }),
  );
  expect(readCount).toBeLessThanOrEqual(29);
});

test("Delete my data removes the member's alerts, quotes and analyses", async ({
  server,
  team,
  signals,
}) => {
  await signals.receive("Brightpath called.", {}, team.rep);
  const kept = await signals.receive("Corvane called.", { customer: "mei" }, team.secondRep);
  await server.call(deleteMyDataOperation, team.rep, {});
  const analyses = await getAnalysisCollection(server.context, team.workspaceId).get();
  expect(analyses.docs.map(({ id }) => id)).toEqual([kept.id]);
  expect(await signals.listAlerts()).toMatchObject([{ interactionId: kept.id }]);
  expect(await signals.readCounts()).toEqual({ Corvane: 1 });
});
