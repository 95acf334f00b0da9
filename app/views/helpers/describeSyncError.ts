import { t } from "../../i18n";

/** `lastError` is one of Ringnote's codes, or Salesforce's own message. */
export const describeSyncError = (lastError: string): string =>
  /^[a-z_]+$/.test(lastError)
    ? t([`activity.detail.errors.${lastError}`, `errors.${lastError}`], {
        defaultValue: t("errors.unexpected"),
      })
    : lastError;
