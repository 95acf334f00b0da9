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

/** The stored messages that contain one of `names` are being counted again, newest first. */
export type Recount = {
  names: string[];
  /** The `startedAt` and id of the last interaction that was read. */
  cursor: { startedAt: number; id: string } | null;
  checkedCount: number;
};

/** `workspaces/{workspaceId}/settings/competitors`. Admins change it through the server. */
export type CompetitorSettings = { competitors: TrackedCompetitor[]; recount: Recount | null };

export const listSpellings = ({ name, aliases }: CompetitorNames): string[] => [name, ...aliases];

/** Returns the competitor that has `name` as its name or as an alias. */
export const findCompetitor = <Competitor extends CompetitorNames>(
  competitors: Competitor[],
  name: string,
): Competitor | undefined =>
  competitors.find((competitor) =>
    listSpellings(competitor).some((known) => foldSearchText(known) === foldSearchText(name)),
  );
