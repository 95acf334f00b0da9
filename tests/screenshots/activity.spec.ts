import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import { getConnectionId } from "@ringnote/domains/connections/connection";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import {
  getConnectionCollection,
  getInteractionCollection,
  getMemberCollection,
  getWorkspaceCollection,
} from "@ringnote/functions/core/documents";
import { refreshCrmData } from "@ringnote/functions/features/crmRefresh/refreshCrmData";
import {
  dialRecord,
  fillManualCall,
  getActivityRow,
  openEmptyActivity,
  openNewRecordForm,
  openRecord,
  searchRecords,
  UNKNOWN_NUMBER,
} from "../support/activityScreens";
import { expect, test } from "../support/browserFixtures";
import { getButton, getTextField } from "../support/locators";
import { seedActivity } from "./seedActivity";

const { priya, tomas, amara, jonas, mei, owen } = CUSTOMERS;
const SUMMARY =
  "Wants 25 seats from March. Legal is reviewing the DPA. Send the revised quote by Friday.";

test("Activity, the post-call sheet and each kind's detail", async ({
  phone,
  page,
  server,
  team,
  crm,
}) => {
  const captureDetail = async (title: string, name: string) => {
    await getActivityRow(page, title).first().click();
    await expect(getButton(page, "More actions")).toBeVisible();
    await phone.capture(`interaction/${name}`);
    await getButton(page, "Back").click();
  };

  await openEmptyActivity(phone, team.rep);
  await phone.capture("activity/empty");
  await seedActivity(server, team, crm);
  await phone.device.addCall({
    phoneNumber: UNKNOWN_NUMBER.e164,
    type: "incoming",
    durationSec: 240,
  });
  await phone.device.addCall({
    phoneNumber: priya.phone,
    durationSec: 12 * 60,
    startedAt: Date.now() - 12 * MINUTE_MS,
  });

  await getTextField(page, "Summary").fill(SUMMARY);
  await expect(page.getByText("$48,000")).toBeVisible();
  await phone.capture("activity/post-call");
  await page.getByRole("radio", { name: "Follow up" }).click();
  await phone.capture("activity/post-call-follow-up");
  await page.getByRole("radio", { name: "Pick a date" }).click();
  await phone.capture("activity/post-call-pick-date");
  await page.getByRole("radio", { name: "Connected" }).click();
  await getButton(page, "Close").click({ position: { x: 10, y: 10 } });
  await phone.capture("activity/list");

  await getButton(page, "Add").click();
  await getButton(page, "Save & log").click();
  await expect(getActivityRow(page, priya.name).first()).toContainText("Synced");
  await phone.capture("activity/saved");
  await expect(page.getByText("Saved.")).toBeHidden();

  await captureDetail(priya.name, "call");
  await captureDetail(tomas.name, "email");
  await captureDetail(amara.name, "meeting");
  await captureDetail(mei.name, "text");
  await captureDetail(jonas.name, "failed");
  await captureDetail(UNKNOWN_NUMBER.formatted, "unmatched");
  await phone.device.addCall({ phoneNumber: owen.phone, durationSec: 0 });
  await captureDetail(owen.name, "no-answer");

  await getActivityRow(page, priya.name).first().click();
  await getButton(page, "More actions").click();
  await phone.capture("interaction/menu");
  await getButton(page, /Remove from Salesforce/).click();
  await phone.capture("interaction/confirm-removal");
});

test("Activity's banners", async ({ phone, page, server, team, crm }) => {
  const captureBanner = async (title: string, name: string) => {
    await expect(page.getByText(title)).toBeVisible();
    await phone.capture(`activity/banner-${name}`);
  };
  const workspace = getWorkspaceCollection(server.context).doc(team.workspaceId);

  const connection = getConnectionCollection(server.context, team.workspaceId).doc(
    getConnectionId(team.admin.id, "mail"),
  );

  await seedActivity(server, { ...team, rep: team.admin }, crm);
  await phone.signIn(team.admin);
  await expect(getActivityRow(page, tomas.name)).toBeVisible();
  await connection.set({
    id: connection.id,
    memberId: team.admin.id,
    service: "mail",
    provider: "google",
    accountEmail: "dana@fernhill.example",
    status: "revoked",
    isDelayed: false,
    importedCount: null,
    connectedAt: Date.now(),
    lastSyncedAt: null,
    syncRequestedAt: 0,
  });
  await captureBanner("Reconnect your mailbox", "mailbox");
  await connection.update({ status: "active", importedCount: 1240 });
  await captureBanner("Importing your email", "import");
  await phone.device.addCall({ phoneNumber: UNKNOWN_NUMBER.e164, isSilent: true });
  await phone.device.setForeground(false);
  await phone.advanceTime(60 * MINUTE_MS);
  await phone.device.setForeground(true);
  await captureBanner("Calls are captured late", "stalled");
  await phone.launch({ permissions: { calls: "blocked" } });
  await captureBanner("Call capture is off", "permission");
  await getMemberCollection(server.context).doc(team.admin.id).update({ crmUserId: null });
  await captureBanner("No Salesforce user is linked", "unlinked-user");
  await workspace.update({ crmProblem: "external_id_missing" });
  await captureBanner("Salesforce setup isn’t finished", "setup");
  await workspace.update({ crmConnected: false, crmProblem: "authorization_revoked" });
  await captureBanner("Reconnect Salesforce", "reconnect");
  await phone.setOnline(false);
  await captureBanner("You’re offline", "offline");
});

