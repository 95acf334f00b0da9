import { connectAccount } from "@ringnote/dev/seed/connectAccount";
import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import { ACCOUNT_PROVIDERS } from "@ringnote/domains/connections/connection";
import { syncNowOperation } from "@ringnote/domains/connections/operations";
import { getDeviceCollection } from "@ringnote/functions/features/push/pushDocuments";
import { getButton } from "../support/activityScreens";
import { getAlertCard } from "../support/alertScreens";
import { expect, test } from "../support/browserFixtures";
import { storeMessage } from "../support/storeMessage";

const { tomas } = CUSTOMERS;
const READY_TO_SIGN = "Legal has approved it, and we're ready to move forward and sign.";

for (const provider of ACCOUNT_PROVIDERS) {
  test(`acceptance check 8: a ready-to-sign email raises an alert and a push (${provider})`, async ({ server, team, crm: _crm, phone, page }) => {
    const pushToken = `token-${team.rep.id}`;
    await connectAccount(server, team.rep, provider, "allow_mail");
    await phone.signIn(team.rep, { path: "alerts", pushToken });
    const devices = getDeviceCollection(server.context, team.rep.id);
    await expect.poll(async () => (await devices.get()).size).toBe(1);

    server.fakes[provider].mail.deliver(team.rep.email, { from: tomas.email, text: READY_TO_SIGN });

    // A request is dropped while the connection's first sync holds the lease.
    const card = getAlertCard(page, "Ready to sign");
    await expect(async () => {
      await server.call(syncNowOperation, team.rep, {});
      await expect(card).toContainText(READY_TO_SIGN, { timeout: 10_000 });
    }).toPass();
    await expect
      .poll(() => server.fakes.fcm.listDeliveries(pushToken).filter(({ title }) => title === "Ready to sign"))
      .toMatchObject([{ body: "Tomas Berg · Norvale Health", path: expect.stringMatching(/^alerts\//) }]);
  });
}

test("Acknowledge clears the alert and its count, and Undo restores both", async ({ server, team, phone, page }) => {
  await storeMessage(server.context, team.rep, READY_TO_SIGN);
  await phone.signIn(team.rep, { path: "alerts" });
  const tab = page.getByRole("tab", { name: /Alerts/ });

  await getButton(page, "Acknowledge").click();
  await expect(page.getByText("All clear")).toBeVisible();
  await expect(tab).not.toContainText("1");

  await getButton(page, "Undo").click();
  await expect(getAlertCard(page, "Ready to sign")).toBeVisible();
  await expect(tab).toContainText("1");
});

test("a manager's snooze leaves the alert open for its owner", async ({ server, team, phone, page, createPhone }) => {
  await storeMessage(server.context, team.rep, READY_TO_SIGN);
  await phone.signIn(team.manager, { path: "alerts" });
  await getButton(page, "Snooze 1 day").click();
  await getButton(page, "See handled alerts").click();
  await expect(getAlertCard(page, "Sam Rivera’s customer")).toContainText("Snoozed until");

  const repPhone = await createPhone();
  await repPhone.signIn(team.rep, { path: "alerts" });
  await expect(getAlertCard(repPhone.page, "Ready to sign")).toBeVisible();
});

test("Mark wrong removes the alert, and Undo restores it", async ({ server, team, phone, page }) => {
  await storeMessage(server.context, team.rep, READY_TO_SIGN);
  await phone.signIn(team.rep, { path: "alerts" });
  await getAlertCard(page, "Ready to sign").getByText("Priya Raman").click();

  await page.getByRole("button", { name: /^Mark wrong/ }).click();
  await expect(page.getByText("All clear")).toBeVisible();

  await getButton(page, "Undo").click();
  await expect(getAlertCard(page, "Ready to sign")).toBeVisible();
});
