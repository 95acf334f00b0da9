import { SimpleFaker } from "@faker-js/faker";
import { connectAccount } from "@ringnote/dev/seed/connectAccount";
import { authorizeSalesforce, createTeamOrg } from "@ringnote/dev/seed/connectSalesforce";
import { createMember, createTeam } from "@ringnote/dev/seed/createTeam";
import type { Member } from "@ringnote/domains/accounts/member";
import type { AccountProvider } from "@ringnote/domains/connections/connection";
import type { TestServer } from "../support/createTestServer";
import { createFaultCounts } from "./faultCounts";
import type { Expectation } from "./oracle";

const CUSTOMER_COUNT = 30;

export type Customer = { recordId: string; email: string; phoneE164: string };
export type Account = { member: Member; provider: AccountProvider };

/** Each concurrent actor has its own stream, so that scheduling changes no other's choices. */
export const createRandom = (seed: number, streamIndex: number) => {
  const random = new SimpleFaker();
  random.seed([seed, streamIndex]);
  return random;
};

/** Creates a team that has connected Salesforce, with a Google or Microsoft account each. */
export const createScenario = async (server: TestServer, memberCount: number) => {
  const team = await createTeam(server, { captureRule: { logTexts: true } });
  const { org, accountIds, userIds } = createTeamOrg(server, team);
  const members = team.members.slice(0, memberCount);
  while (members.length < memberCount) {
    const [name, email] = [`Rep ${members.length}`, `rep${members.length}@${team.domain}`];
    org.addUser({ name, email });
    const { workspaceId } = team;
    members.push(
      await createMember(server, { workspaceId, displayName: name, email, role: "rep" }),
    );
  }

  const insertCustomer = (index: number): Customer => {
    const [email, phoneE164] = [`buyer${index}@customer.example`, `+1212555${1000 + index}`];
    const OwnerId = index % 2 === 0 ? userIds.admin : userIds.rep;
    const fields = { LastName: `Buyer ${index}`, Email: email, Phone: phoneE164, OwnerId };
    const recordId =
      index % 5 === 0
        ? org.insertRecord("Lead", { ...fields, Company: "Customer" })
        : org.insertRecord("Contact", { ...fields, AccountId: accountIds.larkfield });
    return { recordId, email, phoneE164 };
  };
  const customers = Array.from({ length: CUSTOMER_COUNT }, (_, index) => insertCustomer(index));
  /** No captured call has this number, so no manual entry merges with one. */
  const manualCustomer = insertCustomer(CUSTOMER_COUNT);
  /** A CRM contact whose number every member has excluded as personal. */
  const excludedCustomer = insertCustomer(CUSTOMER_COUNT + 1);

  await authorizeSalesforce(server, team.admin, org);
  const accounts = members.map((member, index): Account => ({
    member,
    provider: index % 2 === 0 ? "google" : "microsoft",
  }));
  await Promise.all(
    accounts.map(({ member, provider }) => connectAccount(server, member, provider)),
  );

  const expectations: Expectation[] = [];
  return {
    server,
    team,
    org,
    accounts,
    customers,
    manualCustomer,
    excludedCustomer,
    faultCounts: createFaultCounts(),
    /** Indexed by serial number. */
    expectations,
    addExpectation: (fields: Pick<Expectation, "kind" | "state" | "recordId">) => {
      const serial = expectations.length;
      const expectation: Expectation = {
        ...fields,
        serial,
        summariesByMemberId: new Map(),
        meeting: null,
      };
      expectations.push(expectation);
      return expectation;
    },
  };
};

export type Scenario = Awaited<ReturnType<typeof createScenario>>;
