import { setTimeout as sleep } from "node:timers/promises";
import { MINUTE_MS, SECOND_MS } from "@ringnote/domains/shared/durations";
import { getWorkspaceCollectionPath } from "@ringnote/domains/shared/paths";
import { getInteractionCollection } from "@ringnote/functions/core/documents";
import type { DevServer } from "../stack/devServer";

const TIMEOUT_MS = 5 * MINUTE_MS;

/**
 * The emulator delivers triggers one at a time, so a new call would wait behind those of the seed.
 * Each counted interaction has a ledger mark from its trigger until the schedule first runs.
 */
export const waitForSeedTriggers = async (
  { context }: DevServer,
  workspaceId: string,
): Promise<void> => {
  const queries = [
    getInteractionCollection(context, workspaceId).where("teamVisible", "==", true),
    context.firestore.collection(getWorkspaceCollectionPath(workspaceId, "ledgerChanges")),
  ];
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const [interactionCount = 0, markCount = 0] = await Promise.all(
      queries.map(async (query) => (await query.count().get()).data().count),
    );
    if (markCount >= interactionCount) return;
    await sleep(SECOND_MS);
  }
};
