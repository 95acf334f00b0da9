import { findCompetitor, type TrackedCompetitor } from "@ringnote/domains/competitors/competitor";
import type { Mention } from "@ringnote/domains/competitors/mention";
import { foldSearchText } from "@ringnote/domains/shared/searchText";
import { deriveId, getActivityKey } from "@ringnote/domains/interactions/interactionId";
import { getInteractionMessage } from "@ringnote/domains/signals/interactionMessage";
import { isSameCompetitor, type Analysis, type AnalyzedInteraction } from "./analysis";

/** Returns one mention for each competitor in the signals of an interaction. */
export const buildMentions = (
  { interaction, signals }: AnalyzedInteraction,
  competitors: TrackedCompetitor[],
  corrections: Analysis["corrections"] = [],
): Mention[] => {
  const direction = getInteractionMessage(interaction)?.direction;
  const mentions = new Map<string, Mention>();
  for (const { competitor: name, excerpt, keyPhrase } of signals) {
    if (name === undefined) continue;
    const tracked = findCompetitor(competitors, name);
    const identity = { competitorId: tracked?.id ?? null, competitorName: tracked?.name ?? name };
    const id = deriveId("mention", interaction.id, tracked?.id ?? foldSearchText(name));
    if (mentions.has(id)) continue;
    mentions.set(id, {
      id,
      ...identity,
      activityKey: getActivityKey(interaction),
      memberId: interaction.memberId,
      side: direction === "outbound" ? "team" : "customer",
      startedAt: interaction.startedAt,
      accountId: interaction.accountId,
      company: interaction.matchedCompany,
      interactionId: interaction.id,
      interactionKind: interaction.kind,
      recordName: interaction.matchedRecordName,
      opportunityName: interaction.opportunityName,
      excerpt,
      keyPhrase,
      isReported: direction === "reported",
      isWrong: corrections.some((earlier) => isSameCompetitor(earlier, identity, competitors)),
    });
  }
  return [...mentions.values()];
};
