import { object } from "yup";
import type { Operation } from "../shared/operation";

/** `modelName` is null while the built-in analyzer is active. */
export const getAnalyzerOperation: Operation<object, { modelName: string | null }> = {
  name: "getAnalyzer",
  access: "member",
  inputSchema: object({}),
};
