import { uniqBy, xorBy } from "es-toolkit/array";
import { foldSearchText } from "../shared/searchText";
import { OperationError } from "../shared/operation";
import {
  findCompetitor,
  listSpellings,
  MAX_ALIAS_COUNT,
  MAX_COMPETITOR_COUNT,
  type TrackedCompetitor,
} from "./competitor";

export const getCompetitor = (competitors: TrackedCompetitor[], id: string): TrackedCompetitor => {
  const competitor = competitors.find((candidate) => candidate.id === id);
  if (!competitor) throw new OperationError("competitor_not_found");
  return competitor;
};

export const removeCompetitor = (
  competitors: TrackedCompetitor[],
  id: string,
): TrackedCompetitor[] => competitors.filter((competitor) => competitor.id !== id);

const removeRepeatedAliases = (competitor: TrackedCompetitor): TrackedCompetitor => {
  const [, ...aliases] = uniqBy(listSpellings(competitor), foldSearchText);
  return { ...competitor, aliases };
};

/**
 * Adds or replaces `competitor`. Each spelling belongs to at most one competitor. A previous name
 * becomes an alias, so that a rename loses no mention.
 */
export const saveCompetitor = (
  competitors: TrackedCompetitor[],
  competitor: TrackedCompetitor,
): TrackedCompetitor[] => {
  const others = removeCompetitor(competitors, competitor.id);
  const previousName = competitors.find(({ id }) => id === competitor.id)?.name ?? competitor.name;
  const saved = removeRepeatedAliases({
    ...competitor,
    aliases: [...competitor.aliases, previousName],
  });
  if (others.length >= MAX_COMPETITOR_COUNT) {
    throw new OperationError("competitor_limit_reached", { limit: MAX_COMPETITOR_COUNT });
  }
  if (saved.aliases.length > MAX_ALIAS_COUNT) {
    throw new OperationError("competitor_too_many_aliases", { limit: MAX_ALIAS_COUNT });
  }
  for (const name of listSpellings(saved)) {
    const competitorName = findCompetitor(others, name)?.name;
    if (competitorName) throw new OperationError("competitor_name_taken", { name, competitorName });
  }
  return [...others, saved].sort((first, second) => first.name.localeCompare(second.name));
};

export const mergeCompetitors = (
  competitors: TrackedCompetitor[],
  sourceId: string,
  targetId: string,
): TrackedCompetitor[] => {
  const source = getCompetitor(competitors, sourceId);
  const others = removeCompetitor(competitors, sourceId);
  const target = getCompetitor(others, targetId);
  return saveCompetitor(others, {
    ...target,
    aliases: [...target.aliases, ...listSpellings(source)],
  });
};

/** Returns the old and new spellings of every competitor that differs between the two lists. */
export const listAffectedSpellings = (
  before: TrackedCompetitor[],
  after: TrackedCompetitor[],
): string[] =>
  xorBy(before, after, (competitor) =>
    JSON.stringify([competitor.id, listSpellings(competitor)]),
  ).flatMap(listSpellings);
