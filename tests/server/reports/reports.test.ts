import { registerDevice } from "@ringnote/dev/seed/registerDevice";
import { listReportRowsOperation } from "@ringnote/domains/reports/operations";
import { DAY_MS, HOUR_MS } from "@ringnote/domains/shared/durations";
import { describe, expect } from "vitest";
import { connectSalesforce } from "@ringnote/dev/seed/connectSalesforce";
import { refreshCrmData } from "@ringnote/functions/features/crmRefresh/refreshCrmData";
import { test } from "./reportFixtures";

/** 09:00 on a Wednesday in Los Angeles. */
const WEDNESDAY_MORNING = Date.parse("2031-01-15T17:00:00Z");
const INBOUND_EMAIL = { kind: "email", direction: "inbound" } as const;

describe("access", () => {
  test("a rep who asks for the team gets only their own figures", async ({ team, reports }) => {
    await reports.store(team.rep, 1);
    await reports.store(team.secondRep, 1);

    const { activity } = await reports.read(team.rep, null);

    expect(activity.members).toMatchObject([{ memberId: team.rep.id, count: 1 }]);
  });

  test("a rep cannot list another member's rows", async ({ server, team }) => {
    const query = { list: "activities", periodDays: 7, memberId: team.secondRep.id } as const;

    await expect(server.call(listReportRowsOperation, team.rep, query)).rejects.toMatchObject({
      reason: "forbidden",
    });
  });

  test("a rep's opportunity rows are their own", async ({ server, team, crm: _crm }) => {
    const query = {
      list: "opportunities",
      periodDays: 7,
      memberId: null,
      stage: "Proposal",
    } as const;

    const { rows } = await server.call(listReportRowsOperation, team.rep, query);

    expect(rows.map(({ name }) => name)).toEqual(["Larkfield expansion"]);
  });
});

describe("pipeline", () => {
  test("adds amounts as decimals", async ({ team, reports, pipeline }) => {
    pipeline.insertOpportunity({ StageName: "Prospecting", Amount: 0.1 });
    pipeline.insertOpportunity({ StageName: "Prospecting", Amount: 0.2 });
    await pipeline.refresh();

    expect((await reports.read(team.rep)).pipeline?.stages[0]).toEqual({
      stage: "Prospecting",
      count: 2,
      amount: "0.3",
    });
  });

  test("converts other currencies before it adds them", async ({ server, team, reports }) => {
    const { org, userIds } = await connectSalesforce(server, team, {
      currencies: { USD: 1, EUR: 0.8 },
    });
    const fields = {
      Name: "Deal",
      OwnerId: userIds.rep,
      StageName: "Prospecting",
      CloseDate: "2099-01-01",
    };
    org.insertRecord("Opportunity", { ...fields, Amount: 80, CurrencyIsoCode: "EUR" });
    org.insertRecord("Opportunity", { ...fields, Amount: 50, CurrencyIsoCode: "USD" });
    await refreshCrmData(server.context, team.workspaceId);

    expect((await reports.read(team.rep)).pipeline?.stages[0]?.amount).toBe("150");
  });

  test("compares with the total recorded at the end of the previous period", async ({
    server,
    team,
    reports,
    pipeline,
  }) => {
    server.setTime(WEDNESDAY_MORNING);
    await pipeline.refresh();
    const before = (await reports.read(team.rep)).pipeline!;
    server.advanceTime(7 * DAY_MS);
    pipeline.insertOpportunity({ Amount: 500 });
    await pipeline.refresh();

    expect((await reports.read(team.rep)).pipeline).toMatchObject({
      previousAmount: before.amount,
      amount: String(Number(before.amount) + 500),
    });
  });
});

