import { randomUUID } from "node:crypto";
import type { ModelFault } from "@ringnote/dev/fakes/languageModel/createFakeLanguageModelServer";
import { HOUR_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import { getAnalyzerOperation } from "@ringnote/domains/signals/operations";
import { expect } from "vitest";
import { READY_TO_SIGN, test } from "./signalFixtures";

test("a message that two members share is one request", async ({ team, signals }) => {
  const fields = { sharedKey: randomUUID() };
  const copies = await Promise.all(
    [team.rep, team.secondRep].map((member) => signals.store(READY_TO_SIGN, fields, member)),
  );
  await Promise.all([...copies, ...copies].map((copy) => signals.trigger(null, copy)));
  expect(signals.model.listRequests()).toHaveLength(1);
});

test.for<[string, ModelFault]>([
  ["an outage", { type: "status", status: 503 }],
  ["output that is not JSON", { type: "content", content: "Sure! Here are the signals" }],
  ["an unknown kind", { type: "content", content: '{"signals":[{"kind":"joy"}]}' }],
])("%s is retried a minute later", async ([, fault], { signals }) => {
  signals.model.injectFault("sign", fault);
  await signals.receive(READY_TO_SIGN);
  expect(await signals.listAlerts()).toEqual([]);
  await signals.retryAfter(MINUTE_MS);
  expect(await signals.listAlerts()).toMatchObject([{ kind: "ready_to_sign" }]);
});

test("no request is sent before Retry-After", async ({ signals }) => {
  signals.model.injectFault("sign", { type: "status", status: 429, retryAfterSec: 600 });
  await signals.receive(READY_TO_SIGN);
  await signals.retryAfter(9 * MINUTE_MS);
  expect(signals.model.listRequests()).toHaveLength(1);
});

test("the built-in analyzer answers after the tenth failure", async ({ signals }) => {
  signals.model.injectFault("sign", { type: "status", status: 500 }, Infinity);
  await signals.receive(READY_TO_SIGN);
  for (let retryCount = 0; retryCount < 9; retryCount += 1) await signals.retryAfter(HOUR_MS);
  expect(await signals.listAlerts()).toMatchObject([{ kind: "ready_to_sign" }]);
});

test("a refusal is not retried", async ({ signals }) => {
  signals.model.injectFault("sign", { type: "refusal" });
  await signals.receive(READY_TO_SIGN);
  await signals.retryAfter(HOUR_MS);
  expect(signals.model.listRequests()).toHaveLength(1);
});

test.for([
  [0.69, 0],
  [0.7, 1],
] as const)("confidence %s raises %s alerts", async ([confidence, alertCount], { signals }) => {
  const signal = { kind: "intent_to_buy", excerpt: "Looks good.", confidence } as const;
  signals.model.injectFault("Looks good", { type: "signals", signals: [signal] });
  await signals.receive("Looks good.");
  expect(await signals.listAlerts()).toHaveLength(alertCount);
});

test("a competitor that the excerpt does not name is not counted", async ({ signals }) => {
  const signal = { kind: "competitor_mention", excerpt: "Hello.", competitor: "Corvane" } as const;
  signals.model.injectFault("Hello", { type: "signals", signals: [signal] });
  await signals.receive("Hello.");
  expect(await signals.listMentions()).toEqual([]);
});

test("a message that is deleted during its request raises nothing", async ({ signals }) => {
  const email = await signals.store(READY_TO_SIGN);
  signals.model.injectFault("sign", { type: "intercept", run: () => signals.remove(email) });
  await signals.trigger(null, email);
  expect(await signals.listAlerts()).toEqual([]);
});

test("without an endpoint the built-in analyzer is active", async ({ server, team, signals }) => {
  server.context.settings.languageModel = null;
  await signals.receive(READY_TO_SIGN);
  expect(await signals.listAlerts()).toHaveLength(1);
  expect(await server.call(getAnalyzerOperation, team.admin, {})).toEqual({ modelName: null });
});
