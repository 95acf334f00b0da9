import type { Alert, AlertView } from "@ringnote/domains/alerts/alert";
import {
  markAlertWrongOperation,
  restoreAlertOperation,
} from "@ringnote/domains/alerts/operations";
import { DAY_MS } from "@ringnote/domains/shared/durations";
import { t } from "../../../i18n";
import type { ViewStatus } from "../../../outbox/alertStatusQueue";
import { showErrorSnackbar, showSnackbar } from "../../components/Snackbar";
import { useOperationMutation } from "../../hooks/useOperationMutation";
import { useRuntime } from "../../hooks/useRuntime";
import { COUNT_OPERATIONS } from "../../helpers/countOperations";
import type { AlertItem } from "../../hooks/useAlerts";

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
  const { activity, adapters } = useRuntime();
  const markMutation = useOperationMutation(markAlertWrongOperation, COUNT_OPERATIONS);
  const restoreMutation = useOperationMutation(restoreAlertOperation, COUNT_OPERATIONS);

  const changeStatus = ({ alert, status }: AlertItem, next: ViewStatus): void => {
    const previous = { ...status, state: toViewState(status.state) };
    const onUndo = (): void =>
      void activity.setAlertStatus(alert, previous).catch(showErrorSnackbar);
    adapters.playHaptic();
    activity
      .setAlertStatus(alert, next)
      .then(() => showSnackbar(t(`alerts.feedback.${next.state}`), { onUndo }), showErrorSnackbar);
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
