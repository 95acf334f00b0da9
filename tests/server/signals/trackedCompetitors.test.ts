import {
  listUntrackedNamesOperation,
  markMentionOperation,
  mergeCompetitorsOperation,
  removeCompetitorOperation,
  saveCompetitorOperation,
} from "@ringnote/domains/competitors/operations";
import { DAY_MS } from "@ringnote/domains/shared/durations";
import { getCompetitorSettingsReference } from "@ringnote/functions/features/signals/competitorSettings";
import { DocumentReference } from "firebase-admin/firestore";
import { expect, vi } from "vitest";
import { test } from "./signalFixtures";

const NEW_COMPETITOR = { id: null, name: "Veltrix", aliases: [] };
const BRIGHTPATH = { id: "brightpath", name: "Brightpath", aliases: ["BP Suite"] };
const MERGE = { sourceId: "corvane", targetId: "brightpath" };

test("adding a competitor recounts stored messages without a request or an alert", async ({
  server,
  team,
  signals,
}) => {
  await signals.receive("Veltrix quoted less.", {
    startedAt: server.context.getTime() - 80 * DAY_MS,
  });
  await server.call(saveCompetitorOperation, team.admin, NEW_COMPETITOR);
  expect(await signals.readCounts(team.admin, { periodDays: 90 })).toEqual({ Veltrix: 1 });
  expect(signals.model.listRequests()).toHaveLength(1);
  expect(await signals.listAlerts()).toEqual([]);
});

test("the schedule resumes a recount over several pages", async ({ server, team, signals }) => {
  await signals.receive("Veltrix quoted less.", { startedAt: server.context.getTime() - DAY_MS });
  await Promise.all(Array.from({ length: 200 }, () => signals.store("", { kind: "call" })));
  await getCompetitorSettingsReference(server.context, team.workspaceId).set({
    competitors: [{ ...NEW_COMPETITOR, id: "veltrix" }],
    recount: { names: ["Veltrix"], cursor: null, checkedCount: 0 },
  });
  await server.takeChanges();
  await server.runJobs("resumeRecounts");
  expect(await signals.readCounts()).toEqual({ Veltrix: 1 });
});

test("a rename keeps the mentions of the previous name", async ({ server, team, signals }) => {
  await signals.receive("Brightpath called.");
  await server.call(saveCompetitorOperation, team.admin, { ...BRIGHTPATH, name: "Lumora" });
  expect(await signals.readCounts()).toEqual({ Lumora: 1 });
});

test("removing an alias removes its mentions", async ({ server, team, signals }) => {
  await signals.receive("BP Suite called.");
  await signals.receive("Brightpath called.");
  await server.call(saveCompetitorOperation, team.admin, { ...BRIGHTPATH, aliases: [] });
  expect(await signals.readCounts()).toEqual({ Brightpath: 1 });
});

test("a message still counts by its second spelling when the first is removed", async ({
  server,
  team,
  signals,
}) => {
  const added = { ...NEW_COMPETITOR, aliases: ["VX Cloud"] };
  await server.call(saveCompetitorOperation, team.admin, added);
  await signals.receive("Veltrix called. VX Cloud is cheaper.");
  const [mention] = await signals.listMentions();
  const renamed = { ...added, id: mention!.competitorId, name: "Lumora" };
  await server.call(saveCompetitorOperation, team.admin, renamed);
  // The second save removes the alias that the rename added.
  await server.call(saveCompetitorOperation, team.admin, renamed);
  expect(await signals.readCounts()).toEqual({ Lumora: 1 });
});

test("a merge counts a message that names both once", async ({ server, team, signals }) => {
  await signals.receive("Brightpath and Corvane called.");
  await signals.receive("Corvane called.");
  await server.call(mergeCompetitorsOperation, team.admin, MERGE);
  expect(await signals.readCounts()).toEqual({ Brightpath: 2 });
});

test("a mention that is marked wrong stays wrong after a merge", async ({
  server,
  team,
  signals,
}) => {
  await signals.receive("Corvane called.");
  const mentionId = (await signals.listMentions())[0]!.id;
  await server.call(markMentionOperation, team.rep, { mentionId, isWrong: true });
  await server.call(mergeCompetitorsOperation, team.admin, MERGE);
  expect(await signals.readCounts()).toEqual({});
});

test("undoing a correction keeps one that is added meanwhile", async ({
  server,
  team,
  signals,
}) => {
  await signals.receive("Brightpath and Corvane called.");
  const mentions = await signals.listMentions();
  const markMention = (name: string, isWrong: boolean) => {
    const mentionId = mentions.find(({ competitorName }) => competitorName === name)!.id;
    return server.call(markMentionOperation, team.rep, { mentionId, isWrong });
  };
  await markMention("Brightpath", true);
  const update = vi.spyOn(DocumentReference.prototype, "update");
  update.mockImplementationOnce(async function (this: DocumentReference, ...parameters) {
    update.mockRestore();
    await markMention("Corvane", true);
    return this.update(...parameters);
  });

  await markMention("Brightpath", false);

  expect(await signals.readCounts()).toEqual({ Brightpath: 1 });
});

test("removing a competitor deletes its alerts", async ({ server, team, signals }) => {
  await signals.receive("Corvane called.");
  await server.call(removeCompetitorOperation, team.admin, { id: "corvane" });
  expect(await signals.listAlerts()).toEqual([]);
});

test("a name that the model finds is offered until it is tracked", async ({
  server,
  team,
  signals,
}) => {
  const listNames = () => server.call(listUntrackedNamesOperation, team.admin, {});
  await signals.receive("Quotaline sent an offer.");
  expect(await listNames()).toMatchObject([{ name: "Quotaline", count: 1 }]);

  await server.call(saveCompetitorOperation, team.admin, { ...NEW_COMPETITOR, name: "Quotaline" });
  expect(await listNames()).toEqual([]);
  expect(await signals.readCounts()).toEqual({ Quotaline: 1 });
});

test("an alias of another competitor is refused in any letter case", async ({
  server,
  team,
  signals: _signals,
}) => {
  const input = { ...NEW_COMPETITOR, aliases: [" bp  suite "] };
  await expect(server.call(saveCompetitorOperation, team.admin, input)).rejects.toMatchObject({
    reason: "competitor_name_taken",
    values: { competitorName: "Brightpath" },
  });
});

test("a manager cannot change the list", async ({ server, team }) => {
  await expect(
    server.call(saveCompetitorOperation, team.manager, NEW_COMPETITOR),
  ).rejects.toMatchObject({
    reason: "forbidden",
  });
});
