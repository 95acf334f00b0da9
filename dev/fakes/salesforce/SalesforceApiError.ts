type ErrorOptions = { status?: number; fields?: string[]; details?: Record<string, unknown> };

/** A refusal of the data API, with Salesforce's error code and HTTP status. */
export class SalesforceApiError extends Error {
  override name = "SalesforceApiError";
  readonly errorCode: string;
  readonly status: number;
  readonly fields: string[];
  readonly details: Record<string, unknown>;

  constructor(errorCode: string, message: string, options: ErrorOptions = {}) {
    super(message);
    this.errorCode = errorCode;
    this.status = options.status ?? 400;
    this.fields = options.fields ?? [];
    this.details = options.details ?? {};
  }

  toResponseBody(): unknown {
    return [
      { message: this.message, errorCode: this.errorCode, fields: this.fields, ...this.details },
    ];
  }
}

export const createNotFoundError = (): SalesforceApiError =>
  new SalesforceApiError("NOT_FOUND", "The requested resource does not exist", { status: 404 });
