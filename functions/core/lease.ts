import { randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";
import { tryConditionalWrite } from "./conditionalWrite";
import type { ServerContext } from "./context";
import { defineWorkspaceCollection } from "./documents";

type StoredLease = { holderId: string; expiresAt: number };

export type LeaseOptions = { workspaceId: string; name: string; durationMs: number };

export type Lease = {
  /** Work must end within this time, because another holder may start after it. */
  getRemainingMs: () => number;
};

export type LeaseResult<Value> = { isAcquired: true; value: Value } | { isAcquired: false };

const getLeaseCollection = defineWorkspaceCollection<StoredLease>("leases");

/** Runs `work` unless another holder has the lease. A killed holder's lease expires. */
export const runWithLease = async <Value>(
  context: ServerContext,
  { workspaceId, name, durationMs }: LeaseOptions,
  work: (lease: Lease) => Promise<Value>,
): Promise<LeaseResult<Value>> => {
  const reference = getLeaseCollection(context, workspaceId).doc(name);
  const expiresAt = context.getTime() + durationMs;
  const lease: StoredLease = { holderId: randomUUID(), expiresAt };

  // Conditional writes in place of a transaction: contenders fail at once and hold no lock.
  const current = await reference.get();
  if ((current.data()?.expiresAt ?? 0) > context.getTime()) return { isAcquired: false };
  const acquisition = await tryConditionalWrite(
    current.updateTime
      ? reference.update(lease, { lastUpdateTime: current.updateTime })
      : reference.create(lease),
  );
  if (!acquisition) return { isAcquired: false };

  try {
    const value = await work({ getRemainingMs: () => expiresAt - context.getTime() });
    return { isAcquired: true, value };
  } finally {
    await tryConditionalWrite(reference.delete({ lastUpdateTime: acquisition.writeTime }));
  }
};

const POLL_INTERVAL_MS = 200;

/** Like `runWithLease`, but waits up to `timeoutMs` for another holder to release the lease. */
export const waitForLease = async <Value>(
  context: ServerContext,
  options: LeaseOptions & { timeoutMs: number },
  work: (lease: Lease) => Promise<Value>,
): Promise<LeaseResult<Value>> => {
  for (let waitedMs = 0; ; waitedMs += POLL_INTERVAL_MS) {
    const result = await runWithLease(context, options, work);
    if (result.isAcquired || waitedMs >= options.timeoutMs) return result;
    await delay(POLL_INTERVAL_MS);
  }
};
