import type { Member } from "@ringnote/domains/accounts/member";
import {
  DEFAULT_FUNCTION_NAME,
  OperationError,
  type Operation,
  type OperationAccess,
} from "@ringnote/domains/shared/operation";
import { getValidationReason } from "@ringnote/domains/shared/reason";
import { ValidationError, type Schema } from "yup";
import type { ServerContext } from "./context";
import { readMember } from "./documents";
import { enforceRequestLimit } from "./requestLimit";

/** The claims of a verified Firebase ID token. */
export type User = { id: string; email: string | null; isEmailVerified: boolean };

type Caller<Access extends OperationAccess> = Access extends "public"
  ? User | null
  : Access extends "signedIn"
    ? User
    : Member;

export type OperationHandler = {
  name: string;
  functionName: string;
  access: OperationAccess;
  execute: (context: ServerContext, user: User | null, input: unknown) => Promise<unknown>;
};

/** Reads the role from the Member document, because token claims outlive a removal. */
const authorizeCaller = async (
  context: ServerContext,
  user: User | null,
  access: OperationAccess,
): Promise<User | Member | null> => {
  if (access === "public") return user;
  if (!user) throw new OperationError("unauthenticated");
  if (access === "signedIn") return user;

  const member = await readMember(context, user.id);
  if (!member || (access === "admin" && member.role !== "admin")) {
    throw new OperationError("forbidden");
  }
  return member;
};

const validateInput = <Input>(schema: Schema<Input>, input: unknown): Input => {
  try {
    return schema.validateSync(input, { stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new OperationError(getValidationReason(error.message), { field: error.path ?? "" });
  }
};

/** Binds `handle` to `operation`. It runs only for an authorized caller and a valid input. */
export const implementOperation = <Input, Output, Access extends OperationAccess>(
  operation: Operation<Input, Output, Access>,
  handle: (
    context: ServerContext,
    caller: Caller<Access>,
    input: Input,
  ) => Promise<NoInfer<Output>>,
): OperationHandler => ({
  name: operation.name,
  functionName: operation.functionName ?? DEFAULT_FUNCTION_NAME,
  access: operation.access,
  execute: async (context, user, input) => {
    if (user) enforceRequestLimit(user.id, context.getTime());
    const caller = (await authorizeCaller(context, user, operation.access)) as Caller<Access>;
    return handle(context, caller, validateInput(operation.inputSchema, input));
  },
});
