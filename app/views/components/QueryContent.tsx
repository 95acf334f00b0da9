import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ErrorState } from "./ErrorState";

type QueryContentProps<Data> = {
  query: UseQueryResult<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders the data of `query`, else its error with Retry, else `skeleton`. */
export const QueryContent = <Data,>({
  query,
  skeleton,
  children,
}: QueryContentProps<Data>): ReactNode => {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
};
