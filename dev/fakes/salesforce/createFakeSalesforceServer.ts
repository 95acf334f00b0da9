import { Router } from "express";
import type { FakeServerOptions } from "../startFakes";
import { createDataRouter } from "./createDataRouter";
import { createOrgControls, type FakeSalesforceOrg } from "./createOrgControls";
import { createOrgState, type NewOrgOptions } from "./createOrgState";
import { createGrantStore } from "./oauth/createGrantStore";
import { createOAuthRouter } from "./oauth/createOAuthRouter";
import { findRecord } from "./orgState";
import { renderRecordPage } from "./pages";
import type { Tenants } from "./tenant";

export type FakeSalesforceServer = {
  router: Router;
  createOrg: (options?: NewOrgOptions) => FakeSalesforceOrg;
  getOrg: (orgId: string) => FakeSalesforceOrg;
  /** Oldest first. */
  listOrgs: () => FakeSalesforceOrg[];
};

/** Serves the login host and the instance of every org on one origin. A token selects the org. */
export const createFakeSalesforceServer = ({
  origin,
  getTime,
}: FakeServerOptions): FakeSalesforceServer => {
  const tenants: Tenants = new Map();
  const router = Router().use(createOAuthRouter(origin, tenants), createDataRouter(tenants));

  // The target of "Open in Salesforce".
  router.get(["/lightning/r{/:type}/:id/view", "/:id"], (request, response, next) => {
    const record = [...tenants.values()]
      .map(({ org }) => findRecord(org, request.params.id))
      .find((candidate) => candidate && !candidate.fields.IsDeleted);
    if (record) response.send(renderRecordPage(record));
    else next();
  });

  return {
    router,
    createOrg: (options = {}) => {
      const org = createOrgState(tenants.size + 1, getTime, options);
      const tenant = { org, grants: createGrantStore(org), faults: [], apiCalls: [] };
      tenants.set(org.id, tenant);
      return createOrgControls(origin, tenant);
    },
    getOrg: (orgId) => {
      const tenant = tenants.get(orgId);
      if (!tenant) throw new Error(`No org has the id "${orgId}"`);
      return createOrgControls(origin, tenant);
    },
    listOrgs: () => [...tenants.values()].map((tenant) => createOrgControls(origin, tenant)),
  };
};
