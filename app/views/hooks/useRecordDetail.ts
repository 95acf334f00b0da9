import { getRecordDetailOperation } from "@ringnote/domains/crm/operations";
import type { RecordDetail } from "@ringnote/domains/crm/recordDetail";
import type { OperationError } from "@ringnote/domains/shared/operation";
import type { UseQueryResult } from "@tanstack/react-query";
import { useOperationQuery } from "./useOperationQuery";

/** Loads a record with its opportunities and history. A null `recordId` loads nothing. */
export const useRecordDetail = (
  recordId: string | null,
): UseQueryResult<RecordDetail, OperationError> =>
  useOperationQuery(
    getRecordDetailOperation,
    { recordId: recordId ?? "" },
    { enabled: recordId !== null, keepOffline: true },
  );
