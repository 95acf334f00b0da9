import { OperationError } from "@ringnote/domains/shared/operation";
import { t } from "../../../i18n";
import { getErrorMessage } from "../../../i18n/getErrorMessage";

export const getSignInErrorMessage = (error: unknown): string =>
  error instanceof OperationError && error.reason === "offline"
    ? t("accounts.signIn.offline")
    : getErrorMessage(error);
