import { OperationError } from "@ringnote/domains/shared/operation";
import {
  getMemberCollectionPath,
  getWorkspaceCollectionPath,
} from "@ringnote/domains/shared/paths";
import { groupBy, partition } from "es-toolkit";
import { onDocumentWritten } from "firebase-functions/firestore";
import { HttpsError, onCall, onRequest, type CallableRequest } from "firebase-functions/https";
import { onSchedule } from "firebase-functions/scheduler";
import type { ServerContext } from "./core/context";
import { describeError } from "./core/describeError";
import type { ScheduledJob } from "./core/feature";
import type { OperationHandler } from "./core/operations";
import { runJobs } from "./core/runJobs";
import { FEATURES } from "./features/features";

type ContextGetter = () => ServerContext;
type OperationRequest = { operation?: unknown; input?: unknown } | null;

const EVENT_TIMEOUT_SECONDS = 540;
const CALLABLE_TIMEOUT_SECONDS = 300;

const groupByFunctionName = <Item extends { functionName: string }>(
  items: Item[],
): [string, [Item, ...Item[]]][] =>
  Object.entries(groupBy(items, (item) => item.functionName) as Record<string, [Item, ...Item[]]>);

const executeOperation = async (
  context: ServerContext,
  handlers: OperationHandler[],
  { auth, data }: CallableRequest<OperationRequest>,
): Promise<unknown> => {
  const handler = handlers.find(({ name }) => name === data?.operation);
  if (!handler) throw new HttpsError("not-found", "Unknown value of parameter `operation`");
  const user = auth
    ? {
        id: auth.uid,
        email: auth.token.email ?? null,
        isEmailVerified: !!auth.token.email_verified,
      }
    : null;
  try {
    return await handler.execute(context, user, data?.input);
  } catch (error) {
    if (error instanceof OperationError) {
      const { message, reason, values } = error;
      throw new HttpsError("failed-precondition", message, { reason, values });
    }
    context.logger.error("Operation failed", { operation: handler.name, ...describeError(error) });
    throw new HttpsError("internal", `Operation "${handler.name}" failed`, {
      reason: "unexpected",
      values: {},
    });
  }
};

/** The wildcards of `collectionPath` become fields of the change that `triggers` receive. */
const createTriggerFunction = <Change>(
  getContext: ContextGetter,
  functionName: string,
  collectionPath: string,
  triggers: { handle(context: ServerContext, change: Change): Promise<void> }[],
): unknown => {
  const document = `${collectionPath}/{documentId}`;
  return onDocumentWritten(
    { document, retry: true, timeoutSeconds: EVENT_TIMEOUT_SECONDS },
    async ({ data, params }) => {
      const context = getContext();
      const change = {
        ...params,
        before: data?.before.data() ?? null,
        after: data?.after.data() ?? null,
      } as Change;
      const results = await Promise.allSettled(
        triggers.map((trigger) => trigger.handle(context, change)),
      );
      const failure = results.find((result) => result.status === "rejected");
      if (!failure) return;
      context.logger.error("Trigger failed", { functionName, ...describeError(failure.reason) });
      throw new Error(`Trigger "${functionName}" failed; the event is delivered again`);
    },
  );
};

const createScheduledFunction = (getContext: ContextGetter, jobs: ScheduledJob[]): unknown =>
  onSchedule({ schedule: "every 1 minutes", timeoutSeconds: EVENT_TIMEOUT_SECONDS }, () =>
    runJobs(getContext(), jobs),
  );

/** Returns the Cloud Functions of all features by name. `getContext` is called at request time. */
export const createFunctions = (getContext: ContextGetter): Record<string, unknown> => {
  const functions: Record<string, unknown> = {};

  const operations = FEATURES.flatMap((feature) => feature.operations ?? []);
  for (const [functionName, handlers] of groupByFunctionName(operations)) {
    functions[functionName] = onCall({ timeoutSeconds: CALLABLE_TIMEOUT_SECONDS }, (request) =>
      executeOperation(getContext(), handlers, request),
    );
  }

  const triggers = FEATURES.flatMap((feature) => feature.triggers ?? []);
  for (const [functionName, group] of groupByFunctionName(triggers)) {
    const path = getWorkspaceCollectionPath("{workspaceId}", group[0].collection);
    functions[functionName] = createTriggerFunction(getContext, functionName, path, group);
  }

  for (const trigger of FEATURES.flatMap((feature) => feature.memberTriggers ?? [])) {
    const { functionName, collection } = trigger;
    const path = getMemberCollectionPath("{memberId}", collection);
    functions[functionName] = createTriggerFunction(getContext, functionName, path, [trigger]);
  }

  const endpoints = FEATURES.flatMap((feature) => feature.endpoints ?? []);
  for (const { functionName, minInstances = 0, handle } of endpoints) {
    functions[functionName] = onRequest({ minInstances }, (request, response) =>
      handle(getContext(), request, response),
    );
  }

  // Cloud Scheduler starts a run only after the previous run of that schedule has ended.
  const jobs = FEATURES.flatMap((feature) => feature.jobs ?? []);
  const [timeCriticalJobs, otherJobs] = partition(jobs, (job) => job.isTimeCritical === true);
  functions.runTimeCriticalJobs = createScheduledFunction(getContext, timeCriticalJobs);
  functions.runScheduledJobs = createScheduledFunction(getContext, otherJobs);

  return functions;
};
