import type { RequestHandler } from "express";
import { getRequestAccount } from "../identity/createFakeIdentity";
import { sendGraphFailure } from "./graphErrors";

const MAX_CONCURRENT_REQUEST_COUNT = 4;

/** Applies Outlook's limit on concurrent requests to one mailbox, mail and calendar combined. */
export const createConcurrencyLimit = (): RequestHandler => {
  const requestCounts = new Map<string, number>();
  const addToCount = (accountId: string, change: number): number => {
    const requestCount = (requestCounts.get(accountId) ?? 0) + change;
    requestCounts.set(accountId, requestCount);
    return requestCount;
  };

  return (_request, response, next) => {
    const accountId = getRequestAccount(response).id;
    response.once("close", () => addToCount(accountId, -1));
    const isOverLimit = addToCount(accountId, 1) > MAX_CONCURRENT_REQUEST_COUNT;
    return isOverLimit ? sendGraphFailure(response, "throttled") : next();
  };
};
