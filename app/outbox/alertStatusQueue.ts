import { VIEW_STATES, type Alert, type AlertView } from "@ringnote/domains/alerts/alert";
import { idSchema, instantSchema, nullableInstantSchema } from "@ringnote/domains/shared/fields";
import {
  getMemberCollectionPath,
  getWorkspaceCollectionPath,
} from "@ringnote/domains/shared/paths";
import { doc, setDoc, updateDoc } from "firebase/firestore";
import { boolean, object, string } from "yup";
import type { MemberContext } from "../runtime/memberContext";
import { logError } from "../adapters/logger";
import { loadStoredCollection, toCollectionFormat } from "../storage/storedCollection";

export type ViewStatus = Pick<AlertView, "state" | "snoozeUntil">;

type StatusChange = AlertView & { isOwnAlert: boolean };

const CHANGE_FORMAT = toCollectionFormat<StatusChange>({
  version: 1,
  schema: object({
    alertId: idSchema,
    state: string().oneOf(VIEW_STATES).required(),
    snoozeUntil: nullableInstantSchema,
    updatedAt: instantSchema,
    isOwnAlert: boolean().required(),
  }),
});

export type AlertStatusQueue = {
  add: (alert: Alert, status: ViewStatus) => Promise<void>;
  clear: () => Promise<void>;
};

/**
 * Firestore shows a pending write to listeners and sends it on reconnect, but holds it only in
 * memory. Each change is therefore stored until the server answers, and written again at a start.
 */
export const loadAlertStatusQueue = async (context: MemberContext): Promise<AlertStatusQueue> => {
  const { firestore } = context.adapters.firebase;
  const { id: memberId, workspaceId } = context.getMembership().member;
  const keyPrefix = context.getKey("alertChanges/");
  const queue = await loadStoredCollection(context.storage, keyPrefix, CHANGE_FORMAT);

  const writeChange = ({ isOwnAlert, ...view }: StatusChange): Promise<void> => {
    const { alertId, state, snoozeUntil } = view;
    const alertsPath = getWorkspaceCollectionPath(workspaceId, "alerts");
    return isOwnAlert
      ? updateDoc(doc(firestore, alertsPath, alertId), { state, snoozeUntil })
      : setDoc(doc(firestore, getMemberCollectionPath(memberId, "alertViews"), alertId), view);
  };

  // Firestore rejects only a final refusal: the alert was deleted, resolved or marked wrong.
  const sendChange = (change: StatusChange): void =>
    void writeChange(change)
      .catch((error) => logError("Alert status write refused", error))
      .then(() => queue.update(change.alertId, (stored) => (stored === change ? null : stored)))
      .catch((error) => logError("Alert status removal failed", error));

  queue.getAll().forEach(sendChange);

  return {
    add: async (alert, status) => {
      const change = {
        ...status,
        alertId: alert.id,
        updatedAt: Math.max(context.adapters.getTime(), alert.createdAt),
        isOwnAlert: alert.memberId === memberId,
      };
      await queue.update(alert.id, () => change);
      sendChange(change);
    },
    clear: queue.clear,
  };
};
