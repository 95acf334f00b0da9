import { expect } from "vitest";
import { FAULT_LABELS, FAULT_NAMES } from "./faultCounts";
import type { RunResult } from "./runFaults";

const formatSection = (title: string, rows: [string, number][]) =>
  [title, ...rows.map(([label, count]) => `${String(count).padStart(8)}  ${label}`)].join("\n");

export const formatResult = (result: RunResult) => {
  const { itemCounts, editCount, faultCounts, logLineCounts, violations } = result;
  return [
    formatSection("Workload", [...Object.entries(itemCounts), ["summary edit", editCount]]),
    formatSection(
      "Faults that fired",
      FAULT_NAMES.map((name) => [FAULT_LABELS[name], faultCounts[name]]),
    ),
    formatSection("Result", [
      ["Lost", violations.lost.length],
      ["Duplicated", violations.duplicated.length],
      ["Stale summaries or meetings", violations.stale.length],
      ["Personal calls or texts that were ever on the server", violations.personal.length],
      [
        `Log lines with private data, of ${logLineCounts.server} server and ${logLineCounts.app} app lines`,
        violations.logLeaks.length,
      ],
    ]),
  ].join("\n\n");
};

export const assertResult = ({ violations, faultCounts }: RunResult) => {
  expect(violations).toEqual({ lost: [], duplicated: [], stale: [], personal: [], logLeaks: [] });
  expect(
    FAULT_NAMES.filter((name) => faultCounts[name] === 0),
    "faults that never fired",
  ).toEqual([]);
};
