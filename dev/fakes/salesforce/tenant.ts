import type { Request } from "express";
import type { SalesforceFault } from "./faults";
import { getTokenOrgId, type Grant, type GrantStore } from "./oauth/createGrantStore";
import type { OrgState } from "./orgState";

/** Everything that the server holds for one org. */
export type Tenant = {
  org: OrgState;
  grants: GrantStore;
  faults: SalesforceFault[];
  /** The method and decoded URL of each data API call, which is what Salesforce's limit counts. */
  apiCalls: string[];
};

/** By org id, in creation order. */
export type Tenants = Map<string, Tenant>;

export const authenticateRequest = (
  tenants: Tenants,
  request: Request,
): { tenant: Tenant; grant: Grant } | null => {
  const accessToken = /^Bearer (.+)$/.exec(request.get("Authorization") ?? "")?.[1] ?? "";
  const tenant = tenants.get(getTokenOrgId(accessToken));
  const grant = tenant?.grants.findByAccessToken(accessToken);
  return tenant && grant ? { tenant, grant } : null;
};

export const getIdentityUrl = (origin: string, orgId: string, userId: string): string =>
  `${origin}/id/${orgId}/${userId}`;
