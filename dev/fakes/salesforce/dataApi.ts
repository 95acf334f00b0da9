import { handleCollectionRequest } from "./collectionApi";
import { isMultiCurrency, type OrgState } from "./orgState";
import { createNotFoundError, SalesforceApiError } from "./SalesforceApiError";
import { handleSobjectRequest, type ApiRequest, type ApiResponse } from "./sobjectApi";
import { DATA_API_PATH } from "./soql/projectRecords";
import { readNextPage, runQuery } from "./soql/runQuery";
import { rollBackWrites, type Writer } from "./writeRecords";

const MAX_SUBREQUEST_COUNT = 25;
const MAX_QUERY_OR_COLLECTION_COUNT = 5;
const HALTED_ERROR = new SalesforceApiError(
  "PROCESSING_HALTED",
  "The transaction was rolled back since another operation in the same transaction failed.",
);

/** `url` starts with `/services/data`. */
export type RawRequest = { method: string; url: string; body?: Record<string, unknown> };

type Subrequest = RawRequest & { referenceId?: string };

const parseRequest = ({ method, url, body = {} }: RawRequest): ApiRequest => {
  const [path = "", ...queryParts] = url.split("?");
  if (!path.startsWith(`${DATA_API_PATH}/`)) throw createNotFoundError();
  const segments = path.slice(DATA_API_PATH.length).split("/").filter(Boolean);
  const query = new URLSearchParams(queryParts.join("?"));
  return { method, segments: segments.map(decodeURIComponent), query, body };
};

const assertValidSubrequests = (subrequests: Subrequest[]): void => {
  const limitedCount = subrequests.filter(({ url }) => /\/(query|composite\/)/.test(url)).length;
  if (subrequests.length > MAX_SUBREQUEST_COUNT || limitedCount > MAX_QUERY_OR_COLLECTION_COUNT) {
    const message = "A composite request holds 25 operations, 5 of them queries or collections.";
    throw new SalesforceApiError("LIMIT_EXCEEDED", message);
  }
  const referenceIds = subrequests.map(({ referenceId = "" }) => referenceId);
  const validIds = new Set(referenceIds.filter((id) => /^[a-z\d]\w*$/i.test(id)));
  if (validIds.size < referenceIds.length) {
    const message = "Each referenceId must be unique and hold letters, numbers and underscores.";
    throw new SalesforceApiError("JSON_PARSER_ERROR", message);
  }
};

const handleCompositeRequest = (writer: Writer, { body }: ApiRequest): unknown => {
  const subrequests = (body.compositeRequest ?? []) as Subrequest[];
  assertValidSubrequests(subrequests);
  const responses = subrequests.map((subrequest) => handleDataRequest(writer, subrequest));
  const failure = body.allOrNone ? responses.find(({ status }) => status >= 400) : undefined;
  if (failure) rollBackWrites(writer);
  const compositeResponse = responses.map((response, index) => {
    const isHalted = failure && failure !== response;
    return {
      body: isHalted ? HALTED_ERROR.toResponseBody() : response.body,
      httpHeaders: {},
      httpStatusCode: isHalted ? HALTED_ERROR.status : response.status,
      referenceId: subrequests[index]?.referenceId,
    };
  });
  return { compositeResponse };
};

const describeOrganization = (org: OrgState): unknown => ({
  name: org.options.name,
  orgId: org.id,
  features: {
    multiCurrency: isMultiCurrency(org),
    defaultCurrencyIsoCode: isMultiCurrency(org) ? null : org.options.corporateCurrencyCode,
  },
});

const getResponseBody = (writer: Writer, request: ApiRequest): unknown => {
  const [resource, child] = request.segments;
  if (resource === "query" || resource === "queryAll") {
    if (child) return readNextPage(writer.org, child);
    return runQuery(writer.org, request.query.get("q") ?? "", resource === "queryAll");
  }
  if (resource === "composite" && !child) return handleCompositeRequest(writer, request);
  if (resource === "composite" && child === "sobjects") {
    return handleCollectionRequest(writer, request);
  }
  if (resource === "connect" && child === "organization") return describeOrganization(writer.org);
  throw createNotFoundError();
};

/** Serves one request, or one subrequest of a composite request. */
export const handleDataRequest = (writer: Writer, rawRequest: RawRequest): ApiResponse => {
  try {
    const request = parseRequest(rawRequest);
    if (request.segments[0] === "sobjects") return handleSobjectRequest(writer, request);
    return { status: 200, body: getResponseBody(writer, request) };
  } catch (error) {
    if (!(error instanceof SalesforceApiError)) throw error;
    return { status: error.status, body: error.toResponseBody() };
  }
};
