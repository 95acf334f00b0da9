import { createMember } from "@ringnote/dev/seed/createTeam";
import type { Member } from "@ringnote/domains/accounts/member";
import { createInteraction, type SyncState } from "@ringnote/domains/interactions/interaction";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { getInteractionCollection } from "@ringnote/functions/core/documents";
import { answerConsent, captureWithText, confirmDialog } from "../support/accountScreens";
import { expect, test, type BrowserServer } from "../support/browserFixtures";
import { getButton, getTextField, getVisibleText, pressRow } from "../support/locators";
import { LONG_NAME } from "./longNames";

const storeCall = ({ context }: BrowserServer, member: Member, syncState: SyncState) => {
  const reference = getInteractionCollection(context, member.workspaceId).doc();
  const startedAt = Date.now() - 25 * MINUTE_MS;
  const fields = {
    id: reference.id,
    memberId: member.id,
    startedAt,
    syncState,
    nextAttemptAt: null,
  };
  return reference.set(
    createInteraction(
      { ...fields, kind: "call", source: "device", direction: "outbound" },
      startedAt,
    ),
  );
};

test("members and capture rules", async ({ phone, page, team, crm: _crm }) => {
  await phone.signIn(team.admin, { path: "more" });
  await captureWithText(phone, "Mailbox", "more/admin");
  await pressRow(page, "Team");
  await captureWithText(phone, "Signal detection", "team/overview");
  await pressRow(page, "Name");
  await captureWithText(phone, "Workspace name", "team/rename");
  await getButton(page, "Close").click();

  await getButton(page, "Invite teammates").click();
  await captureWithText(phone, "Your invite code", "team/invite");
  await getButton(page, "Back").click();

  await pressRow(page, "Capture rules");
  await captureWithText(phone, "What gets logged", "team/capture-rules");
  await page.getByRole("switch", { name: "Business hours only" }).click();
  await getTextField(page, "Internal domains").fill("fernhill");
  await getButton(page, "Save").click();
  await getVisibleText(page, "Enter domains such as").scrollIntoViewIfNeeded();
  await phone.capture("team/capture-rules-error");
  await getButton(page, "Back").click();
  await confirmDialog(page, "Discard");

  await pressRow(page, team.rep.displayName);
  await captureWithText(phone, "Joined", "team/member");
  await pressRow(page, "Role");
  await captureWithText(phone, "Also manages members", "team/member-role");
  await getButton(page, "Close").click();
  await pressRow(page, "Salesforce user");
  await captureWithText(phone, "No Salesforce user", "team/salesforce-user");
  await getButton(page, "Back").click();
  await pressRow(page, "Remove from workspace");
  await captureWithText(phone, "lose access at once", "team/member-remove");
  await confirmDialog(page, "Remove");
  await expect(getVisibleText(page, "4 members")).toBeVisible();
});

test("Salesforce and sync health", async ({ server, phone, page, team, crm }) => {
  await Promise.all([
    storeCall(server, team.rep, "synced"),
    storeCall(server, team.secondRep, "pending"),
    storeCall(server, team.thirdRep, "pending"),
    storeCall(server, team.thirdRep, "failed"),
  ]);
  await phone.signIn(team.admin, { path: "team" });
  await pressRow(page, "Sync health");
  await captureWithText(phone, "Salesforce API usage", "team/sync-health");
  await getButton(page, "Back").click();

  await pressRow(page, "Salesforce");
  await captureWithText(phone, "Connected as", "team/salesforce");
  await pressRow(page, "Required fields");
  await captureWithText(phone, "Nothing to fill in", "team/required-fields-empty");

  crm.org.addCustomField("Lead", "Region__c", {
    isRequired: true,
    type: "picklist",
    restrictedValues: ["Americas", "Europe"],
  });
  crm.org.addCustomField("Contact", "Cost_Center__c", { isRequired: true });
  crm.org.addCustomField("Contact", "Review_Date__c", { isRequired: true, type: "date" });
  await phone.launch({ path: "team/salesforce" });
  await pressRow(page, "Required fields");
  await captureWithText(phone, "Choose a value", "team/required-fields");
  await page.getByText("Choose a date").click();
  await phone.capture("team/required-fields-date");
  await getButton(page, "Close").click({ position: { x: 10, y: 10 } });
  await getButton(page, "Back").click();

  await pressRow(page, "Disconnect Salesforce");
  await confirmDialog(page, "Disconnect");
  await captureWithText(phone, "Reconnect Salesforce", "team/salesforce-disconnected");
  const otherAdmin = { name: "Dana Whitfield", email: `dana@other.${team.domain}` };
  server.fakes.salesforce.createOrg({ admin: otherAdmin });
  await answerConsent(page, "Reconnect Salesforce", otherAdmin.email);
  await captureWithText(phone, "different Salesforce org", "team/salesforce-other-org");
});

test("a narrow phone with a long name, offline", async ({ server, phone, page, team }) => {
  const { workspaceId, domain } = team;
  const admin = await createMember(server, {
    workspaceId,
    role: "admin",
    displayName: LONG_NAME,
    email: `maximiliana.wolfeschlegelsteinhausen@${domain}`,
  });
  await page.setViewportSize({ width: 360, height: 740 });
  await phone.signIn(admin, { path: "more" });
  await captureWithText(phone, "Mailbox", "more/narrow");
  await pressRow(page, "Team");
  await expect(getVisibleText(page, "6 members")).toBeVisible();
  await phone.setOnline(false);
  await captureWithText(phone, "Team changes need", "team/narrow-offline");
  await pressRow(page, "Sync health");
  await captureWithText(phone, "This loads when", "team/sync-health-offline");
  await getButton(page, "Back").click();
  await pressRow(page, `${LONG_NAME} (you)`);
  await captureWithText(phone, "Joined", "team/narrow-member");
});
