import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import { formatInviteCode } from "@ringnote/domains/accounts/inviteCode";
import {
  removeMemberOperation,
  setMemberRoleOperation,
} from "@ringnote/domains/accounts/operations";
import {
  getInteractionCollection,
  readCaptureRule,
  readMember,
} from "@ringnote/functions/core/documents";
import { readCrmDefaults } from "@ringnote/functions/features/crmOrg/crmDefaults";
import { readInviteCode } from "@ringnote/functions/features/workspaces/inviteCodes";
import { confirmDialog } from "../support/accountScreens";
import { openEmptyActivity } from "../support/activityScreens";
import { expect, test } from "../support/browserFixtures";
import { buildLoggedInteraction } from "../support/buildLoggedInteraction";
import { getButton, getTextField, getVisibleText, pressRow } from "../support/locators";

test("an admin makes a rep a manager", async ({ server, phone, page, team }) => {
  await phone.signIn(team.admin, { path: "team" });
  await pressRow(page, team.rep.displayName);

  await pressRow(page, "Role");
  await page.getByRole("radio", { name: /^Manager/ }).click();

  await expect
    .poll(() => readMember(server.context, team.rep.id))
    .toMatchObject({ role: "manager" });
});

test("an admin saves capture rules as typed", async ({ server, phone, page, team }) => {
  await phone.signIn(team.admin, { path: "team" });
  await pressRow(page, "Capture rules");

  await page.getByRole("switch", { name: "Texts" }).click();
  await getTextField(page, "Shortest call to log, in seconds").fill("30 ");
  await getTextField(page, "Internal domains").fill("Fernhill.example, @fernhill.test");
  await getButton(page, "Save").click();

  await expect(page.getByText("Capture rules saved")).toBeVisible();
  expect(await readCaptureRule(server.context, team.workspaceId)).toMatchObject({
    logTexts: true,
    minCallSeconds: 30,
    internalDomains: ["fernhill.example", "fernhill.test"],
  });
});

test("Team closes when its viewer loses the admin role", async ({ server, phone, page, team }) => {
  await server.call(setMemberRoleOperation, team.admin, {
    memberId: team.manager.id,
    role: "admin",
  });
  await phone.signIn(team.manager, { path: "team" });
  await expect(getVisibleText(page, "5 members")).toBeVisible();

  await server.call(setMemberRoleOperation, team.admin, { memberId: team.manager.id, role: "rep" });

  await expect(getVisibleText(page, "No activity yet")).toBeVisible();
});

test("a removed member's open app leaves the workspace and drops its stored data", async ({
  server,
  phone,
  page,
  team,
}) => {
  await openEmptyActivity(phone, team.rep);

  await server.call(removeMemberOperation, team.admin, { memberId: team.rep.id });

  await expect(page.getByText("You’re no longer in Fernhill")).toBeVisible();
  await expect
    .poll(() =>
      page.evaluate("Object.keys(localStorage).filter((key) => key.startsWith('ringnote/'))"),
    )
    .toEqual([`ringnote/${team.rep.id}/onboarding`]);
});

test("an admin replaces the invite code", async ({ server, phone, page, team }) => {
  await phone.signIn(team.admin, { path: "team" });
  await getButton(page, "Invite teammates").click();

  await pressRow(page, "Get a new code");
  await confirmDialog(page, "Replace code");

  await expect(page.getByText("New invite code ready")).toBeVisible();
  const code = await readInviteCode(server.context, team.workspaceId);
  expect(code).not.toBe(team.inviteCode);
  await expect(getVisibleText(page, formatInviteCode(code))).toBeVisible();
});

test("an admin links a member to another Salesforce user", async ({
  server,
  phone,
  page,
  team,
  crm,
}) => {
  const crmUserId = crm.org.addUser({ name: "Samuel Rivera", email: `samuel@${team.domain}` });
  await phone.signIn(team.admin, { path: "team" });
  await pressRow(page, team.rep.displayName);

  await pressRow(page, "Salesforce user");
  await pressRow(page, "Samuel Rivera");

  await expect.poll(() => readMember(server.context, team.rep.id)).toMatchObject({ crmUserId });
});

test("an admin saves the value of a required field", async ({ server, phone, page, team, crm }) => {
  crm.org.addCustomField("Lead", "Cost_Center__c", { isRequired: true });
  await phone.signIn(team.admin, { path: "team/salesforce" });
  await pressRow(page, "Required fields");

  await getTextField(page, "Cost Center").fill(" 4100 ");
  await getButton(page, "Save").click();

  await expect(page.getByText("Default values saved")).toBeVisible();
  expect(await readCrmDefaults(server.context, team.workspaceId)).toMatchObject({
    lead: { Cost_Center__c: "4100" },
  });
});

test("Retry all logs a rep's failed call", async ({ server, phone, page, team, crm }) => {
  const call = buildLoggedInteraction(team.rep, {
    startedAt: Date.now(),
    counterpartE164: CUSTOMERS.priya.phoneE164,
    matchedRecordId: crm.recordIds.priya,
    matchedRecordType: "contact",
    recordIds: [crm.recordIds.priya],
    accountId: null,
    syncState: "failed",
  });
  await getInteractionCollection(server.context, team.workspaceId).doc(call.id).set(call);
  await phone.signIn(team.admin, { path: "team" });
  await pressRow(page, "Sync health");

  await getButton(page, "Retry all").click();

  await expect
    .poll(() => crm.org.listRecords("Task"))
    .toMatchObject([{ Interaction_Id__c: call.id }]);
});
