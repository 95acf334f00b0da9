import type { Page } from "@playwright/test";
import { findMissingIndex, type StructuredQuery } from "./findMissingIndex";

type ListenRequest = { addTarget?: { query?: { structuredQuery: StructuredQuery } } };

/** Adds to `errors` each query from `page` that firestore.indexes.json does not cover. */
export const checkAppQueries = (page: Page, errors: string[]) =>
  page.on("request", (request) => {
    if (!request.url().includes("/google.firestore.v1.Firestore/Listen/")) return;
    for (const [name, value] of new URLSearchParams(request.postData() ?? "")) {
      if (!name.endsWith("__data__")) continue;
      const query = (JSON.parse(value) as ListenRequest).addTarget?.query?.structuredQuery;
      const missingIndex = query && findMissingIndex(query);
      if (missingIndex) errors.push(`firestore.indexes.json lacks ${missingIndex}`);
    }
  });
