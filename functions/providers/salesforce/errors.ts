import {
  AccessTokenRejectedError,
  ProviderThrottledError,
  ProviderUnavailableError,
} from "../errors";

type DuplicateResult = { matchResults?: { matchRecords?: { record: { Id: string } }[] }[] };

/** One element of an error response, or of a record's `errors` in a collection response. */
export type SalesforceErrorBody = {
  errorCode?: string;
  statusCode?: string;
  message?: string;
  fields?: string[];
  duplicateResult?: DuplicateResult;
  /** Some API versions misspell `duplicateResult`. */
  duplicateResut?: DuplicateResult;
};

/** Salesforce refused a request or a record. `message` is Salesforce's own text. */
export class SalesforceRefusalError extends Error {
  override name = "SalesforceRefusalError";
  readonly code: string;
  readonly fields: string[];
  /** The existing records that a `DUPLICATES_DETECTED` refusal names. */
  readonly duplicateRecordIds: string[];

  constructor(body: SalesforceErrorBody) {
    super(body.message);
    this.code = body.errorCode ?? body.statusCode ?? "UNKNOWN_EXCEPTION";
    this.fields = body.fields ?? [];
    this.duplicateRecordIds = ((body.duplicateResult ?? body.duplicateResut)?.matchResults ?? [])
      .flatMap(({ matchRecords = [] }) => matchRecords)
      .map(({ record }) => record.Id);
  }
}

/** The org's edition, or the connected user's profile, does not include API access. */
export class SalesforceApiDisabledError extends Error {
  override name = "SalesforceApiDisabledError";
}

const ACCESS_TOKEN_CODES = /^(INVALID_SESSION_ID|ERROR_HTTP_401)$/;
const THROTTLING_CODES = /^(REQUEST_LIMIT_EXCEEDED|ERROR_HTTP_429)$/;
const API_DISABLED_CODES = /^(API_DISABLED_FOR_ORG|API_CURRENTLY_DISABLED)$/;
const TRANSIENT_CODES =
  /^(UNABLE_TO_LOCK_ROW|SERVER_UNAVAILABLE|UNKNOWN_EXCEPTION|QUERY_TIMEOUT|ERROR_HTTP_\d+)$/;

/** Returns the typed error for an error `body` of Salesforce. */
export const classifyErrorBody = (body: SalesforceErrorBody): Error => {
  const refusal = new SalesforceRefusalError(body);
  const message = `Salesforce answered with error code ${refusal.code}`;
  if (ACCESS_TOKEN_CODES.test(refusal.code)) return new AccessTokenRejectedError(message);
  if (THROTTLING_CODES.test(refusal.code)) return new ProviderThrottledError(message);
  if (API_DISABLED_CODES.test(refusal.code)) return new SalesforceApiDisabledError(message);
  if (TRANSIENT_CODES.test(refusal.code)) return new ProviderUnavailableError(message);
  return refusal;
};

/** Returns the typed error for a rejection of jsforce's `Connection.request`. */
export const classifyRequestError = (error: unknown): Error => {
  if (!(error instanceof Error && "errorCode" in error && "data" in error)) {
    return new ProviderUnavailableError("Salesforce request got no response", { cause: error });
  }
  const [body]: unknown[] = [error.data].flat();
  const isErrorBody = typeof body === "object" && body !== null;
  return classifyErrorBody(isErrorBody ? body : { errorCode: String(error.errorCode) });
};

export const isRefusal = (error: unknown, ...codes: string[]): error is SalesforceRefusalError =>
  error instanceof SalesforceRefusalError && codes.includes(error.code);

/** The write named a record that has been converted, merged or deleted. */
export const isStaleRecordError = (error: unknown): boolean =>
  isRefusal(
    error,
    "CANNOT_UPDATE_CONVERTED_LEAD",
    "ENTITY_IS_DELETED",
    "INVALID_CROSS_REFERENCE_KEY",
  );

/** The write named a field that no longer exists or that the connected user may not write. */
export const isStaleSchemaError = (error: unknown): boolean =>
  isRefusal(error, "INVALID_FIELD", "INVALID_FIELD_FOR_INSERT_UPDATE");

/**
 * Returns the `Object.Field` or object that a refused query named and the connected user cannot
 * read, or null for any other `error`. Salesforce gives the name only in the message.
 */
export const getUnreadableName = (error: unknown): string | null => {
  if (!isRefusal(error, "INVALID_FIELD", "INVALID_TYPE")) return null;
  const [, field, entity] = /column '(\w+)' on entity '(\w+)'/.exec(error.message) ?? [];
  if (field) return `${entity}.${field}`;
  return /(?:type|relationship) '(\w+)'/.exec(error.message)?.[1] ?? error.code;
};
