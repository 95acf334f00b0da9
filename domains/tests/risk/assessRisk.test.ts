import { expect, test } from "vitest";
import type { OpportunitySnapshot } from "../../crm/opportunity";
import { assessRisk, getRiskSeverity, getTopQuartileAmount } from "../../risk/assessRisk";
import { DAY_MS } from "../../shared/durations";

const NOW = Date.parse("2027-01-11T12:00:00Z");

const buildOpportunity = (fields: Partial<OpportunitySnapshot>) =>
  ({
    closeDate: "2027-03-01",
    isLateStage: false,
    lastActivityAt: NOW,
    createdAt: 0,
    ...fields,
  }) as OpportunitySnapshot;

test.for([
  ["13 days without activity", { lastActivityAt: NOW - 13 * DAY_MS }, undefined],
  ["14 days without activity", { lastActivityAt: NOW - 14 * DAY_MS }, ["no_activity"]],
  [
    "no activity since a recent creation",
    { lastActivityAt: null, createdAt: NOW - DAY_MS },
    undefined,
  ],
  [
    "a close date of yesterday",
    { closeDate: "2027-01-10", isLateStage: true },
    ["close_date_passed"],
  ],
  [
    "a close date of today in a late stage",
    { closeDate: "2027-01-11", isLateStage: true },
    undefined,
  ],
  [
    "a close date in 7 days in an early stage",
    { closeDate: "2027-01-18" },
    ["closing_in_early_stage"],
  ],
  ["a close date in 8 days in an early stage", { closeDate: "2027-01-19" }, undefined],
] as const)("risk reasons for %s", ([_title, fields, expectedReasons]) => {
  const risk = assessRisk(buildOpportunity(fields), {
    now: NOW,
    today: "2027-01-11",
    lastInteractionAt: null,
  });

  expect(risk?.reasons).toEqual(expectedReasons);
});

test("only the top quarter of an owner's amounts has high severity", () => {
  const amounts = ["900", "10000", "80", "70", "60", "50", "40", "30", null];
  const opportunities = amounts.map((corporateAmount) => buildOpportunity({ corporateAmount }));
  const threshold = getTopQuartileAmount(opportunities);

  const highAmounts = amounts.filter(
    (_amount, index) => getRiskSeverity(opportunities[index]!, threshold) === "high",
  );

  expect(highAmounts).toEqual(["900", "10000"]);
});
