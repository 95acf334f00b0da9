import { isReason } from "@ringnote/domains/shared/reason";
import { t } from "../../i18n";

/** `lastError` is a reason, or Salesforce's own message. */
export const describeSyncError = (lastError: string): string =>
  isReason(lastError)
    ? t([`activity.detail.errors.${lastError}`, `errors.${lastError}`], {
        defaultValue: t("errors.unexpected"),
      })
    : lastError;
