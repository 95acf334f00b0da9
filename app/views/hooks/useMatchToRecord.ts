import type { RecordReference } from "@ringnote/domains/crm/crmRecord";
import { t } from "../../i18n";
import { showSnackbar } from "../components/Snackbar";
import { tryLocalWrite } from "../helpers/tryLocalWrite";
import { useRuntime } from "./useRuntime";

/** Returns a function that matches an interaction, and resolves to whether that was stored. */
export const useMatchToRecord = (): ((
  interactionId: string,
  record: RecordReference,
) => Promise<boolean>) => {
  const { activity, adapters } = useRuntime();
  return async (interactionId, record) => {
    if (!(await tryLocalWrite(activity.matchToRecord(interactionId, record)))) return false;
    adapters.playHaptic();
    showSnackbar(t("activity.detail.matched", { name: record.name }));
    return true;
  };
};
