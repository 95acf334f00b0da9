import { en, Faker } from "@faker-js/faker";
import { connectSalesforce } from "@ringnote/dev/seed/connectSalesforce";
import type { Member } from "@ringnote/domains/accounts/member";
import { PERIOD_LENGTHS } from "@ringnote/domains/reports/period";
import { DAY_MS } from "@ringnote/domains/shared/durations";
import { getInteractionCollection, readDocuments } from "@ringnote/functions/core/documents";
import { refreshCrmData } from "@ringnote/functions/features/crmRefresh/refreshCrmData";
import { expect } from "vitest";
import { createNaiveReport } from "./naiveReport";
import { test } from "./reportFixtures";

const SEEDS = [1, 2];
const ROUND_COUNT = 2;
const RECORD_COUNT = 15;
const STAGES = ["Prospecting", "Proposal", "Negotiation", "Closed Won", "Closed Lost"];
const LEAD_STATUSES = ["Open - Not Contacted", "Working - Contacted", "Closed - Not Converted"];

/** A euro is two dollars, so that the expected sums are whole cents. */
const CURRENCIES = { EUR: 0.5 };

type CrmRow = Record<string, unknown>;

const toCents = (amount: unknown) => Math.round(Number(amount) * 100);

const computeNaiveStages = (opportunities: CrmRow[]) => {
  const stages: Record<string, { count: number; cents: number }> = {};
  for (const { IsClosed, StageName, Amount, CurrencyIsoCode } of opportunities) {
    if (IsClosed) continue;
    const stage = (stages[String(StageName)] ??= { count: 0, cents: 0 });
    stage.count += 1;
    stage.cents += toCents(Amount) * (CurrencyIsoCode === "EUR" ? 2 : 1);
  }
  return stages;
};

test.for(SEEDS)(
  "pipeline and untouched leads equal a naive computation after edits and deletions (seed %i)",
  async (seed, { server, team, reports }) => {
    const { context } = server;
    const faker = new Faker({ locale: en });
    faker.seed(seed);
    const { arrayElement, arrayElements } = faker.helpers;
    const { org } = await connectSalesforce(server, team, { currencies: CURRENCIES });
    const reps = [team.rep, team.secondRep, team.thirdRep];
    const ownerIds = [
      ...reps.map(({ crmUserId }) => crmUserId),
      org.addUser({ name: "Not Linked", email: "unlinked@fernhill.example" }),
    ];
    const collection = getInteractionCollection(context, team.workspaceId);

    const generateDaysAgo = () => faker.number.int({ min: 2, max: arrayElement([10, 120]) });
    const generateOpportunity = () => ({
      OwnerId: arrayElement(ownerIds),
      StageName: arrayElement(STAGES),
      Amount: arrayElement([null, faker.number.int(10_000_000) / 100, 0.1]),
      CurrencyIsoCode: arrayElement(["USD", "EUR"]),
    });
    const generateLead = () => ({
      OwnerId: arrayElement(ownerIds),
      Status: arrayElement(LEAD_STATUSES),
      LastActivityDate: arrayElement([
        null,
        new Date(context.getTime() - generateDaysAgo() * DAY_MS).toISOString().slice(0, 10),
      ]),
    });

    for (let round = 1; round <= ROUND_COUNT; round += 1) {
      for (let index = 0; index < RECORD_COUNT; index += 1) {
        org.insertRecord("Opportunity", {
          Name: "Deal",
          CloseDate: "2040-01-01",
          ...generateOpportunity(),
        });
        org.insertRecord("Lead", { LastName: "Vance", Company: "Harbor", ...generateLead() });
      }
      for (const { Id } of arrayElements(org.listRecords("Opportunity"), 5)) {
        org.updateRecord(Id, generateOpportunity());
      }
      for (const { Id } of arrayElements(org.listRecords("Lead"), 8)) {
        org.updateRecord(Id, generateLead());
        await reports.store(arrayElement(reps), generateDaysAgo(), {
          recordIds: [Id],
          syncState: arrayElement(["synced", "synced", "ignored"] as const),
        });
      }
      org.deleteRecord(arrayElement(org.listRecords("Opportunity")).Id);
      org.deleteRecord(arrayElement(org.listRecords("Lead")).Id);
      await collection.doc(arrayElement(await readDocuments(collection)).id).delete();
      server.advanceTime(DAY_MS);
      await refreshCrmData(context, team.workspaceId);
    }

    const naive = createNaiveReport(await readDocuments(collection), reps, context.getTime());
    const scopes: [Member, Member[]][] = [
      [team.manager, [team.admin, team.manager, ...reps]],
      [team.secondRep, [team.secondRep]],
    ];
    for (const periodDays of PERIOD_LENGTHS) {
      for (const [caller, members] of scopes) {
        const { period, pipeline, leads } = await reports.read(caller, null, periodDays);
        const isOwned = ({ OwnerId }: CrmRow) =>
          members.some(({ crmUserId }) => crmUserId === OwnerId);
        const contactedIds = naive
          .select(
            reps.map(({ id }) => id),
            period.current,
          )
          .flatMap(({ recordIds }) => recordIds);
        const openLeads = org
          .listRecords("Lead")
          .filter((lead) => isOwned(lead) && lead.Status !== "Closed - Not Converted");
        const untouchedLeads = openLeads.filter(
          ({ Id, LastActivityDate }) =>
            !contactedIds.includes(Id) && String(LastActivityDate ?? "") < period.current.firstDate,
        );

        expect(leads).toMatchObject({
          openCount: openLeads.length,
          untouchedCount: untouchedLeads.length,
        });
        expect(
          Object.fromEntries(
            pipeline!.stages.map(({ stage, count, amount }) => [
              stage,
              { count, cents: toCents(amount) },
            ]),
          ),
        ).toEqual(computeNaiveStages(org.listRecords("Opportunity").filter(isOwned)));
      }
    }
  },
);
