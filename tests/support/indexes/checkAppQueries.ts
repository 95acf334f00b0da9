import type { Page } from "@playwright/test";
import { listListenTargets } from "../listListenTargets";
import { findMissingIndex } from "./findMissingIndex";

/** Adds to `errors` each query from `page` that firestore.indexes.json does not cover. */
export const checkAppQueries = (page: Page, errors: string[]) =>
  page.on("request", (request) => {
    for (const { query } of listListenTargets(request)) {
      const missingIndex = query && findMissingIndex(query.structuredQuery);
      if (missingIndex) errors.push(`firestore.indexes.json lacks ${missingIndex}`);
    }
  });
