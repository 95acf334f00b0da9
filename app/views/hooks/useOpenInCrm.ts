import { t } from "../../i18n";
import { showSnackbar } from "../components/Snackbar";
import { useRuntime } from "./useRuntime";
import { useMembership } from "./useSession";

/** Returns a function that opens `crmId` in Salesforce, or null if the workspace has no org. */
export const useOpenInCrm = (): ((crmId: string) => Promise<void>) | null => {
  const { openUrl } = useRuntime().adapters;
  const { crmInstanceUrl } = useMembership().workspace;
  if (!crmInstanceUrl) return null;
  return (crmId) =>
    openUrl(`${crmInstanceUrl}/${crmId}`).catch(() => showSnackbar(t("activity.openFailed")));
};
