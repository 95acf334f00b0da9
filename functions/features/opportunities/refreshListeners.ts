import type { OpportunitySnapshot } from "@ringnote/domains/crm/opportunity";
import type { ServerContext } from "../../core/context";
import { reviewPipeline } from "../reports/reviewPipeline";

/** `opportunities` holds every open opportunity of the workspace, changed or not. */
type RefreshListener = (
  context: ServerContext,
  workspaceId: string,
  opportunities: OpportunitySnapshot[],
) => Promise<void>;

/** Called in order after each refresh of a workspace's opportunity snapshots. */
export const REFRESH_LISTENERS: RefreshListener[] = [reviewPipeline];
