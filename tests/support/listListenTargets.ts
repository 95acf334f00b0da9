import type { Request } from "@playwright/test";
import type { StructuredQuery } from "./indexes/findMissingIndex";

/** A listener on one document has no `query`. */
export type ListenTarget = { query?: { parent: string; structuredQuery: StructuredQuery } };

/** Returns the Firestore listeners that the browser's `request` starts. */
export const listListenTargets = (request: Request): ListenTarget[] => {
  if (!request.url().includes("/google.firestore.v1.Firestore/Listen/")) return [];
  return [...new URLSearchParams(request.postData() ?? "")]
    .filter(([name]) => name.endsWith("__data__"))
    .flatMap(([, value]) => (JSON.parse(value) as { addTarget?: ListenTarget }).addTarget ?? []);
};
