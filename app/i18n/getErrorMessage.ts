import { OperationError } from "@ringnote/domains/shared/operation";
import { t } from ".";

/** Returns the string `errors.<reason>` of an `OperationError`, else `errors.unexpected`. */
export const getErrorMessage = (error: unknown): string => {
  const defaultValue = t("errors.unexpected");
  return error instanceof OperationError
    ? t(`errors.${error.reason}`, { defaultValue, replace: error.values })
    : defaultValue;
};

/** Translates a schema's message: an i18n key, or a reason with a string at `errors.<reason>`. */
export const getValidationMessage = (message: string = "invalid_input"): string =>
  t([message, `errors.${message}`], { defaultValue: message });