describe("untouched leads", () => {
  test("a teammate's call in Ringnote touches a lead", async ({ team, crm, reports }) => {
    await reports.store(team.secondRep, 1, { recordIds: [crm.recordIds.jonas] });

    expect((await reports.read(team.rep)).leads).toMatchObject({ openCount: 3, untouchedCount: 2 });
  });

  test("a Task in Salesforce touches a lead", async ({ server, team, crm, reports, pipeline }) => {
    crm.org.insertRecord("Task", {
      WhoId: crm.recordIds.jonas,
      Status: "Completed",
      ActivityDate: pipeline.getDate(-1),
    });
    server.advanceTime(2 * HOUR_MS);
    await pipeline.refresh();

    expect((await reports.read(team.rep)).leads.untouchedCount).toBe(2);
  });

  test("a planned Event does not touch a lead", async ({
    server,
    team,
    crm,
    reports,
    pipeline,
  }) => {
    crm.org.insertRecord("Event", {
      WhoId: crm.recordIds.jonas,
      IsAllDayEvent: true,
      ActivityDate: pipeline.getDate(5),
    });
    server.advanceTime(2 * HOUR_MS);
    await pipeline.refresh();

    expect((await reports.read(team.rep)).leads.untouchedCount).toBe(3);
  });

  test("a converted lead is not open", async ({ server, team, crm, reports, pipeline }) => {
    server.advanceTime(HOUR_MS);
    crm.org.convertLead(crm.recordIds.jonas);
    await pipeline.refresh();

    expect((await reports.read(team.rep)).leads.openCount).toBe(2);
  });
});

describe("needs attention", () => {
  test("lists a customer who has waited over one business day", async ({
    server,
    team,
    reports,
  }) => {
    server.setTime(WEDNESDAY_MORNING);
    const { id } = await reports.store(team.rep, 1.1, INBOUND_EMAIL);
    await reports.store(team.rep, 0.9, { ...INBOUND_EMAIL, recordIds: ["tomas"] });
    await server.runTriggers();

    const { rows } = await server.call(listReportRowsOperation, team.rep, {
      list: "waiting",
      periodDays: 7,
      memberId: null,
    });

    expect(rows).toMatchObject([{ interactionId: id }]);
  });

  test("a weekend is not waiting time", async ({ server, team, reports }) => {
    server.setTime(WEDNESDAY_MORNING - 2 * DAY_MS);
    await reports.store(team.rep, 2.8, INBOUND_EMAIL);

    expect((await reports.read(team.rep)).attention.waitingCount).toBe(0);
  });

  test("a teammate's reply ends the wait", async ({ team, reports }) => {
    await reports.store(team.rep, 6, INBOUND_EMAIL);
    await reports.store(team.secondRep, 5);

    expect((await reports.read(team.rep)).attention.waitingCount).toBe(0);
  });

  test("counts a new lead only after two days", async ({
    server,
    team,
    crm,
    reports,
    pipeline,
  }) => {
    server.advanceTime(HOUR_MS);
    crm.org.insertRecord("Lead", {
      LastName: "Nowak",
      Company: "Birchline",
      OwnerId: crm.userIds.rep,
    });
    await pipeline.refresh();
    const countAtFirst = (await reports.read(team.rep)).attention.newLeadCount;
    server.advanceTime(2 * DAY_MS + HOUR_MS);

    expect([countAtFirst, (await reports.read(team.rep)).attention.newLeadCount]).toEqual([0, 1]);
  });

  test("names a rep under half of their four-week average", async ({ team, reports }) => {
    const baselineDays = Array.from({ length: 16 }, (_, index) => 8 + index);
    await Promise.all([...baselineDays, 1].map((daysAgo) => reports.store(team.rep, daysAgo)));
    await Promise.all(
      [...baselineDays, 1, 2].map((daysAgo) => reports.store(team.secondRep, daysAgo)),
    );

    expect((await reports.read(team.manager)).attention.slowMembers).toMatchObject([
      { memberId: team.rep.id, weekCount: 1, weeklyAverage: 4 },
    ]);
  });

  test("sends one summary push on a weekday morning", async ({
    server,
    team,
    reports,
    pipeline,
  }) => {
    server.setTime(WEDNESDAY_MORNING);
    const token = await registerDevice(server, team.rep);
    await reports.store(team.rep, 2, INBOUND_EMAIL);

    await pipeline.refresh();
    await pipeline.refresh();

    expect(
      server.fakes.fcm.listDeliveries(token).filter(({ path }) => path === "reports"),
    ).toMatchObject([{ body: "1 customer waiting for a reply" }]);
  });
});
