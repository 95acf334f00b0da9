import { array, object, string, type InferType, type ValidationError } from "yup";
import { foldSearchText } from "../shared/searchText";
import type { CompetitorNames } from "../signals/signal";

export const MAX_COMPETITOR_NAME_LENGTH = 60;
export const MAX_ALIAS_COUNT = 20;
export const MAX_COMPETITOR_COUNT = 50;

const nameSchema = string()
  .trim()
  .required("competitor_name_required")
  .max(MAX_COMPETITOR_NAME_LENGTH, "competitor_name_too_long")
  .matches(/[\p{L}\p{N}].*[\p{L}\p{N}]/u, {
    message: "competitor_name_too_short",
    excludeEmptyString: true,
  });

const aliasesSchema = array(nameSchema)
  .max(MAX_ALIAS_COUNT, "competitor_too_many_aliases")
  .required();

export const competitorNamesSchema = object({ name: nameSchema, aliases: aliasesSchema });

/** The form has one field for all aliases. */
export const splitAliases = (text: string): string[] =>
  text
    .split(/[,;\n]/)
    .map((alias) => alias.trim())
    .filter((alias) => alias !== "");

export const competitorFormSchema = object({
  name: nameSchema,
  aliasText: string()
    .defined()
    .test("aliases", (text, { createError }) =>
      aliasesSchema.validate(splitAliases(text)).then(
        () => true,
        (error: ValidationError) => createError({ message: error.message }),
      ),
    ),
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

export const isNamedIn = (text: string, competitor: CompetitorNames): boolean =>
  listSpellings(competitor).some((spelling) =>
    foldSearchText(text).includes(foldSearchText(spelling)),
  );
