import { Connection, type HttpMethods } from "@jsforce/jsforce-node";
import type { ApiUsage } from "@ringnote/domains/crmConnection/crmStatus";
import { SECOND_MS } from "@ringnote/domains/shared/durations";
import { classifyErrorBody, classifyRequestError, type SalesforceErrorBody } from "./errors";

export const API_VERSION = "66.0";

export const SALESFORCE_TIMEOUT_MS = 25 * SECOND_MS;

/** The most records that one collection request accepts. */
export const MAX_COLLECTION_SIZE = 200;

export type SalesforceSession = { instanceUrl: string; accessToken: string };

/** Runs `send` with a valid session, and again after a refresh if the token is rejected. */
export type SessionRunner = <Result>(
  send: (session: SalesforceSession) => Promise<Result>,
) => Promise<Result>;

export type FieldValues = Record<string, string | number | boolean | string[] | null>;

/** An update carries the record's `Id` among its `fields`. */
export type RecordWrite = { type: string; fields: FieldValues };

export type SaveResult = { id: string; error: null } | { id: null; error: Error };

export type FieldDescription = {
  name: string;
  label: string;
  type: string;
  length: number;
  createable: boolean;
  updateable: boolean;
  nillable: boolean;
  unique: boolean;
  defaultedOnCreate: boolean;
  picklistValues?: { value: string; label: string | null; active: boolean }[];
};

/** `includeDeleted` selects the `queryAll` resource: deleted, merged and archived records too. */
type QueryOptions = { includeDeleted?: boolean };

/** Each method throws the errors of `../errors` and `./errors`, and none retries. */
export type SalesforceClient = {
  query: <Row>(soql: string, options?: QueryOptions) => Promise<Row[]>;
  describeFields: (type: string) => Promise<FieldDescription[]>;
  /**
   * Returns the new id. Assignment rules do not run, so `OwnerId` is kept. `allowDuplicate` overrides
   * the duplicate rules that alert, and not those that block.
   */
  createRecord: (type: string, fields: FieldValues, allowDuplicate: boolean) => Promise<string>;
  /** The collection methods take up to `MAX_COLLECTION_SIZE` records and keep their order. */
  createRecords: (records: RecordWrite[]) => Promise<SaveResult[]>;
  updateRecords: (records: RecordWrite[]) => Promise<SaveResult[]>;
  deleteRecords: (ids: string[]) => Promise<SaveResult[]>;
  /** `path` is relative to `/services/data/v66.0`, or an absolute URL. */
  request: <Body>(method: HttpMethods, path: string, body?: object) => Promise<Body>;
  /** The org's API usage as of this client's last response. */
  getApiUsage: () => ApiUsage | null;
};

export type QueryPage<Row> = { records: Row[]; nextRecordsUrl?: string };
type CollectionResponse = { id?: string; success: boolean; errors: SalesforceErrorBody[] }[];

const toSaveResults = (response: CollectionResponse): SaveResult[] =>
  response.map(({ id, success, errors }) =>
    success && id ? { id, error: null } : { id: null, error: classifyErrorBody(errors[0] ?? {}) },
  );

export const createSalesforceClient = (runWithSession: SessionRunner): SalesforceClient => {
  let apiUsage: ApiUsage | null = null;

  const request = <Body>(
    method: HttpMethods,
    path: string,
    body?: object,
    extraHeaders?: Record<string, string>,
  ): Promise<Body> =>
    runWithSession(async ({ instanceUrl, accessToken }) => {
      // No OAuth client is passed: jsforce's automatic refresh discards rotated refresh tokens.
      const connection = new Connection({ instanceUrl, accessToken, version: API_VERSION });
      const headers = {
        "content-type": "application/json",
        "Sforce-Auto-Assign": "FALSE",
        ...extraHeaders,
      };
      try {
        return await connection.request<Body>(
          { method, url: path, headers, body: body && JSON.stringify(body) },
          { timeout: SALESFORCE_TIMEOUT_MS, retry: { maxRetries: 0 } },
        );
      } catch (error) {
        throw classifyRequestError(error);
      } finally {
        apiUsage = connection.limitInfo.apiUsage ?? apiUsage;
      }
    });

  const query = async <Row>(soql: string, options?: QueryOptions): Promise<Row[]> => {
    const resource = options?.includeDeleted ? "queryAll" : "query";
    const rows: Row[] = [];
    let path: string | undefined = `/${resource}?q=${encodeURIComponent(soql)}`;
    while (path) {
      const page: QueryPage<Row> = await request("GET", path);
      rows.push(...page.records);
      path = page.nextRecordsUrl;
    }
    return rows;
  };

  const saveRecords = async (method: HttpMethods, writes: RecordWrite[]): Promise<SaveResult[]> => {
    const records = writes.map(({ type, fields }) => ({ attributes: { type }, ...fields }));
    const body = { allOrNone: false, records };
    return toSaveResults(await request(method, "/composite/sobjects", body));
  };

  return {
    request,
    query,
    describeFields: async (type) =>
      (await request<{ fields: FieldDescription[] }>("GET", `/sobjects/${type}/describe`)).fields,
    createRecord: async (type, fields, allowDuplicate) => {
      const headers = { "Sforce-Duplicate-Rule-Header": `allowSave=${allowDuplicate}` };
      return (await request<{ id: string }>("POST", `/sobjects/${type}`, fields, headers)).id;
    },
    createRecords: (records) => saveRecords("POST", records),
    updateRecords: (records) => saveRecords("PATCH", records),
    deleteRecords: async (ids) => {
      const parameters = new URLSearchParams({ ids: ids.join(","), allOrNone: "false" });
      return toSaveResults(await request("DELETE", `/composite/sobjects?${parameters}`));
    },
    getApiUsage: () => apiUsage,
  };
};
