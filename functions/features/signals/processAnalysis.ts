import { randomUUID } from "node:crypto";
import { listSpellings, type TrackedCompetitor } from "@ringnote/domains/competitors/competitor";
import { getNextAttemptAt } from "@ringnote/domains/interactions/backoff";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { getInteractionMessage } from "@ringnote/domains/signals/interactionMessage";
import type { Message, MessageSignal } from "@ringnote/domains/signals/signal";
import type { DocumentSnapshot } from "firebase-admin/firestore";
import { tryConditionalWrite } from "../../core/conditionalWrite";
import type { ServerContext } from "../../core/context";
import { describeError } from "../../core/describeError";
import { getInteractionCollection, readDocument, readDocuments } from "../../core/documents";
import { runWithLease } from "../../core/lease";
import type { LanguageModelSettings } from "../../core/settings";
import { ProviderThrottledError } from "../../providers/errors";
import { MODEL_TIMEOUT_MS } from "../../providers/languageModel/requestSignals";
import { getAnalysisCollection, type Analysis, type ModelResult } from "./analysis";
import { analyzeMessage } from "./analyzeMessage";
import { buildMentions } from "./buildMentions";
import { readCompetitorSettings } from "./competitorSettings";
import { getMentionCollection, replaceMentions } from "./mentionStore";
import { getMessageSignals, hashMessage } from "./messageSignals";
import { listCandidates, syncAlerts } from "./syncAlerts";

type Source = { interaction: Interaction; message: Message; hash: string };

/** The state that one pass over a message reads. */
type Pass = {
  workspaceId: string;
  snapshot: DocumentSnapshot<Analysis>;
  analysis: Analysis;
  sources: Source[];
  competitors: TrackedCompetitor[];
};

const LEASE_DURATION_MS = 2 * MINUTE_MS;

const readSources = async (
  context: ServerContext,
  workspaceId: string,
  activityKey: string,
): Promise<Source[]> => {
  const collection = getInteractionCollection(context, workspaceId);
  const own = await readDocument(collection.doc(activityKey));
  const interactions =
    own?.sharedKey === null
      ? [own]
      : await readDocuments(collection.where("sharedKey", "==", activityKey));
  return interactions.flatMap((interaction) => {
    const message = getInteractionMessage(interaction);
    return message ? { interaction, message, hash: hashMessage(message) } : [];
  });
};

const readPass = async (
  context: ServerContext,
  workspaceId: string,
  activityKey: string,
): Promise<Pass | null> => {
  // The analysis is read first: a change after this read also changes its update time.
  const snapshot = await getAnalysisCollection(context, workspaceId).doc(activityKey).get();
  const analysis = snapshot.data();
  if (!analysis || analysis.nextAttemptAt === null) return null;
  const [sources, { competitors }] = await Promise.all([
    readSources(context, workspaceId, activityKey),
    readCompetitorSettings(context, workspaceId),
  ]);
  return { workspaceId, snapshot, analysis, sources, competitors };
};

/** Stores the model's result for `source`, or the time of the next attempt. */
const requestModelResult = async (
  context: ServerContext,
  languageModel: LanguageModelSettings,
  { snapshot, analysis, competitors }: Pass,
  { message, hash }: Source,
): Promise<void> => {
  let signals: MessageSignal[];
  try {
    signals = await analyzeMessage(languageModel, message, competitors);
  } catch (error) {
    const failedAttemptCount = (analysis.failedAttemptCount ?? 0) + 1;
    context.logger.warn("Analysis failed", { failedAttemptCount, ...describeError(error) });
    const retryAt = getNextAttemptAt(failedAttemptCount, context.getTime());
    if (retryAt !== null) {
      const retryAfterMs = error instanceof ProviderThrottledError ? error.retryAfterMs : null;
      const modelRetryAt = Math.max(retryAt, context.getTime() + (retryAfterMs ?? 0));
      await snapshot.ref.update({ failedAttemptCount, modelRetryAt });
      return;
    }
    // After the last attempt the built-in analyzer answers, so that no message is skipped.
    signals = await analyzeMessage(null, message, competitors);
  }
  const result: ModelResult = { signals, trackedSpellings: competitors.flatMap(listSpellings) };
  await snapshot.ref.update({ [`modelResults.${hash}`]: result });
};

