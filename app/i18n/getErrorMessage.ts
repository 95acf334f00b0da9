import { OperationError } from "@ringnote/domains/shared/operation";
import { t } from ".";
import { en } from "./en";

/** Returns the string `errors.<reason>` of an `OperationError`, else `errors.unexpected`. */
export const getErrorMessage = (error: unknown): string => {
  const defaultValue = t("errors.unexpected");
  return error instanceof OperationError
    ? t(`errors.${error.reason}`, { defaultValue, replace: error.values })
    : defaultValue;
};

/** Resolves a schema's message: a reason with a string at `errors.<reason>`, or finished text. */
export const getValidationMessage = (message: string = "invalid_input"): string =>
  Object.hasOwn(en.errors, message) ? t(`errors.${message}`, { defaultValue: message }) : message;
