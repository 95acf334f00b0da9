import { array, object, string, type InferType } from "yup";
import { foldSearchText } from "../crm/searchText";
import type { CompetitorNames } from "../signals/signal";

export const MAX_COMPETITOR_NAME_LENGTH = 60;
export const MAX_ALIAS_COUNT = 20;
export const MAX_COMPETITOR_COUNT = 50;

const nameSchema = string()
  .trim()
  .required("competitors.validation.nameRequired")
  .max(MAX_COMPETITOR_NAME_LENGTH, "competitors.validation.nameTooLong")
  .matches(/[\p{L}\p{N}].*[\p{L}\p{N}]/u, {
    message: "competitors.validation.nameTooShort",
    excludeEmptyString: true,
  });

export const competitorNamesSchema = object({
  name: nameSchema,
  aliases: array(nameSchema)
    .max(MAX_ALIAS_COUNT, "competitors.validation.tooManyAliases")
    .required(),
});

export type TrackedCompetitor = InferType<typeof competitorNamesSchema> & { id: string };

/** `workspaces/{workspaceId}/settings/competitors`. Admins change it through the server. */
export type CompetitorSettings = {
  competitors: TrackedCompetitor[];
  /** Incremented by each change of `competitors`. */
  version: number;
  /** The progress of the recount that the last change started, or null once it has finished. */
  recount: { cursor: string | null; messageCount: number } | null;
};

export const EMPTY_COMPETITOR_SETTINGS: CompetitorSettings = {
  competitors: [],
  version: 0,
  recount: null,
};

/** Returns the competitor that has `name` as its name or as an alias. */
export const findCompetitor = <Competitor extends CompetitorNames>(
  competitors: Competitor[],
  name: string,
): Competitor | undefined =>
  competitors.find((competitor) =>
    [competitor.name, ...competitor.aliases].some(
      (known) => foldSearchText(known) === foldSearchText(name),
    ),
  );
