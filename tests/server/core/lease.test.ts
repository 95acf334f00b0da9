import { runWithLease } from "@ringnote/functions/core/lease";
import { expect } from "vitest";
import { test } from "../../support/serverFixtures";

const LEASE = { workspaceId: "workspace", name: "sync", durationMs: 60_000 };

test("a held lease refuses a second holder", async ({ server: { context } }) => {
  const outer = await runWithLease(context, LEASE, () =>
    runWithLease(context, LEASE, async () => "second"),
  );

  expect(outer).toEqual({ isAcquired: true, value: { isAcquired: false } });
});

test("a lease is released when its work throws", async ({ server: { context } }) => {
  await expect(
    runWithLease(context, LEASE, () => Promise.reject(new Error("failure"))),
  ).rejects.toThrow("failure");

  expect(await runWithLease(context, LEASE, async () => "next")).toEqual({
    isAcquired: true,
    value: "next",
  });
});

test("an expired lease passes to the next holder", async ({ server }) => {
  const outer = await runWithLease(server.context, LEASE, () => {
    server.advanceTime(LEASE.durationMs + 1);
    return runWithLease(server.context, LEASE, async () => "second");
  });

  expect(outer).toEqual({ isAcquired: true, value: { isAcquired: true, value: "second" } });
});
