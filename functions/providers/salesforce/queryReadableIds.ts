import { chunk } from "es-toolkit";
import pLimit from "p-limit";
import type { SalesforceClient } from "./client";
import { MAX_COMPOSITE_QUERY_COUNT, runQueries } from "./compositeQuery";
import { formatSoqlList, quoteSoqlString } from "./soql";

const MAX_RECORD_ID_COUNT = 200;
const MAX_CONCURRENT_REQUEST_COUNT = 5;

/** Returns, by user id, those of the user's record ids that the user can read. */
export const queryReadableIds = async (
  client: SalesforceClient,
  recordIdsByUserId: Map<string, string[]>,
): Promise<Map<string, Set<string>>> => {
  const queries = [...recordIdsByUserId].flatMap(([userId, recordIds]) =>
    chunk(recordIds, MAX_RECORD_ID_COUNT).map((batch) => ({
      userId,
      statement: `SELECT RecordId FROM UserRecordAccess WHERE UserId = ${quoteSoqlString(userId)} AND RecordId IN ${formatSoqlList(batch)} AND HasReadAccess = true`,
    })),
  );
  const readableIds = new Map([...recordIdsByUserId.keys()].map((id) => [id, new Set<string>()]));
  const runBatch = async (batch: typeof queries): Promise<void> => {
    const statements = batch.map(({ statement }) => statement);
    const results = await runQueries<{ RecordId: string }[]>(client, statements);
    batch.forEach(({ userId }, index) =>
      results[index]?.forEach(({ RecordId }) => readableIds.get(userId)?.add(RecordId)),
    );
  };
  const limit = pLimit(MAX_CONCURRENT_REQUEST_COUNT);
  await Promise.all(
    chunk(queries, MAX_COMPOSITE_QUERY_COUNT).map((batch) => limit(runBatch, batch)),
  );
  return readableIds;
};
