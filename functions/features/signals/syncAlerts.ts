import { isDeepStrictEqual } from "node:util";
import type { Alert, AlertSeverity } from "@ringnote/domains/alerts/alert";
import type { Mention } from "@ringnote/domains/competitors/mention";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import { deriveId, getActivityKey } from "@ringnote/domains/interactions/interactionId";
import { getInteractionMessage } from "@ringnote/domains/signals/interactionMessage";
import type { MessageSignal, SignalKind } from "@ringnote/domains/signals/signal";
import type { ServerContext } from "../../core/context";
import { getAlertCollection, readDocuments } from "../../core/documents";
import { cancelAlertPushes } from "../alerts/pushAlert";
import { raiseAlert, SUPPRESSION_WINDOW_MS, type NewAlert } from "../alerts/raiseAlert";
import type { AnalyzedInteraction } from "./analysis";

type Candidate = { fields: NewAlert; interaction: Interaction; isWrong: boolean };

const SEVERITIES: Record<SignalKind, AlertSeverity> = {
  ready_to_sign: "high",
  termination_risk: "high",
  intent_to_buy: "medium",
  competitor_mention: "low",
};

const getAlertId = (interactionId: string, kind: SignalKind): string =>
  deriveId("alert", interactionId, kind);

const buildFields = (
  workspaceId: string,
  interaction: Interaction,
  { kind, confidence, excerpt, keyPhrase, competitor }: MessageSignal,
): NewAlert => ({
  id: getAlertId(interaction.id, kind),
  workspaceId,
  memberId: interaction.memberId,
  kind,
  severity: SEVERITIES[kind],
  recordId: interaction.matchedRecordId,
  recordName: interaction.matchedRecordName,
  company: interaction.matchedCompany,
  accountId: interaction.accountId,
  opportunityId: interaction.opportunityId,
  opportunityName: interaction.opportunityName,
  interactionId: interaction.id,
  activityKey: getActivityKey(interaction),
  excerpt,
  keyPhrase,
  isReported: getInteractionMessage(interaction)?.direction === "reported",
  competitor: competitor ?? null,
  confidence,
});

/** Returns at most one candidate of each kind. Only a customer's tracked competitor is one. */
export const listCandidates = (
  workspaceId: string,
  { interaction, signals }: AnalyzedInteraction,
  mentions: Mention[],
): Candidate[] => {
  const candidates = signals
    .filter(({ kind }) => kind !== "competitor_mention")
    .map((signal) => ({
      fields: buildFields(workspaceId, interaction, signal),
      interaction,
      isWrong: false,
    }));

  const mention = mentions.find(
    ({ interactionId, side, competitorId }) =>
      interactionId === interaction.id && side === "customer" && competitorId !== null,
  );
  const signal = signals.find(
    ({ competitor, excerpt }) => competitor !== undefined && excerpt === mention?.excerpt,
  );
  if (!mention || !signal) return candidates;
  const { keyPhrase, competitorName: competitor, isWrong } = mention;
  const fields = buildFields(workspaceId, interaction, { ...signal, keyPhrase, competitor });
  return [...candidates, { fields, interaction, isWrong }];
};

/** A competitor alert is wrong exactly while its mention is. */
const getState = (alert: Alert, { isWrong }: Candidate): Alert["state"] => {
  if (alert.kind !== "competitor_mention" || isWrong === (alert.state === "wrong")) {
    return alert.state;
  }
  return isWrong ? "wrong" : "new";
};

const raiseCandidate = async (
  context: ServerContext,
  { fields, interaction }: Candidate,
): Promise<void> => {
  const { isImported, startedAt } = interaction;
  if (!isImported) {
    await raiseAlert(context, fields);
  } else if (context.getTime() - startedAt <= SUPPRESSION_WINDOW_MS) {
    await raiseAlert(context, { ...fields, createdAt: startedAt }, { isSilent: true });
  }
};

type AlertChanges = {
  activityKey: string;
  candidates: Candidate[];
  decidedAlertIds: string[];
  canRaise: boolean;
};

/** Raises new candidates, updates the alerts of known ones, and deletes alerts that lost theirs. */
export const syncAlerts = async (
  context: ServerContext,
  workspaceId: string,
  { activityKey, candidates, decidedAlertIds, canRaise }: AlertChanges,
): Promise<void> => {
  const collection = getAlertCollection(context, workspaceId);

  for (const alert of await readDocuments(collection.where("activityKey", "==", activityKey))) {
    const candidate = candidates.find(({ fields }) => fields.id === alert.id);
    if (!candidate) {
      await cancelAlertPushes(context, workspaceId, alert.id);
      await collection.doc(alert.id).delete();
      continue;
    }
    const state = getState(alert, candidate);
    // The owner can change the state meanwhile, so it is written only when it must change.
    const changes = { ...candidate.fields, ...(state !== alert.state && { state }) };
    if (!isDeepStrictEqual(alert, { ...alert, ...changes })) {
      await collection.doc(alert.id).update(changes);
    }
  }

  for (const candidate of candidates) {
    const isNew = !decidedAlertIds.includes(candidate.fields.id);
    if (isNew && canRaise && !candidate.isWrong) await raiseCandidate(context, candidate);
  }
};
