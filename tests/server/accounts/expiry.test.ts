import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import { startSingleSignOnOperation } from "@ringnote/domains/connections/operations";
import { crmCreateRecordOperation, crmSearchOperation } from "@ringnote/domains/crm/operations";
import { DAY_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import { getWorkspaceCollectionPath } from "@ringnote/domains/shared/paths";
import { expect } from "vitest";
import type { TestServer } from "../../support/createTestServer";
import { test as serverTest } from "../../support/serverFixtures";

const COLLECTIONS = ["crmAccess", "crmCreateRequests", "leases", "oauthStates", "rateLimits"];

const listNonEmptyCollections = async ({ context }: TestServer) => {
  const results = await Promise.all(
    COLLECTIONS.map((name) => context.firestore.collectionGroup(name).get()),
  );
  return COLLECTIONS.filter((_, index) => !results[index]?.empty);
};

/** `documents` stores a document in each of `COLLECTIONS`. */
const test = serverTest.extend<{ documents: null }>({
  documents: async ({ server, team, crm: _crm }, use) => {
    await server.call(startSingleSignOnOperation, null, { provider: "google" });
    await server.call(crmSearchOperation, team.manager, { text: CUSTOMERS.priya.name });
    await server.call(crmCreateRecordOperation, team.rep, {
      requestId: "3f0c2f0e-5b1a-4c57-9d3e-0a6f4c1b7e21",
      record: {
        type: "lead",
        firstName: "Ada",
        lastName: "Okoye",
        company: "Okoye Freight",
        email: "",
        phone: "",
        accountId: null,
      },
      allowDuplicate: false,
    });
    // What a killed function leaves.
    await server.context.firestore
      .collection(getWorkspaceCollectionPath(team.workspaceId, "leases"))
      .add({ holderId: "killed", expiresAt: server.context.getTime() + MINUTE_MS });
    await use(null);
  },
});

test("the schedule keeps documents that have not expired", async ({
  server,
  documents: _documents,
}) => {
  await server.runJobs("deleteExpiredDocuments");

  expect(await listNonEmptyCollections(server)).toEqual(COLLECTIONS);
});

test("the schedule deletes expired documents", async ({ server, documents: _documents }) => {
  server.advanceTime(31 * DAY_MS);

  await server.runJobs("deleteExpiredDocuments");

  expect(await listNonEmptyCollections(server)).toEqual([]);
});
