import type { Member } from "@ringnote/domains/accounts/member";
import { listProvidersOperation } from "@ringnote/domains/connections/operations";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { MAX_REQUESTS_PER_MINUTE } from "@ringnote/functions/core/requestLimit";
import { expect } from "vitest";
import { countFirestoreOperations } from "../../support/countFirestoreOperations";
import { createInProcessCaller } from "../../support/callInProcess";
import { test as serverTest } from "../../support/serverFixtures";

/** The rep has used up the requests of the current minute, on a stopped clock. */
const test = serverTest.extend("sendRequest", async ({ server, team }) => {
  const now = server.context.getTime();
  const sendRequest = (member: Member, delayMs = 0) =>
    createInProcessCaller({ ...server.context, getTime: () => now + delayMs })(
      listProvidersOperation,
      member,
      {},
    );
  await Promise.all(Array.from({ length: MAX_REQUESTS_PER_MINUTE }, () => sendRequest(team.rep)));
  return sendRequest;
});

test("refuses a request past the limit", async ({ team, sendRequest }) => {
  await expect(sendRequest(team.rep)).rejects.toMatchObject({ reason: "too_many_requests" });
});

test("refuses without a Firestore operation", async ({ team, sendRequest }) => {
  const operationCount = await countFirestoreOperations(() =>
    sendRequest(team.rep).catch(() => null),
  );

  expect(operationCount).toBe(0);
});

test("serves a teammate", async ({ team, sendRequest }) => {
  await expect(sendRequest(team.secondRep)).resolves.toHaveProperty("providers");
});

test("serves the member again in the next minute", async ({ team, sendRequest }) => {
  await expect(sendRequest(team.rep, MINUTE_MS)).resolves.toHaveProperty("providers");
});
