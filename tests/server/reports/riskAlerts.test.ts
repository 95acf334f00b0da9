import { connectSalesforce } from "@ringnote/dev/seed/connectSalesforce";
import { registerDevice } from "@ringnote/dev/seed/registerDevice";
import { markAlertWrongOperation } from "@ringnote/domains/alerts/operations";
import { DAY_MS } from "@ringnote/domains/shared/durations";
import { expect } from "vitest";
import { test } from "./reportFixtures";

test("an alert names every reason that holds", async ({ team, pipeline }) => {
  const id = pipeline.insertOpportunity({
    LastActivityDate: pipeline.getDate(-15),
    CloseDate: pipeline.getDate(5),
  });

  await pipeline.refresh();

  expect(await pipeline.listAlerts(id)).toMatchObject([
    {
      memberId: team.rep.id,
      state: "new",
      risk: { reasons: ["no_activity", "closing_in_early_stage"] },
    },
  ]);
});

test("an alert is not repeated while its reasons are the same", async ({ server, pipeline }) => {
  const id = pipeline.insertOpportunity({ LastActivityDate: pipeline.getDate(-15) });
  await pipeline.refresh();
  server.advanceTime(4 * DAY_MS);

  await pipeline.refresh();

  expect(await pipeline.listAlerts(id)).toHaveLength(1);
});

test("a further reason replaces the open alert", async ({ crm, pipeline }) => {
  const id = pipeline.insertOpportunity({ LastActivityDate: pipeline.getDate(-15) });
  await pipeline.refresh();
  crm.org.updateRecord(id, { CloseDate: pipeline.getDate(-1) });

  await pipeline.refresh();

  expect((await pipeline.listAlerts(id)).map(({ state }) => state).sort()).toEqual([
    "new",
    "resolved",
  ]);
});

test("a call in Ringnote resolves an inactivity alert", async ({ team, reports, pipeline }) => {
  const id = pipeline.insertOpportunity({ LastActivityDate: pipeline.getDate(-15) });
  await pipeline.refresh();
  await reports.store(team.secondRep, 0, { opportunityId: id });

  await pipeline.refresh();

  expect(await pipeline.listAlerts(id)).toMatchObject([{ state: "resolved" }]);
});

test("closing the opportunity resolves its alert", async ({ crm, pipeline }) => {
  const id = pipeline.insertOpportunity({ CloseDate: pipeline.getDate(-1) });
  await pipeline.refresh();
  crm.org.updateRecord(id, { StageName: "Closed Won" });

  await pipeline.refresh();

  expect(await pipeline.listAlerts(id)).toMatchObject([{ state: "resolved" }]);
});

test("Mark wrong leaves a resolved alert resolved", async ({ server, team, crm, pipeline }) => {
  const id = pipeline.insertOpportunity({ CloseDate: pipeline.getDate(-1) });
  await pipeline.refresh();
  crm.org.updateRecord(id, { StageName: "Closed Won" });
  await pipeline.refresh();
  const [alert] = await pipeline.listAlerts(id);

  await server.call(markAlertWrongOperation, team.rep, { alertId: alert!.id });

  expect(await pipeline.listAlerts(id)).toMatchObject([{ state: "resolved" }]);
});

test("a future LastActivityDate is not activity", async ({ server, pipeline }) => {
  const createdDate = new Date(server.context.getTime() - 20 * DAY_MS).toISOString();
  const id = pipeline.insertOpportunity({
    LastActivityDate: pipeline.getDate(3),
    CreatedDate: createdDate,
  });

  await pipeline.refresh();

  expect(await pipeline.listAlerts(id)).toMatchObject([{ risk: { reasons: ["no_activity"] } }]);
});

test("a high-severity alert is also pushed to managers", async ({ server, team, pipeline }) => {
  const token = await registerDevice(server, team.manager);
  const id = pipeline.insertOpportunity({ Amount: 500_000, CloseDate: pipeline.getDate(-1) });

  await pipeline.refresh();

  const [alert] = await pipeline.listAlerts(id);
  expect(server.fakes.fcm.listDeliveries(token).map(({ path }) => path)).toContain(
    `alerts/${alert?.id}`,
  );
});

test("a first import sends one summary push", async ({ server, team }) => {
  const token = await registerDevice(server, team.manager);

  await connectSalesforce(server, team);

  expect(
    server.fakes.fcm.listDeliveries(token).filter(({ path }) => path.startsWith("alerts")),
  ).toMatchObject([{ title: "2 opportunities are at risk" }]);
});
