import type { OperationError } from "@ringnote/domains/shared/operation";

export const getSignInErrorReason = ({ reason }: OperationError): string =>
  reason === "offline" ? "sign_in_offline" : reason;
