import { findCompetitor } from "@ringnote/domains/competitors/competitor";
import { extractReplyText } from "@ringnote/domains/email/replyText";
import type { CompetitorNames, Message } from "@ringnote/domains/signals/signal";
import type { LanguageModelSettings } from "@ringnote/functions/core/settings";
import { analyzeMessage } from "@ringnote/functions/features/signals/analyzeMessage";
import { formatLabelScore, readJsonLines, type Evaluation, type LabelComparison } from "./score";

type SignalCase = Message & {
  id: string;
  competitors: CompetitorNames[];
  expectedKinds: string[];
  expectedCompetitors: string[];
};

const isSentimentKind = (kind: string): boolean => kind !== "competitor_mention";

const describeMismatch = (id: string, { expected, actual }: LabelComparison): string[] =>
  expected.toSorted().join() === actual.toSorted().join()
    ? []
    : [`${id}: expected [${expected.join(", ")}], got [${actual.join(", ")}]`];

/** Scores the path that production mail takes: `extractReplyText`, then `analyzeMessage`. */
export const evaluateSignals = async (
  path: string,
  languageModel: LanguageModelSettings | null,
): Promise<Evaluation> => {
  const sentimentComparisons: LabelComparison[] = [];
  const competitorComparisons: LabelComparison[] = [];
  const mismatches: string[] = [];

  for (const signalCase of await readJsonLines<SignalCase>(path)) {
    const { id, direction, subject, competitors } = signalCase;
    const body = extractReplyText({ text: signalCase.body });
    const signals = await analyzeMessage(languageModel, { direction, subject, body }, competitors);
    const sentiment = {
      expected: signalCase.expectedKinds.filter(isSentimentKind),
      actual: signals.map(({ kind }) => kind).filter(isSentimentKind),
    };
    const mentions = {
      expected: signalCase.expectedCompetitors,
      actual: signals.flatMap(
        ({ competitor }) => findCompetitor(competitors, competitor ?? "")?.name ?? [],
      ),
    };
    sentimentComparisons.push(sentiment);
    competitorComparisons.push(mentions);
    mismatches.push(...describeMismatch(id, sentiment), ...describeMismatch(id, mentions));
  }

  return {
    summary: [
      `analyzer: ${languageModel?.model ?? "built-in"}, ${sentimentComparisons.length} messages`,
      `competitors: ${formatLabelScore(competitorComparisons)}`,
      `sentiment: ${formatLabelScore(sentimentComparisons)}`,
    ],
    mismatches,
  };
};
