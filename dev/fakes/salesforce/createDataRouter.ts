import express, { Router, type Request } from "express";
import { handleDataRequest } from "./dataApi";
import { respondWithFaults } from "./faults";
import type { Grant } from "./oauth/createGrantStore";
import { SalesforceApiError } from "./SalesforceApiError";
import type { ApiResponse } from "./sobjectApi";
import { authenticateRequest, type Tenant, type Tenants } from "./tenant";

const INVALID_SESSION_BODY = [
  { message: "Session expired or invalid", errorCode: "INVALID_SESSION_ID" },
];

const createForbiddenResponse = (errorCode: string, message: string): ApiResponse => ({
  status: 403,
  body: new SalesforceApiError(errorCode, message).toResponseBody(),
});

const handleRequest = ({ org, apiCalls }: Tenant, grant: Grant, request: Request): ApiResponse => {
  if (!grant.scopes.includes("api")) return { status: 401, body: INVALID_SESSION_BODY };
  if (!org.options.isApiEnabled) {
    const message = "The REST API is not enabled for this Organization.";
    return createForbiddenResponse("API_DISABLED_FOR_ORG", message);
  }
  if (apiCalls.length > org.options.apiRequestLimit) {
    return createForbiddenResponse("REQUEST_LIMIT_EXCEEDED", "TotalRequests Limit exceeded.");
  }
  const writer = {
    org,
    userId: grant.userId,
    isSystem: false,
    allowsDuplicate: /allowSave=true/i.test(request.get("Sforce-Duplicate-Rule-Header") ?? ""),
    runsAssignmentRules: !/^false$/i.test(request.get("Sforce-Auto-Assign") ?? ""),
    undoSteps: [],
  };
  const { method, originalUrl: url, body } = request;
  return handleDataRequest(writer, { method, url, body });
};

export const createDataRouter = (tenants: Tenants): Router =>
  Router().use("/services/data", express.json({ limit: "50mb" }), (request, response) => {
    const session = authenticateRequest(tenants, request);
    if (!session) return void response.status(401).json(INVALID_SESSION_BODY);

    const { tenant, grant } = session;
    tenant.apiCalls.push(`${request.method} ${decodeURIComponent(request.originalUrl)}`);
    const usage = `${tenant.apiCalls.length}/${tenant.org.options.apiRequestLimit}`;
    response.set("Sforce-Limit-Info", `api-usage=${usage}`);
    return respondWithFaults(tenant.faults, "data", { request, response }, () =>
      handleRequest(tenant, grant, request),
    );
  });
