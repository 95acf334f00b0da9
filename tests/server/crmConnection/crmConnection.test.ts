import type { FieldDefinition } from "@ringnote/dev/fakes/salesforce/fieldDefinitions";
import { authorizeSalesforce, createTeamOrg } from "@ringnote/dev/seed/connectSalesforce";
import { createApplicant } from "@ringnote/dev/seed/createTeam";
import {
  deleteAccountOperation,
  joinWorkspaceOperation,
  removeMemberOperation,
} from "@ringnote/domains/accounts/operations";
import { startAuthorizationOperation } from "@ringnote/domains/connections/operations";
import {
  checkCrmSetupOperation,
  disconnectCrmOperation,
  getCrmStatusOperation,
  getRequiredCrmFieldsOperation,
  linkCrmUserOperation,
  listCrmUsersOperation,
  saveCrmDefaultsOperation,
} from "@ringnote/domains/crmConnection/operations";
import { HOUR_MS } from "@ringnote/domains/shared/durations";
import { readMember, readWorkspace } from "@ringnote/functions/core/documents";
import { getCrmOrgReference } from "@ringnote/functions/features/crmOrg/crmOrg";
import { getSalesforceClient } from "@ringnote/functions/features/crmOrg/salesforceClient";
import { describe, expect } from "vitest";
import type { TestServer } from "../../support/createTestServer";
import { test } from "../../support/serverFixtures";

const readCrmUserId = async (server: TestServer, member: { id: string }) =>
  (await readMember(server.context, member.id))?.crmUserId;

const sendQuery = (server: TestServer, workspaceId: string) =>
  getSalesforceClient(server.context, workspaceId).query("SELECT Id FROM Account");

describe("connection", () => {
  test("reports the connected user and the API usage", async ({ server, team, crm }) => {
    expect(await server.call(getCrmStatusOperation, team.admin, {})).toMatchObject({
      isConnected: true,
      problem: null,
      connectedUsername: team.admin.email,
      loginHost: "login.salesforce.com",
      apiUsage: { used: crm.org.getApiCallCount() },
      missingFields: [],
    });
  });

  test("refuses a login host outside Salesforce", async ({ server, team }) => {
    const input = { provider: "salesforce", loginHost: "salesforce.com.acme.example" } as const;
    await expect(server.call(startAuthorizationOperation, team.admin, input)).rejects.toMatchObject(
      { reason: "crm_login_host_invalid" },
    );
  });

  test("refuses a different org and revokes its grant", async ({ server, team, crm: _crm }) => {
    const { org } = createTeamOrg(server, team);
    await expect(authorizeSalesforce(server, team.admin, org)).rejects.toMatchObject({
      reason: "crm_different_org",
    });
    expect(org.getGrantCount()).toBe(0);
  });

  test("refuses an org without API access", async ({ server, team }) => {
    const { org } = createTeamOrg(server, team, { isApiEnabled: false });
    await expect(authorizeSalesforce(server, team.admin, org)).rejects.toMatchObject({
      reason: "crm_api_disabled",
    });
  });

  test("names the fields that an org lacks", async ({ server, team }) => {
    const { org } = createTeamOrg(server, team, { hasExternalIdField: false });
    await authorizeSalesforce(server, team.admin, org);
    expect(await server.call(getCrmStatusOperation, team.admin, {})).toMatchObject({
      problem: "external_id_missing",
      missingFields: ["Task.Interaction_Id__c", "Event.Interaction_Id__c"],
    });
  });

  test("an external id that is not unique counts as missing", async ({ server, team }) => {
    const { org } = createTeamOrg(server, team, { hasUniqueExternalId: false });
    await authorizeSalesforce(server, team.admin, org);
    const { problem } = await server.call(getCrmStatusOperation, team.admin, {});
    expect(problem).toBe("external_id_missing");
  });

  test("a setup check clears the problem once the field exists", async ({ server, team }) => {
    const { org } = createTeamOrg(server, team, { hasExternalIdField: false });
    await authorizeSalesforce(server, team.admin, org);
    org.options.hasExternalIdField = true;
    expect((await server.call(checkCrmSetupOperation, team.admin, {})).problem).toBeNull();
  });

  test("disconnecting revokes the grant", async ({ server, team, crm }) => {
    await server.call(disconnectCrmOperation, team.admin, {});
    expect(crm.org.getGrantCount()).toBe(0);
    expect(await server.call(getCrmStatusOperation, team.admin, {})).toMatchObject({
      isConnected: false,
      problem: null,
    });
  });

  test("deleting the workspace revokes the grant and deletes the org document", async ({
    server,
    team,
    crm,
  }) => {
    for (const { id: memberId } of team.members.filter(({ role }) => role !== "admin")) {
      await server.call(removeMemberOperation, team.admin, { memberId });
    }
    await server.call(deleteAccountOperation, team.admin, {});
    expect(crm.org.getGrantCount()).toBe(0);
    expect((await getCrmOrgReference(server.context, team.workspaceId).get()).exists).toBe(false);
  });
});

