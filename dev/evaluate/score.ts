import { readFile } from "node:fs/promises";

/** `mismatches` names each case whose result differs from its label. */
export type Evaluation = { summary: string[]; mismatches: string[] };

export type LabelComparison = { expected: string[]; actual: string[] };

export const readJsonLines = async <Row>(path: string): Promise<Row[]> =>
  (await readFile(path, "utf8"))
    .split("\n")
    .filter((line) => line.trim() !== "")
    .map((line) => JSON.parse(line) as Row);

/** Returns micro-averaged precision, recall and F1 over the label sets of `comparisons`. */
export const formatLabelScore = (comparisons: LabelComparison[]): string => {
  const expectedCount = comparisons.flatMap(({ expected }) => expected).length;
  const actualCount = comparisons.flatMap(({ actual }) => actual).length;
  const correctCount = comparisons.flatMap(({ expected, actual }) =>
    actual.filter((label) => expected.includes(label)),
  ).length;
  const formatRatio = (numerator: number, denominator: number): string =>
    denominator === 0 ? "n/a" : (numerator / denominator).toFixed(3);
  return [
    `precision ${formatRatio(correctCount, actualCount)} (${correctCount}/${actualCount})`,
    `recall ${formatRatio(correctCount, expectedCount)} (${correctCount}/${expectedCount})`,
    `F1 ${formatRatio(2 * correctCount, actualCount + expectedCount)}`,
  ].join(", ");
};