/**
 * Makes the mentions and alerts of the message match its interactions. Returns false when the
 * message changed meanwhile. `retryAt` is set while a text still waits for the model.
 */
const applyPass = async (
  context: ServerContext,
  { workspaceId, snapshot, analysis, sources, competitors }: Pass,
  retryAt: number | null,
): Promise<boolean> => {
  const { modelResults = {}, decidedAlertIds = [], canRaiseAlerts = false, corrections } = analysis;
  const analyzed = sources
    .filter(({ hash }) => retryAt === null || hash in modelResults)
    .map(({ interaction, message, hash }) => ({
      interaction,
      signals: getMessageSignals(message, modelResults[hash], competitors),
    }));
  const mentions = analyzed.flatMap((item) => buildMentions(item, competitors, corrections));
  const candidates = analyzed.flatMap((item) => listCandidates(workspaceId, item, mentions));

  const query = getMentionCollection(context, workspaceId).where("activityKey", "==", snapshot.id);
  await replaceMentions(context, workspaceId, query, mentions);
  await syncAlerts(context, workspaceId, {
    activityKey: snapshot.id,
    candidates,
    decidedAlertIds,
    canRaise: canRaiseAlerts,
  });

  const precondition = { lastUpdateTime: snapshot.updateTime };
  const candidateIds = candidates.map(({ fields }) => fields.id);
  const hashes = sources.map(({ hash }) => hash);
  const write =
    sources.length === 0
      ? snapshot.ref.delete(precondition)
      : snapshot.ref.update(
          {
            nextAttemptAt: retryAt,
            canRaiseAlerts: canRaiseAlerts && retryAt !== null,
            failedAttemptCount: retryAt === null ? 0 : (analysis.failedAttemptCount ?? 0),
            memberIds: sources.map(({ interaction }) => interaction.memberId),
            modelResults: Object.fromEntries(
              Object.entries(modelResults).filter(([hash]) => hashes.includes(hash)),
            ),
            decidedAlertIds: candidateIds,
          },
          precondition,
        );
  return (await tryConditionalWrite(write)) !== null;
};

/** Processes the message until it is up to date, unless another run already does. */
export const processAnalysis = async (
  context: ServerContext,
  workspaceId: string,
  activityKey: string,
): Promise<void> => {
  const { languageModel } = context.settings;
  const lease = { workspaceId, name: `analysis_${activityKey}`, durationMs: LEASE_DURATION_MS };
  await runWithLease(context, lease, async ({ getRemainingMs }) => {
    while (getRemainingMs() > MODEL_TIMEOUT_MS) {
      const pass = await readPass(context, workspaceId, activityKey);
      if (!pass) return;
      const { modelResults = {}, modelRetryAt = 0 } = pass.analysis;
      const unanalyzed = languageModel && pass.sources.find(({ hash }) => !modelResults[hash]);
      if (unanalyzed && modelRetryAt <= context.getTime()) {
        await requestModelResult(context, languageModel, pass, unanalyzed);
      } else if (await applyPass(context, pass, unanalyzed ? modelRetryAt : null)) {
        return;
      }
    }
  });
};

/** Marks the message as due and processes it. The retry job finishes what this call does not. */
export const requestAnalysis = async (
  context: ServerContext,
  workspaceId: string,
  activityKey: string,
  fields: { canRaiseAlerts?: true } = {},
): Promise<void> => {
  await getAnalysisCollection(context, workspaceId)
    .doc(activityKey)
    .set({ ...fields, nextAttemptAt: context.getTime(), requestId: randomUUID() }, { merge: true });
  await processAnalysis(context, workspaceId, activityKey);
};