describe("tokens", () => {
  test("ten requests on an expired token cause one refresh under rotation", async ({
    server,
    team,
    crm,
  }) => {
    crm.org.options.rotatesRefreshTokens = true;
    crm.org.expireAccessTokens();
    await Promise.all(Array.from({ length: 10 }, () => sendQuery(server, team.workspaceId)));
    expect(crm.org.getRefreshCount()).toBe(1);
    expect((await readWorkspace(server.context, team.workspaceId)).crmConnected).toBe(true);
  });

  test("an outage of the token endpoint does not disconnect", async ({ server, team, crm }) => {
    crm.org.expireAccessTokens();
    crm.org.injectFault({ type: "status", status: 503, endpoint: "token" });
    await expect(sendQuery(server, team.workspaceId)).rejects.toThrow();
    expect((await readWorkspace(server.context, team.workspaceId)).crmConnected).toBe(true);
  });

  test("a revoked grant disconnects the workspace", async ({ server, team, crm }) => {
    crm.org.revokeTokens();
    expect(await server.call(getCrmStatusOperation, team.admin, {})).toMatchObject({
      isConnected: false,
      problem: "authorization_revoked",
    });
  });
});

describe("user links", () => {
  test("connecting links members by email", async ({ server, team, crm }) => {
    expect(await readCrmUserId(server, team.rep)).toBe(crm.userIds.rep);
  });

  test("an email that two users have links nobody", async ({ server, team }) => {
    const { org } = createTeamOrg(server, team);
    org.insertRecord("User", { Name: "Sam R", Email: team.rep.email, Username: "s@x.example" });
    await authorizeSalesforce(server, team.admin, org);
    expect(await readCrmUserId(server, team.rep)).toBeNull();
  });

  test("a member who joins later is linked", async ({ server, team, crm }) => {
    const applicant = await createApplicant(server, {
      displayName: "Noor Aziz",
      email: "noor@fernhill.example",
    });
    const userId = crm.org.addUser({ name: "Noor Aziz", email: "Noor@Fernhill.example" });
    await server.call(joinWorkspaceOperation, applicant, { ...applicant, code: team.inviteCode });
    expect(await readCrmUserId(server, applicant)).toBe(userId);
  });

  test("the user list omits inactive users and names linked members", async ({
    server,
    team,
    crm,
  }) => {
    crm.org.addUser({ name: "Former Rep", email: "former@fernhill.example", isActive: false });
    const users = await server.call(listCrmUsersOperation, team.admin, {});
    expect(users.map(({ linkedMemberId }) => linkedMemberId).sort()).toEqual(
      team.members.map(({ id }) => id).sort(),
    );
  });

  test("a user cannot be linked to two members", async ({ server, team, crm }) => {
    const link = { memberId: team.rep.id, crmUserId: crm.userIds.secondRep };
    await expect(server.call(linkCrmUserOperation, team.admin, link)).rejects.toMatchObject({
      reason: "crm_user_taken",
    });
  });

  test("a link that an admin removed is not restored by email", async ({
    server,
    team,
    crm: _crm,
  }) => {
    await server.call(linkCrmUserOperation, team.admin, { memberId: team.rep.id, crmUserId: null });
    server.advanceTime(HOUR_MS);
    await server.runJobs("checkCrmSetups");
    expect(await readCrmUserId(server, team.rep)).toBeNull();
  });

  test("removing an unlinked member leaves no record of the unlink", async ({
    server,
    team,
    crm: _crm,
  }) => {
    const memberId = team.rep.id;
    await server.call(linkCrmUserOperation, team.admin, { memberId, crmUserId: null });

    await server.call(removeMemberOperation, team.admin, { memberId });

    const org = await getCrmOrgReference(server.context, team.workspaceId).get();
    expect(org.data()?.unlinkedMemberIds).toEqual([]);
  });
});

describe("defaults for required fields", () => {
  const REGION_FIELD: FieldDefinition = {
    type: "picklist",
    isRequired: true,
    restrictedValues: ["EMEA", "AMER"],
  };

  test("lists a required picklist with its saved default", async ({ server, team, crm }) => {
    crm.org.addCustomField("Lead", "Region__c", REGION_FIELD);
    const defaults = { lead: { Region__c: "EMEA" }, contact: {} };
    await server.call(saveCrmDefaultsOperation, team.admin, defaults);
    expect(await server.call(getRequiredCrmFieldsOperation, team.admin, {})).toMatchObject({
      lead: [{ name: "Region__c", options: [{ value: "EMEA" }, { value: "AMER" }] }],
      contact: [],
      defaults,
    });
  });

  test("refuses a value outside the picklist", async ({ server, team, crm }) => {
    crm.org.addCustomField("Lead", "Region__c", REGION_FIELD);
    const defaults = { lead: { Region__c: "Mars" }, contact: {} };
    await expect(server.call(saveCrmDefaultsOperation, team.admin, defaults)).rejects.toMatchObject(
      { reason: "crm_default_invalid" },
    );
  });
});
