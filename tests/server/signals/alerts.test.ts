import { randomUUID } from "node:crypto";
import {
  markAlertWrongOperation,
  restoreAlertOperation,
} from "@ringnote/domains/alerts/operations";
import { HOUR_MS } from "@ringnote/domains/shared/durations";
import { getStartOfDate } from "@ringnote/domains/shared/localTime";
import { getMemberCollection } from "@ringnote/functions/core/documents";
import { describe, expect } from "vitest";
import { READY_TO_SIGN, test } from "./signalFixtures";

describe("push", () => {
  test("a repeated trigger pushes a high alert once to the owner and the managers", async ({
    signals,
  }) => {
    await signals.registerDevices();
    const email = await signals.receive(READY_TO_SIGN);
    await signals.trigger(null, email);
    expect(signals.listPushRecipients()).toEqual(["Dana Whitfield", "Marcus Bell", "Sam Rivera"]);
  });

  test("a lower severity reaches only the owner, without message text", async ({
    server,
    signals,
  }) => {
    await signals.registerDevices();
    await signals.receive("We'd like to add 15 seats.");
    expect(server.fakes.fcm.listDeliveries()).toMatchObject([
      { token: "Sam Rivera", title: "Intent to buy", body: "Priya Raman · Larkfield Logistics" },
    ]);
  });

  test.for(["Ignore", "Mark wrong"])(
    "%s cancels a push that waits for the end of quiet hours",
    async (action, { server, team, signals }) => {
      const members = getMemberCollection(server.context);
      await Promise.all(
        team.members.map(({ id }) => members.doc(id).update({ quietHoursEnabled: true })),
      );
      server.setTime(getStartOfDate("2030-01-15", team.rep.timezone));
      await signals.registerDevices();
      const email = await signals.receive(READY_TO_SIGN);
      const alertId = (await signals.listAlerts())[0]!.id;
      if (action === "Ignore") await signals.edit(email, { syncState: "ignored" });
      else await server.call(markAlertWrongOperation, team.rep, { alertId });
      server.advanceTime(8 * HOUR_MS);
      await server.runJobs("sendDuePushes");
      expect(signals.listPushRecipients()).toEqual([]);
    },
  );

  test("imported history raises silent alerts for the last 72 hours only", async ({
    server,
    signals,
  }) => {
    await signals.registerDevices();
    const importAt = (hourCount: number) => ({
      isImported: true,
      startedAt: server.context.getTime() - hourCount * HOUR_MS,
    });
    await signals.receive(READY_TO_SIGN, { ...importAt(73), customer: "mei" });
    await signals.receive(READY_TO_SIGN, { ...importAt(71), customer: "tomas" });
    expect(await signals.listAlerts()).toMatchObject([{ recordName: "Tomas Berg" }]);
    expect(signals.listPushRecipients()).toEqual([]);
  });
});

describe("suppression", () => {
  test("concurrent messages from one record raise one alert", async ({ signals }) => {
    const emails = await Promise.all([signals.store(READY_TO_SIGN), signals.store(READY_TO_SIGN)]);
    await Promise.all(emails.map((email) => signals.trigger(null, email)));
    expect(await signals.listAlerts()).toHaveLength(1);
  });

  test("it lasts 72 hours", async ({ server, signals }) => {
    const first = await signals.receive(READY_TO_SIGN);
    server.advanceTime(71 * HOUR_MS);
    await signals.receive(READY_TO_SIGN);
    server.advanceTime(2 * HOUR_MS);
    const third = await signals.receive(READY_TO_SIGN);
    const interactionIds = (await signals.listAlerts()).map(({ interactionId }) => interactionId);
    expect(interactionIds.sort()).toEqual([first.id, third.id].sort());
  });

  test("it lowers no competitor count", async ({ signals }) => {
    await signals.receive("Brightpath is cheaper.");
    await signals.receive("Brightpath called again.");
    expect(await signals.listAlerts()).toHaveLength(1);
    expect(await signals.readCounts()).toEqual({ Brightpath: 2 });
  });

  test("an alert that is marked wrong suppresses nothing", async ({ server, team, signals }) => {
    await signals.receive(READY_TO_SIGN);
    const [alert] = await signals.listAlerts();
    await server.call(markAlertWrongOperation, team.rep, { alertId: alert!.id });
    await signals.receive(READY_TO_SIGN);
    expect((await signals.listAlerts()).map(({ state }) => state).sort()).toEqual(["new", "wrong"]);
  });
});

