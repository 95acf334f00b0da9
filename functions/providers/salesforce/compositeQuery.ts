import { API_VERSION, type QueryPage, type SalesforceClient } from "./client";
import { classifyErrorBody, type SalesforceErrorBody } from "./errors";

/** The most queries that one composite request accepts. */
export const MAX_COMPOSITE_QUERY_COUNT = 5;

type Subresponse = { httpStatusCode: number; body: QueryPage<unknown> | SalesforceErrorBody[] };

export type RowPages<Row> = AsyncGenerator<Row[]>;

async function* followPages<Row>(
  client: SalesforceClient,
  firstPage: QueryPage<Row>,
): RowPages<Row> {
  let page = firstPage;
  yield page.records;
  while (page.nextRecordsUrl) {
    page = await client.request("GET", page.nextRecordsUrl);
    yield page.records;
  }
}

/** Reads the first page of each of `statements` with one API call. Later pages cost one each. */
export const startQueries = async <Rows extends unknown[]>(
  client: SalesforceClient,
  statements: { [Index in keyof Rows]: string },
  resource: "query" | "queryAll" = "query",
): Promise<{ [Index in keyof Rows]: RowPages<Rows[Index]> }> => {
  const compositeRequest = statements.map((statement, index) => ({
    method: "GET",
    url: `/services/data/v${API_VERSION}/${resource}?q=${encodeURIComponent(statement)}`,
    referenceId: `query${index}`,
  }));
  const { compositeResponse } = await client.request<{ compositeResponse: Subresponse[] }>(
    "POST",
    "/composite",
    { compositeRequest },
  );
  return compositeResponse.map(({ body }) => {
    if (Array.isArray(body)) throw classifyErrorBody(body[0] ?? {});
    return followPages(client, body);
  }) as { [Index in keyof Rows]: RowPages<Rows[Index]> };
};

export const collectRows = async <Row>(pages: RowPages<Row>): Promise<Row[]> => {
  const rows: Row[] = [];
  for await (const page of pages) rows.push(...page);
  return rows;
};

/** Returns all rows of each of `statements`. */
export const runQueries = async <Rows extends unknown[]>(
  client: SalesforceClient,
  statements: { [Index in keyof Rows]: string },
): Promise<{ [Index in keyof Rows]: Rows[Index][] }> => {
  const queries: RowPages<unknown>[] = await startQueries<Rows>(client, statements);
  return (await Promise.all(queries.map(collectRows))) as { [Index in keyof Rows]: Rows[Index][] };
};
