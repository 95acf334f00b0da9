import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, type ReactElement, type ReactNode } from "react";
import type { Runtime } from "../../runtime/createRuntime";

type RuntimeProviderProps = { runtime: Runtime; children: ReactNode };

export const RuntimeContext = createContext<Runtime | null>(null);

export const RuntimeProvider = ({ runtime, children }: RuntimeProviderProps): ReactElement => (
  <RuntimeContext value={runtime}>
    <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
  </RuntimeContext>
);
