import { splitIntoChunks } from "../../core/batches";
import type { SalesforceClient } from "./client";
import { MAX_COMPOSITE_QUERY_COUNT, runQueries } from "./compositeQuery";
import { formatSoqlList, quoteSoqlString } from "./soql";

const MAX_RECORD_ID_COUNT = 200;

/** Returns, by user id, those of the user's record ids that the user can read. */
export const queryReadableIds = async (
  client: SalesforceClient,
  recordIdsByUserId: Map<string, string[]>,
): Promise<Map<string, Set<string>>> => {
  const queries = [...recordIdsByUserId].flatMap(([userId, recordIds]) =>
    splitIntoChunks(recordIds, MAX_RECORD_ID_COUNT).map((chunk) => ({
      userId,
      statement: `SELECT RecordId FROM UserRecordAccess WHERE UserId = ${quoteSoqlString(userId)} AND RecordId IN ${formatSoqlList(chunk)} AND HasReadAccess = true`,
    })),
  );
  const readableIds = new Map([...recordIdsByUserId.keys()].map((id) => [id, new Set<string>()]));
  for (const chunk of splitIntoChunks(queries, MAX_COMPOSITE_QUERY_COUNT)) {
    const statements = chunk.map(({ statement }) => statement);
    const results = await runQueries<{ RecordId: string }[]>(client, statements);
    chunk.forEach(({ userId }, index) =>
      results[index]?.forEach(({ RecordId }) => readableIds.get(userId)?.add(RecordId)),
    );
  }
  return readableIds;
};
