import type { Alert } from "@ringnote/domains/alerts/alert";
import { getSignalKey } from "@ringnote/domains/alerts/sharedAlerts";
import { HOUR_MS } from "@ringnote/domains/shared/durations";
import type { ServerContext } from "../../core/context";
import { defineWorkspaceCollection, getAlertCollection } from "../../core/documents";
import { pushAlert } from "./pushAlert";

/** A second alert of one kind for one record is not raised within this time. */
export const SUPPRESSION_WINDOW_MS = 72 * HOUR_MS;

/** A retry within this time completes the push of a run that ended right after it stored the alert. */
const PUSH_RETRY_WINDOW_MS = HOUR_MS;

type RequiredField = "id" | "workspaceId" | "memberId" | "kind" | "severity";
export type NewAlert = Pick<Alert, RequiredField> & Partial<Alert>;

/** `{recordId}_{kind}` names the latest alert. Concurrent transactions conflict on this document. */
const getSuppressionCollection = defineWorkspaceCollection<
  Pick<Alert, "memberId"> & { alertId: string }
>("alertSuppressions");

const buildAlert = (fields: NewAlert, now: number): Alert => ({
  recordId: null,
  recordName: null,
  company: null,
  accountId: null,
  opportunityId: null,
  opportunityName: null,
  interactionId: null,
  activityKey: null,
  excerpt: "",
  keyPhrase: "",
  isReported: false,
  competitor: null,
  risk: null,
  confidence: 1,
  state: "new",
  snoozeUntil: null,
  createdAt: now,
  ...fields,
});

const isSuppressedBy = (alert: Alert, latest: Alert): boolean => {
  // Each member who shares a message is alerted, unless one of them has marked the signal wrong.
  if (getSignalKey(latest) === getSignalKey(alert)) return latest.state === "wrong";
  return (
    latest.state !== "wrong" &&
    latest.recordId === alert.recordId &&
    Math.abs(alert.createdAt - latest.createdAt) < SUPPRESSION_WINDOW_MS
  );
};

/** Returns the stored alert with the id of `alert`, or null when `alert` is suppressed. */
const storeAlert = (context: ServerContext, alert: Alert): Promise<Alert | null> =>
  context.firestore.runTransaction(async (transaction) => {
    const alerts = getAlertCollection(context, alert.workspaceId);
    const existing = (await transaction.get(alerts.doc(alert.id))).data();
    if (existing) return existing;

    if (alert.recordId !== null) {
      const suppression = getSuppressionCollection(context, alert.workspaceId).doc(
        `${alert.recordId}_${alert.kind}`,
      );
      const latestId = (await transaction.get(suppression)).data()?.alertId;
      const latest = latestId ? (await transaction.get(alerts.doc(latestId))).data() : undefined;
      if (latest && isSuppressedBy(alert, latest)) return null;
      transaction.set(suppression, { alertId: alert.id, memberId: alert.memberId });
    }
    transaction.create(alerts.doc(alert.id), alert);
    return alert;
  });

/**
 * Stores an alert once for each `fields.id`, and pushes it once. An alert with a `recordId` is
 * subject to `SUPPRESSION_WINDOW_MS`. Returns the stored alert, or null when it was suppressed.
 */
export const raiseAlert = async (
  context: ServerContext,
  fields: NewAlert,
  { isSilent = false }: { isSilent?: boolean } = {},
): Promise<Alert | null> => {
  const now = context.getTime();
  const alert = await storeAlert(context, buildAlert(fields, now));
  const isFresh = alert?.state === "new" && now - alert.createdAt < PUSH_RETRY_WINDOW_MS;
  if (isFresh && !isSilent) await pushAlert(context, alert);
  return alert;
};
