import { OperationError } from "@ringnote/domains/shared/operation";
import { t } from ".";

/** Returns the string `errors.<reason>`. A newer server can send a reason that has none. */
export const getReasonMessage = (reason: string, values: Record<string, unknown> = {}): string =>
  t(`errors.${reason}`, { defaultValue: t("errors.unexpected"), replace: values });

export const getErrorMessage = (error: unknown): string =>
  error instanceof OperationError
    ? getReasonMessage(error.reason, error.values)
    : t("errors.unexpected");
