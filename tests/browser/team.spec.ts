import { removeMemberOperation, setMemberRoleOperation } from "@ringnote/domains/accounts/operations";
import { readCaptureRule, readMember } from "@ringnote/functions/core/documents";
import { getVisibleText, pressRow } from "../support/accountScreens";
import { getButton, getTextField, openEmptyActivity } from "../support/activityScreens";
import { expect, test } from "../support/browserFixtures";

test("an admin makes a rep a manager", async ({ server, phone, page, team }) => {
  await phone.signIn(team.admin, { path: "team" });
  await pressRow(page, team.rep.displayName);

  await pressRow(page, "Role");
  await page.getByRole("radio", { name: /^Manager/ }).click();

  await expect.poll(() => readMember(server.context, team.rep.id)).toMatchObject({ role: "manager" });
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
  await server.call(setMemberRoleOperation, team.admin, { memberId: team.manager.id, role: "admin" });
  await phone.signIn(team.manager, { path: "team" });
  await expect(getVisibleText(page, "5 members")).toBeVisible();

  await server.call(setMemberRoleOperation, team.admin, { memberId: team.manager.id, role: "rep" });

  await expect(getVisibleText(page, "No activity yet")).toBeVisible();
});

test("a removed member's open app leaves the workspace and drops its stored data", async ({ server, phone, page, team }) => {
  await openEmptyActivity(phone, team.rep);

  await server.call(removeMemberOperation, team.admin, { memberId: team.rep.id });

  await expect(page.getByText("You’re no longer in Fernhill")).toBeVisible();
  await expect.poll(() => page.evaluate("Object.keys(localStorage).filter((key) => key.startsWith('ringnote/'))")).toEqual([`ringnote/${team.rep.id}/onboarding`]);
});
