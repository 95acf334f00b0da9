import { OperationError } from "@ringnote/domains/shared/operation";
import { logError } from "../../adapters/logger";
import { t } from "../../i18n";
import { getErrorMessage } from "../../i18n/getErrorMessage";
import { showSnackbar } from "../components/Snackbar";

/** Awaits a write to the phone's storage. On failure it tells the member and returns false. */
export const tryLocalWrite = async (write: Promise<unknown>): Promise<boolean> => {
  try {
    await write;
    return true;
  } catch (error) {
    logError("Local write failed", error);
    showSnackbar(
      error instanceof OperationError ? getErrorMessage(error) : t("activity.saveFailed"),
    );
    return false;
  }
};
