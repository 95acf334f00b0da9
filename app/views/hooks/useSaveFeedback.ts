import { t } from "../../i18n";
import { showSnackbar } from "../components/Snackbar";
import { useRuntime } from "./useRuntime";

/** Returns a function that confirms a save, and says what happens next. */
export const useSaveFeedback = (): ((options?: { isUnmatched: boolean }) => void) => {
  const { adapters, connectivity } = useRuntime();
  return (options) => {
    adapters.playHaptic();
    if (options?.isUnmatched) showSnackbar(t("activity.summary.savedUnmatched"));
    else if (connectivity.getState().isOnline) showSnackbar(t("activity.summary.saved"));
    else showSnackbar(t("activity.summary.savedOffline"));
  };
};
