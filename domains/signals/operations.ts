import { object } from "yup";
import type { NoInput, Operation } from "../shared/operation";

/** `modelName` is null while the built-in analyzer is active. */
export const getAnalyzerOperation: Operation<NoInput, { modelName: string | null }> = {
  name: "getAnalyzer",
  access: "member",
  inputSchema: object({}),
};
