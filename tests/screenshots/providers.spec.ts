import { getConnectionId, type Connection } from "@ringnote/domains/connections/connection";
import { getConnectionCollection } from "@ringnote/functions/core/documents";
import { captureWithText } from "../support/accountScreens";
import { test } from "../support/browserFixtures";
import { pressRow } from "../support/locators";

test("a server without providers", async ({ phone, page, team }) => {
  await page.route("**/us-central1/api", async (route) => {
    if (route.request().postDataJSON()?.data?.operation !== "listProviders")
      return route.fallback();
    const result = { providers: [], isApnsConfigured: false };
    return route.fulfill({ response: await route.fetch(), json: { result } });
  });

  await phone.signIn(team.admin, { path: "team/salesforce", platform: "ios" });
  await captureWithText(phone, "Salesforce isn’t set up", "providers/no-salesforce");
  await phone.launch({ path: "settings/connections", platform: "ios" });
  await captureWithText(phone, "aren’t set up", "providers/no-mailbox");
  await phone.launch({ path: "settings", platform: "ios" });
  await pressRow(page, "Notifications");
  await captureWithText(phone, "iPhone notifications", "providers/no-apns");
});

test("a calendar that does not answer", async ({ server, phone, page, team }) => {
  const connection: Connection = {
    id: getConnectionId(team.rep.id, "calendar"),
    memberId: team.rep.id,
    service: "calendar",
    provider: "microsoft",
    accountEmail: team.rep.email,
    status: "active",
    isDelayed: true,
    importedCount: 0,
    connectedAt: Date.now(),
    lastSyncedAt: null,
    syncRequestedAt: 0,
  };
  await getConnectionCollection(server.context, team.workspaceId)
    .doc(connection.id)
    .set(connection);

  await phone.signIn(team.rep);
  await page.getByRole("tab", { name: "Briefing" }).click();
  await captureWithText(phone, "Your calendar isn’t answering", "providers/delayed-briefing");
  await phone.launch({ path: "settings/connections" });
  await captureWithText(phone, "Delayed", "providers/delayed-connection");
});
