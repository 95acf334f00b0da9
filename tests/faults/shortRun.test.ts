import { test } from "../support/serverFixtures";
import { runFaults } from "./runFaults";
import { assertResult } from "./runResult";

test("a short run under every fault loses, duplicates and leaks nothing", async ({ server }) => {
  const result = await runFaults(server, {
    seed: 1,
    memberCount: 2,
    roundCount: 3,
    includesClientTimeout: false,
    enforcesUniqueExternalId: true,
  });

  assertResult(result);
});
