import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { getInteractionCollection } from "@ringnote/functions/core/documents";
import { updateLedgers } from "@ringnote/functions/features/reports/updateLedgers";
import { describe, expect } from "vitest";
import { test as reportTest } from "./reportFixtures";

/** Always in a past month, and within a 90-day report. */
const DAYS_AGO = 40;

const test = reportTest.extend<{ reported: Interaction; readActivityCount: () => Promise<number> }>(
  {
    readActivityCount: ({ server, team, reports }, use) =>
      use(async () => {
        await server.runTriggers();
        await updateLedgers(server.context);
        return (await reports.read(team.manager, null, 90)).activity.count;
      }),
    reported: [
      async ({ team, reports, readActivityCount }, use) => {
        const interaction = await reports.store(team.rep, DAYS_AGO);
        expect(await readActivityCount()).toBe(1);
        await use(interaction);
      },
      { auto: true },
    ],
  },
);

describe("a past month that an earlier report has read", () => {
  test("gives the same figures while it is unchanged", async ({ readActivityCount }) => {
    expect(await readActivityCount()).toBe(1);
  });

  test("includes an entry added to a ledger", async ({ team, reports, readActivityCount }) => {
    await reports.store(team.rep, DAYS_AGO);

    expect(await readActivityCount()).toBe(2);
  });

  test("includes a new ledger", async ({ team, reports, readActivityCount }) => {
    await reports.store(team.secondRep, DAYS_AGO);

    expect(await readActivityCount()).toBe(2);
  });

  test("excludes a deleted ledger", async ({ server, team, reported, readActivityCount }) => {
    await getInteractionCollection(server.context, team.workspaceId).doc(reported.id).delete();

    expect(await readActivityCount()).toBe(0);
  });
});