test("choosing among records and opportunities, and a meeting's prompt", async ({
  phone,
  page,
  server,
  team,
  crm,
}) => {
  const { meeting } = await seedActivity(server, team, crm);
  await phone.signIn(team.rep);
  await getActivityRow(page, priya.name).click();
  await getButton(page, /Opportunity/).click();
  await phone.capture("interaction/choose-opportunity");
  await page.getByRole("radio", { name: "Larkfield expansion" }).click();
  await getButton(page, "Back").click();

  await page.getByRole("radio", { name: "Unmatched" }).click();
  await expect(page.getByText("Everything is matched")).toBeVisible();
  await phone.capture("activity/empty-filter");
  for (const key of ["mei", "jose"] as const) {
    crm.org.updateRecord(crm.recordIds[key], { MobilePhone: UNKNOWN_NUMBER.formatted });
  }
  await refreshCrmData(server.context, team.workspaceId);
  await phone.device.addCall({ phoneNumber: UNKNOWN_NUMBER.e164 });
  await getActivityRow(page, "2 possible matches").click();
  await phone.capture("interaction/candidates");

  await getInteractionCollection(server.context, team.workspaceId)
    .doc(meeting.id)
    .update({ startedAt: Date.now() - 46 * MINUTE_MS, summary: null });
  await expect(getButton(page, "Later")).toBeVisible();
  await phone.capture("activity/post-meeting");
});

test("a teammate's interaction", async ({ phone, page, server, team, crm }) => {
  const { call } = await seedActivity(server, team, crm);
  await openEmptyActivity(phone, team.manager);

  await phone.launch({ path: `interactions/${call.id}` });
  await expect(page.getByText("From Sam Rivera’s activity")).toBeVisible();
  await phone.capture("interaction/teammate");
  await phone.launch({ path: "interactions/deleted" });
  await expect(page.getByText("This activity isn’t available")).toBeVisible();
  await phone.capture("interaction/missing");
});

test("search, a record, and logging by hand on iOS", async ({ phone, page, server, team, crm }) => {
  await openEmptyActivity(phone, team.rep, { platform: "ios" });
  await seedActivity(server, team, crm);

  await getButton(page, "Log a call").click();
  await getTextField(page, "Who with").fill("ostrava");
  await expect(page.getByTestId("record-row")).toHaveCount(3);
  await phone.capture("interaction/log-call-search");
  await getButton(page, "Back").click();
  await fillManualCall(page, priya.name, SUMMARY);
  await phone.capture("interaction/log-call");
  await getButton(page, "Back").click();
  await phone.capture("interaction/log-call-discard");
  await getButton(page, "Discard").click();

  await page.route("**/crmSearch", () => undefined);
  await searchRecords(page, "quillon");
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await phone.capture("records/search-loading");
  await page.unroute("**/crmSearch");
  await getTextField(page, "Search contacts and leads").fill("lark");
  await expect(page.getByText(owen.name)).toBeVisible();
  await phone.capture("records/search");
  await getTextField(page, "Search contacts and leads").fill("Zebulon");
  await expect(page.getByText("No one matches")).toBeVisible();
  await phone.capture("records/search-no-results");
  await phone.setOnline(false);
  await getTextField(page, "Search contacts and leads").fill("norvale");
  await phone.capture("records/search-offline");
  await phone.setOnline(true);
  await getButton(page, "Back").click();

  await openRecord(page, priya.name);
  await expect(page.getByText("Open opportunities")).toBeVisible();
  await phone.capture("records/record");
  await phone.launch({ platform: "ios" });
  await dialRecord(phone, priya.name, 7 * MINUTE_MS);
  await expect(getButton(page, "I didn’t call")).toBeVisible();
  await phone.capture("activity/post-call-dialed");
});

test("a new lead or contact", async ({ phone, page, team, crm }) => {
  crm.org.addDuplicateRule({ field: "Email", action: "alert" });
  crm.org.addValidationRule({
    objectType: "Lead",
    message: "A lead needs an email address.",
    isViolated: ({ Email }) => !Email,
  });
  await openEmptyActivity(phone, team.rep);
  await openNewRecordForm(phone);

  await getTextField(page, "First name").fill("Ilona");
  await getTextField(page, "Last name").fill("Varga");
  await phone.capture("records/new-lead-invalid");
  await page.getByRole("radio", { name: "Contact" }).click();
  await getTextField(page, "Account").fill("Tes");
  await expect(getButton(page, "Tessel")).toBeVisible();
  await phone.capture("records/new-contact");
  await page.getByRole("radio", { name: "Lead" }).click();
  await getTextField(page, "Company").fill("Tessel");
  await getButton(page, "Save").click();
  await expect(page.getByText("Not saved to Salesforce")).toBeVisible();
  await phone.capture("records/new-lead-refused");
  await getTextField(page, "Email").fill(jonas.email);
  await getButton(page, "Save").click();
  await expect(page.getByText("Already in Salesforce?")).toBeVisible();
  await phone.capture("records/new-lead-duplicate");
});

test("a 60-character name at 360 points", async ({ phone, page, team, crm: _crm }) => {
  const contactName = "Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz.";
  await page.setViewportSize({ width: 360, height: 640 });
  await openEmptyActivity(phone, team.rep);

  await phone.device.addCall({ phoneNumber: UNKNOWN_NUMBER.e164, contactName });
  await phone.device.addCall({ phoneNumber: priya.phone });
  await expect(getButton(page, "Later")).toBeVisible();
  await phone.capture("activity/narrow-post-call");
  await getButton(page, "Later").click();
  await phone.capture("activity/narrow-list");
  await getActivityRow(page, contactName).click();
  await phone.capture("interaction/narrow");
});
