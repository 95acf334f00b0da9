import type { Alert, AlertView } from "@ringnote/domains/alerts/alert";
import {
  markAlertWrongOperation,
  restoreAlertOperation,
} from "@ringnote/domains/alerts/operations";
import { DAY_MS } from "@ringnote/domains/shared/durations";
import {
  getMemberCollectionPath,
  getWorkspaceCollectionPath,
} from "@ringnote/domains/shared/paths";
import { doc, setDoc, updateDoc } from "firebase/firestore";
import { t } from "../../../i18n";
import { showErrorSnackbar, showSnackbar } from "../../components/Snackbar";
import { useOperationMutation } from "../../hooks/useOperationMutation";
import { useRuntime } from "../../hooks/useRuntime";
import { useMembership } from "../../hooks/useSession";
import { COUNT_OPERATIONS } from "../competitors/countOperations";
import type { AlertItem } from "./useAlerts";

type ViewStatus = Pick<AlertView, "state" | "snoozeUntil">;

export type AlertActions = {
  acknowledge: (item: AlertItem) => void;
  snooze: (item: AlertItem) => void;
  reopen: (item: AlertItem) => void;
  /** Resolves to false when the server refused or could not be reached. */
  markWrong: (item: AlertItem) => Promise<boolean>;
  isMarkingWrong: boolean;
};

const toViewState = (state: Alert["state"]): AlertView["state"] =>
  state === "wrong" || state === "resolved" ? "new" : state;

export const useAlertActions = (): AlertActions => {
  const { adapters } = useRuntime();
  const { member } = useMembership();
  const markMutation = useOperationMutation(markAlertWrongOperation, COUNT_OPERATIONS);
  const restoreMutation = useOperationMutation(restoreAlertOperation, COUNT_OPERATIONS);

  // The write is not awaited: listeners show it at once, and offline it stays pending.
  const writeStatus = (
    { id, memberId, workspaceId, createdAt }: Alert,
    status: ViewStatus,
  ): void => {
    const { firestore } = adapters.firebase;
    const write =
      memberId === member.id
        ? updateDoc(doc(firestore, getWorkspaceCollectionPath(workspaceId, "alerts"), id), status)
        : setDoc(doc(firestore, getMemberCollectionPath(member.id, "alertViews"), id), {
            ...status,
            alertId: id,
            updatedAt: Math.max(adapters.getTime(), createdAt),
          });
    write.catch(showErrorSnackbar);
  };

  const changeStatus = ({ alert, status }: AlertItem, next: ViewStatus): void => {
    writeStatus(alert, next);
    adapters.playHaptic();
    showSnackbar(t(`alerts.feedback.${next.state}`), {
      onUndo: () => writeStatus(alert, { ...status, state: toViewState(status.state) }),
    });
  };

  const restore = (alert: Alert): void =>
    void restoreMutation
      .mutateAsync({ alertId: alert.id, state: toViewState(alert.state) })
      .catch(showErrorSnackbar);

  return {
    acknowledge: (item) => changeStatus(item, { state: "acknowledged", snoozeUntil: null }),
    snooze: (item) =>
      changeStatus(item, { state: "snoozed", snoozeUntil: adapters.getTime() + DAY_MS }),
    reopen: (item) =>
      item.status.state === "wrong"
        ? restore(item.alert)
        : changeStatus(item, { state: "new", snoozeUntil: null }),
    markWrong: async ({ alert }) => {
      try {
        await markMutation.mutateAsync({ alertId: alert.id });
      } catch (error) {
        showErrorSnackbar(error);
        return false;
      }
      showSnackbar(t("alerts.feedback.wrong"), { onUndo: () => restore(alert) });
      return true;
    },
    isMarkingWrong: markMutation.isPending,
  };
};
