import { en, Faker } from "@faker-js/faker";
import type { Member } from "@ringnote/domains/accounts/member";
import { INTERACTION_KINDS, type Interaction } from "@ringnote/domains/interactions/interaction";
import { getReportOperation } from "@ringnote/domains/reports/operations";
import { PERIOD_LENGTHS } from "@ringnote/domains/reports/period";
import { DAY_MS } from "@ringnote/domains/shared/durations";
import { writeInBatches } from "@ringnote/functions/core/batches";
import {
  getInteractionCollection,
  getMemberCollection,
  readDocuments,
} from "@ringnote/functions/core/documents";
import type { DocumentChange } from "@ringnote/functions/core/feature";
import { markLedgerChange } from "@ringnote/functions/features/reports/ledgerStore";
import { updateLedgers } from "@ringnote/functions/features/reports/updateLedgers";
import { expect } from "vitest";
import { buildLoggedInteraction } from "../../support/buildLoggedInteraction";
import { test } from "../../support/serverFixtures";
import { createNaiveReport } from "./naiveReport";

const SEEDS = [1, 2, 3];
const ROUND_COUNT = 4;
const RECORD_IDS = ["north_1", "north_2", "south_1", "west_1", "lead_1"];
const ACCOUNT_IDS = ["north", "south", "west"];

/** Half an hour after a month and a daylight-saving period have ended in Los Angeles. */
const NOW = Date.parse("2026-11-01T09:30:00Z");

const generateStart = ({ number, helpers }: Faker) =>
  NOW - number.int({ min: -2 * DAY_MS, max: helpers.arrayElement([16, 220]) * DAY_MS });

/** Returns one interaction, or an email or meeting that two members share. */
const generateActivity = (faker: Faker, members: Member[]): Interaction[] => {
  const { helpers, string } = faker;
  const kind = helpers.arrayElement(INTERACTION_KINDS);
  const isShareable = kind === "email" || kind === "meeting";
  const recordIds = helpers.arrayElements(RECORD_IDS, { min: 1, max: isShareable ? 2 : 1 });
  const fields = {
    kind,
    recordIds,
    direction: helpers.arrayElement(
      kind === "call"
        ? (["inbound", "outbound", "missed"] as const)
        : (["inbound", "outbound"] as const),
    ),
    accountId: ACCOUNT_IDS.find((id) => recordIds[0]!.startsWith(id)) ?? null,
    startedAt: generateStart(faker),
    durationSec: 3600,
    sharedKey: isShareable ? string.uuid() : null,
  };
  return helpers
    .arrayElements(members, { min: 1, max: isShareable ? 2 : 1 })
    .map((member) => buildLoggedInteraction(member, { ...fields, id: string.uuid() }));
};

/** Returns the edited interaction, or null to delete it. */
const generateEdit = (faker: Faker, interaction: Interaction): Interaction | null =>
  faker.helpers.arrayElement([
    null,
    { ...interaction, syncState: "ignored" },
    { ...interaction, teamVisible: !interaction.teamVisible, syncState: "synced" },
    { ...interaction, sharedKey: null, startedAt: generateStart(faker) },
    {
      ...interaction,
      sharedKey: null,
      startedAt: interaction.startedAt + 1,
      recordIds: ["west_1"],
      accountId: "west",
    },
  ]);

test.for(SEEDS)(
  "every figure equals a naive computation after edits and repeated, reordered triggers (seed %i)",
  async (seed, { server, team }) => {
    const { context } = server;
    const faker = new Faker({ locale: en });
    faker.seed(seed);
    server.setTime(NOW);
    const members = [
      team.rep,
      { ...team.secondRep, timezone: "Pacific/Auckland" },
      { ...team.thirdRep, timezone: "Asia/Kolkata" },
    ];
    await writeInBatches(context, members, (batch, member) =>
      batch.set(getMemberCollection(context).doc(member.id), member),
    );
    const collection = getInteractionCollection(context, team.workspaceId);

    let undelivered: DocumentChange<Interaction>[] = [];
    for (let round = 1; round <= ROUND_COUNT; round += 1) {
      const stored = await readDocuments(collection);
      const changes = [
        ...Array.from({ length: 30 }, () => generateActivity(faker, members))
          .flat()
          .map((after) => ({ before: null, after, documentId: after.id })),
        ...faker.helpers
          .arrayElements(stored, 15)
          .map((before) => ({ before, after: generateEdit(faker, before), documentId: before.id })),
      ].map((change) => ({ ...change, workspaceId: team.workspaceId }));
      await writeInBatches(context, changes, (batch, { documentId, after }) =>
        after
          ? batch.set(collection.doc(documentId), after)
          : batch.delete(collection.doc(documentId)),
      );

      const events = faker.helpers.shuffle([
        ...undelivered,
        ...changes,
        ...faker.helpers.arrayElements(changes, 10),
      ]);
      undelivered = round < ROUND_COUNT ? events.splice(0, 20) : [];
      for (const event of events) await markLedgerChange(context, event);
      if (round < ROUND_COUNT || seed % 2 === 0) await updateLedgers(context);
    }

    const naive = createNaiveReport(await readDocuments(collection), members, NOW);
    for (const periodDays of PERIOD_LENGTHS) {
      for (const memberId of [null, team.secondRep.id]) {
        const report = await server.call(getReportOperation, team.manager, {
          periodDays,
          memberId,
        });
        const { current, previous } = report.period;
        const ids = memberId ? [memberId] : members.map(({ id }) => id);
        const selectDay = (memberIds: string[], date: string) =>
          naive.select(memberIds, { firstDate: date, lastDate: date });

        expect(report.activity).toMatchObject({
          count: naive.select(ids, current).length,
          previousCount: naive.select(ids, previous).length,
          days: report.activity.days.map(({ date }) => ({
            counts: Object.fromEntries(
              INTERACTION_KINDS.map((kind) => [
                kind,
                selectDay(ids, date).filter((item) => item.kind === kind).length,
              ]),
            ),
          })),
          members: report.activity.members.map((member) => ({
            dailyCounts: report.activity.days.map(
              ({ date }) => selectDay([member.memberId], date).length,
            ),
          })),
        });
        expect(report.responses).toMatchObject({
          medianMs: naive.getMedianResponseMs(ids, current),
          previousMedianMs: naive.getMedianResponseMs(ids, previous),
          members: report.responses.members.map((member) => ({
            medianMs: naive.getMedianResponseMs([member.memberId], current),
          })),
        });
        expect(
          Object.fromEntries(
            report.topAccounts.map(({ accountId, score, previousScore }) => [
              accountId,
              [score, previousScore],
            ]),
          ),
        ).toEqual(
          Object.fromEntries(
            ACCOUNT_IDS.filter((id) => naive.getAccountScore(ids, current, id) > 0).map((id) => [
              id,
              [naive.getAccountScore(ids, current, id), naive.getAccountScore(ids, previous, id)],
            ]),
          ),
        );
      }
    }
  },
);
