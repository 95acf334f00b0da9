import type { Suggestion } from "@ringnote/domains/suggestions/suggestion";
import { defineWorkspaceCollection } from "../../core/documents";

export const getSuggestionCollection = defineWorkspaceCollection<Suggestion>("suggestions");
