import { use } from "react";
import type { Runtime } from "../../runtime/createRuntime";
import { RuntimeContext } from "../store/RuntimeProvider";

export const useRuntime = (): Runtime => {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error("useRuntime was called outside RuntimeProvider");
  return runtime;
};
