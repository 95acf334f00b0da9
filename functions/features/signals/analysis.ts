import { findCompetitor, type TrackedCompetitor } from "@ringnote/domains/competitors/competitor";
import type { Mention } from "@ringnote/domains/competitors/mention";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import type { MessageSignal } from "@ringnote/domains/signals/signal";
import { defineWorkspaceCollection } from "../../core/documents";

export type ModelResult = {
  signals: MessageSignal[];
  /** The competitor names and aliases that the request listed. */
  trackedSpellings: string[];
};

type CompetitorIdentity = Pick<Mention, "competitorId" | "competitorName">;

/** `workspaces/{workspaceId}/analyses/{activityKey}`: the state of one message, for all members. */
export type Analysis = {
  /** When the retry job next processes the message; null when nothing is left to do. */
  nextAttemptAt: number | null;
  /** Changes with each request, so that a running pass cannot mark a later request as done. */
  requestId: string;

  // The first request can create the document without the fields below.
  /** True from a change of an interaction until it is processed. A recount raises no alert. */
  canRaiseAlerts?: boolean;
  memberIds?: string[];
  failedAttemptCount?: number;
  /** After a failure, no request goes to the model before this instant. */
  modelRetryAt?: number;
  /** By the hash of the analysed text. */
  modelResults?: Record<string, ModelResult>;
  /** Alerts that were raised or suppressed. Neither is raised later. */
  decidedAlertIds?: string[];
  /** The competitors whose mention a member marked wrong. */
  corrections?: CompetitorIdentity[];
};

export type AnalyzedInteraction = { interaction: Interaction; signals: MessageSignal[] };

export const getAnalysisCollection = defineWorkspaceCollection<Analysis>("analyses");

/** A renamed competitor keeps its id, and a merged one keeps its name as an alias. */
export const isSameCompetitor = (
  earlier: CompetitorIdentity,
  current: CompetitorIdentity,
  competitors: TrackedCompetitor[],
): boolean =>
  current.competitorId === null
    ? earlier.competitorName === current.competitorName
    : [earlier.competitorId, findCompetitor(competitors, earlier.competitorName)?.id].includes(
        current.competitorId,
      );
