import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { writeInBatches } from "@ringnote/functions/core/batches";
import { runWithLease } from "@ringnote/functions/core/lease";
import { getLedgerChangeCollection } from "@ringnote/functions/features/reports/ledgerStore";
import { PAGE_SIZE, updateLedgers } from "@ringnote/functions/features/reports/updateLedgers";
import { range } from "es-toolkit";
import { expect } from "vitest";
import { countFirestoreOperations } from "../../support/countFirestoreOperations";
import { test } from "../../support/serverFixtures";

test("a full page of marks whose lease is held is read once", async ({ server, team }) => {
  const { context } = server;
  const { workspaceId, id: memberId } = team.rep;
  const marks = getLedgerChangeCollection(context, workspaceId).withConverter(null);
  await writeInBatches(context, range(PAGE_SIZE), (batch) =>
    batch.set(marks.doc(), { workspaceId, memberId, months: [] }),
  );
  const lease = { workspaceId, name: `ledger_${memberId}`, durationMs: 2 * MINUTE_MS };

  const result = await runWithLease(context, lease, () =>
    countFirestoreOperations(() => updateLedgers(context)),
  );

  const leaseReadCount = 1;
  expect(result).toEqual({ isAcquired: true, value: PAGE_SIZE + leaseReadCount });
});
