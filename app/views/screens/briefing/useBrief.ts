import type { Brief } from "@ringnote/domains/briefings/brief";
import { getBriefOperation } from "@ringnote/domains/briefings/operations";
import type { OperationError } from "@ringnote/domains/shared/operation";
import type { UseQueryResult } from "@tanstack/react-query";
import { useOperationQuery } from "../../hooks/useOperationQuery";

export const useBrief = (interactionId: string): UseQueryResult<Brief, OperationError> =>
  useOperationQuery(getBriefOperation, { interactionId }, { keepOffline: true });
