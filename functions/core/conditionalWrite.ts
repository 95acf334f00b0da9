import { GrpcStatus } from "firebase-admin/firestore";

const PRECONDITION_FAILURES: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/** Awaits a `create`, `update` or `delete`, and returns null when its precondition failed. */
export const tryConditionalWrite = async <Result>(
  write: Promise<Result>,
): Promise<Result | null> => {
  try {
    return await write;
  } catch (error) {
    if (error instanceof Error && "code" in error && PRECONDITION_FAILURES.includes(error.code)) {
      return null;
    }
    throw error;
  }
};