describe("an email that two reps share", () => {
  const sharedFields = { sharedKey: randomUUID() };

  test("alerts both reps, and pushes once to each manager", async ({ team, signals }) => {
    await signals.registerDevices();
    await signals.receive(READY_TO_SIGN, sharedFields, team.rep);
    await signals.receive(READY_TO_SIGN, sharedFields, team.secondRep);
    expect(signals.listPushRecipients()).toEqual([
      "Dana Whitfield",
      "Ingrid Sollis",
      "Marcus Bell",
      "Sam Rivera",
    ]);
  });

  test("is marked wrong for both", async ({ server, team, signals }) => {
    await signals.receive(READY_TO_SIGN, sharedFields, team.rep);
    await signals.receive(READY_TO_SIGN, sharedFields, team.secondRep);
    const alertId = (await signals.listAlerts())[0]!.id;
    await server.call(markAlertWrongOperation, team.manager, { alertId });
    expect(await signals.listAlerts()).toMatchObject([{ state: "wrong" }, { state: "wrong" }]);
  });

  test("raises no second alert after the first is marked wrong", async ({
    server,
    team,
    signals,
  }) => {
    await signals.receive(READY_TO_SIGN, sharedFields, team.rep);
    const alertId = (await signals.listAlerts())[0]!.id;
    await server.call(markAlertWrongOperation, team.rep, { alertId });
    await signals.receive(READY_TO_SIGN, sharedFields, team.secondRep);
    expect(await signals.listAlerts()).toHaveLength(1);
  });
});

describe("sources", () => {
  test("a call summary is labelled as reported", async ({ signals }) => {
    await signals.receive("They won't renew in March.", { kind: "call", direction: "outbound" });
    expect(await signals.listAlerts()).toMatchObject([
      { kind: "termination_risk", isReported: true },
    ]);
  });

  test("an inbound text raises an alert", async ({ signals }) => {
    await signals.receive(READY_TO_SIGN, { kind: "text" });
    expect(await signals.listAlerts()).toMatchObject([
      { kind: "ready_to_sign", isReported: false },
    ]);
  });

  test("outbound mail raises no alert", async ({ signals }) => {
    await signals.receive(`${READY_TO_SIGN} We beat Corvane.`, { direction: "outbound" });
    expect(await signals.listAlerts()).toEqual([]);
  });

  test("an edited summary replaces its alert", async ({ signals }) => {
    const call = await signals.receive("They won't renew.", { kind: "call" });
    await signals.edit(call, { summary: "They are ready to sign." });
    expect(await signals.listAlerts()).toMatchObject([{ kind: "ready_to_sign" }]);
  });

  test("Ignore deletes the alerts and quotes of an interaction", async ({ signals }) => {
    const email = await signals.receive(`${READY_TO_SIGN} Corvane lost.`);
    await signals.edit(email, { syncState: "ignored" });
    expect([...(await signals.listAlerts()), ...(await signals.listMentions())]).toEqual([]);
  });
});

describe("Mark wrong", () => {
  test("a manager's correction lowers the count, and Undo restores it", async ({
    server,
    team,
    signals,
  }) => {
    await signals.receive("Brightpath is cheaper.");
    const alertId = (await signals.listAlerts())[0]!.id;
    await server.call(markAlertWrongOperation, team.manager, { alertId });
    expect(await signals.readCounts()).toEqual({});

    await server.call(restoreAlertOperation, team.manager, { alertId, state: "acknowledged" });
    expect(await signals.readCounts()).toEqual({ Brightpath: 1 });
    expect(await signals.listAlerts()).toMatchObject([{ state: "acknowledged" }]);
  });

  test("another rep is refused", async ({ server, team, signals }) => {
    await signals.receive(READY_TO_SIGN);
    const alertId = (await signals.listAlerts())[0]!.id;
    await expect(
      server.call(markAlertWrongOperation, team.secondRep, { alertId }),
    ).rejects.toMatchObject({
      reason: "alert_not_found",
    });
  });
});
