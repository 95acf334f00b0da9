import type { Crm } from "@ringnote/dev/seed/connectSalesforce";
import type { Member } from "@ringnote/domains/accounts/member";
import type { MatchRequest } from "@ringnote/domains/crm/counterpartMatch";
import { crmSearchOperation } from "@ringnote/domains/crm/operations";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { matchCounterparts } from "@ringnote/functions/features/crmRecords/matchCounterparts";
import type { TestServer } from "../../support/createTestServer";
import { test as syncTest } from "../../support/syncFixtures";

const createRecordDriver = (server: TestServer, rep: Member, crm: Crm) => ({
  /** Inserts a contact of the rep at Larkfield, changed by `fields`. */
  addContact: (fields: Record<string, unknown>) =>
    crm.org.insertRecord("Contact", {
      LastName: "Vance",
      AccountId: crm.accountIds.larkfield,
      OwnerId: crm.userIds.rep,
      ...fields,
    }),
  addLead: (fields: Record<string, unknown>) =>
    crm.org.insertRecord("Lead", {
      LastName: "Vance",
      Company: "Harbor",
      OwnerId: crm.userIds.rep,
      ...fields,
    }),
  /** Runs the next five-minute refresh. */
  refresh: () => {
    server.advanceTime(5 * MINUTE_MS);
    return server.runJobs("refreshCrmData");
  },
  match: async (request: MatchRequest, member = rep) =>
    (await matchCounterparts(server.context, member, [request]))[0]!.fields,
  searchLastNames: async (text: string) =>
    (await server.call(crmSearchOperation, rep, { text })).records.map(({ lastName }) => lastName),
  countApiCalls: async (work: () => Promise<unknown>) => {
    const initialCount = crm.org.getApiCallCount();
    await work();
    return crm.org.getApiCallCount() - initialCount;
  },
});

export const test = syncTest.extend<{ records: ReturnType<typeof createRecordDriver> }>({
  records: ({ server, team, crm }, use) => use(createRecordDriver(server, team.rep, crm)),
});
