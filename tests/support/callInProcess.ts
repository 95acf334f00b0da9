import type { Operation, OperationAccess } from "@ringnote/domains/shared/operation";
import type { ServerContext } from "@ringnote/functions/core/context";
import { FEATURES } from "@ringnote/functions/features/features";

/** A Member, any verified user, or null for an anonymous caller. */
export type TestCaller = { id: string; email: string | null; isEmailVerified?: boolean } | null;

const HANDLERS = FEATURES.flatMap((feature) => feature.operations ?? []);

const copyAsJson = (value: unknown) => JSON.parse(JSON.stringify(value ?? null));

/** Returns a function that runs an operation as the callable does: authorized and validated. */
export const createInProcessCaller =
  (context: ServerContext) =>
  async <Input, Output>(
    operation: Operation<Input, Output, OperationAccess>,
    caller: TestCaller,
    input: NoInfer<Input>,
  ): Promise<Output> => {
    const handler = HANDLERS.find(({ name }) => name === operation.name);
    if (!handler) throw new Error(`No feature implements operation "${operation.name}"`);
    const user = caller && {
      id: caller.id,
      email: caller.email,
      isEmailVerified: caller.isEmailVerified ?? true,
    };
    return copyAsJson(await handler.execute(context, user, copyAsJson(input)));
  };
