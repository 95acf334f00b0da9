import {
  deleteAccountOperation,
  deleteMyDataOperation,
} from "@ringnote/domains/accounts/operations";
import { signOut } from "firebase/auth";
import { useState } from "react";
import { removeLocalData } from "../../accounts/localData";
import { t } from "../../i18n";
import { confirmAction } from "../components/ConfirmDialog";
import { showErrorSnackbar, showSnackbar } from "../components/Snackbar";
import { useRuntime } from "./useRuntime";

/** Each action asks for confirmation first, and shows its own failure. */
type AccountActions = {
  /** The label of the action that is running, or null. */
  busyLabel: string | null;
  confirmSignOut: () => Promise<void>;
  confirmDataDeletion: () => Promise<void>;
  confirmAccountDeletion: () => Promise<void>;
};

export const useAccountActions = (): AccountActions => {
  const { adapters, activity, callOperation, connectivity, onboarding, queryClient, session } =
    useRuntime();
  const [busyLabel, setBusyLabel] = useState<string | null>(null);

  const runBlockingAction = async (label: string, action: () => Promise<void>): Promise<void> => {
    setBusyLabel(label);
    await action().catch(showErrorSnackbar);
    setBusyLabel(null);
  };

  const confirmDeletion = (name: "deleteData" | "deleteAccount"): Promise<boolean> =>
    confirmAction({
      title: t(`settings.${name}.confirmTitle`),
      message: t(`settings.${name}.message`),
      confirmLabel: t(`settings.${name}.confirm`),
      isDestructive: true,
    });

  const confirmSignOut = async (): Promise<void> => {
    const { unsyncedCount } = activity.store.getState();
    const sentences = [
      unsyncedCount > 0
        ? t("settings.signOut.unsynced", { count: unsyncedCount })
        : t("settings.signOut.message"),
      !connectivity.getState().isOnline && t("settings.signOut.offline"),
    ];
    const isConfirmed = await confirmAction({
      title: t("settings.signOut.confirmTitle"),
      message: sentences.filter(Boolean).join(" "),
      confirmLabel: t("settings.signOut.title"),
    });
    if (!isConfirmed) return;
    await runBlockingAction(t("settings.signOut.busy"), async () => {
      await activity.prepareSignOut();
      await signOut(adapters.firebase.auth);
    });
  };

  const confirmDataDeletion = async (): Promise<void> => {
    if (!(await confirmDeletion("deleteData"))) return;
    await runBlockingAction(t("settings.deleteData.busy"), async () => {
      await callOperation(deleteMyDataOperation, {});
      await activity.clearLocalData();
      void queryClient.resetQueries();
      showSnackbar(t("settings.deleteData.done"));
    });
  };

  const confirmAccountDeletion = async (): Promise<void> => {
    const { user } = session.getState();
    if (!user || !(await confirmDeletion("deleteAccount"))) return;
    onboarding.store.setState({ isDeletingAccount: true });
    await runBlockingAction(t("settings.deleteData.busy"), async () => {
      await callOperation(deleteAccountOperation, {});
      await signOut(adapters.firebase.auth);
      await removeLocalData(adapters.storage, user.id);
      showSnackbar(t("settings.deleteAccount.done"));
    });
    onboarding.store.setState({ isDeletingAccount: false });
  };

  return { busyLabel, confirmSignOut, confirmDataDeletion, confirmAccountDeletion };
};
