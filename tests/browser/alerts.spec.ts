import { connectAccount } from "@ringnote/dev/seed/connectAccount";
import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import { ACCOUNT_PROVIDERS } from "@ringnote/domains/connections/connection";
import { syncNowOperation } from "@ringnote/domains/connections/operations";
import { getMemberCollectionPath } from "@ringnote/domains/shared/paths";
import { writeInBatches } from "@ringnote/functions/core/batches";
import { raiseAlert } from "@ringnote/functions/features/alerts/raiseAlert";
import { getDeviceCollection } from "@ringnote/functions/features/push/pushDocuments";
import { getAlertCard } from "../support/alertScreens";
import { expect, test } from "../support/browserFixtures";
import { getButton } from "../support/locators";
import { storeMessage } from "../support/storeMessage";

const { tomas } = CUSTOMERS;
const READY_TO_SIGN = "Legal has approved it, and we're ready to move forward and sign.";

for (const provider of ACCOUNT_PROVIDERS) {
  test(`acceptance check 8: a ready-to-sign email raises an alert and a push (${provider})`, async ({
    server,
    team,
    crm: _crm,
    phone,
    page,
  }) => {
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
      .poll(() =>
        server.fakes.fcm.listDeliveries(pushToken).filter(({ title }) => title === "Ready to sign"),
      )
      .toMatchObject([
        { body: "Tomas Berg · Norvale Health", path: expect.stringMatching(/^alerts\//) },
      ]);
  });
}

test("Acknowledge clears the alert and its count, and Undo restores both", async ({
  server,
  team,
  phone,
  page,
}) => {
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

test("a manager's snooze leaves the alert open for its owner", async ({
  server,
  team,
  phone,
  page,
  createPhone,
}) => {
  await storeMessage(server.context, team.rep, READY_TO_SIGN);
  await phone.signIn(team.manager, { path: "alerts" });
  await getButton(page, "Snooze 1 day").click();
  await getButton(page, "See handled alerts").click();
  await expect(getAlertCard(page, "Sam Rivera’s customer")).toContainText("Snoozed until");

  const repPhone = await createPhone();
  await repPhone.signIn(team.rep, { path: "alerts" });
  await expect(getAlertCard(repPhone.page, "Ready to sign")).toBeVisible();
});

test("Mark wrong removes the alert, and Undo restores it", async ({
  server,
  team,
  phone,
  page,
}) => {
  await storeMessage(server.context, team.rep, READY_TO_SIGN);
  await phone.signIn(team.rep, { path: "alerts" });
  await getAlertCard(page, "Ready to sign").getByText("Priya Raman").click();

  await page.getByRole("button", { name: /^Mark wrong/ }).click();
  await expect(page.getByText("All clear")).toBeVisible();

  await getButton(page, "Undo").click();
  await expect(getAlertCard(page, "Ready to sign")).toBeVisible();
});

test("the badge marks a partial count, and is exact past a manager's handled alerts", async ({
  server,
  team,
  phone,
  page,
}) => {
  const { context } = server;
  const now = context.getTime();
  const alertIds = Array.from({ length: 33 }, (_, index) => `alert${index}`);
  const fields = {
    workspaceId: team.workspaceId,
    memberId: team.rep.id,
    kind: "intent_to_buy",
    severity: "medium",
  } as const;
  await Promise.all(
    alertIds.map((id, index) => raiseAlert(context, { ...fields, id, createdAt: now - index })),
  );
  await phone.signIn(team.manager, { path: "alerts" });
  const tab = page.getByRole("tab", { name: /Alerts/ });
  await expect(tab).toContainText("30+");

  const views = context.firestore.collection(
    getMemberCollectionPath(team.manager.id, "alertViews"),
  );
  await writeInBatches(context, alertIds.slice(0, 30), (batch, alertId) =>
    batch.set(views.doc(alertId), {
      alertId,
      state: "acknowledged",
      snoozeUntil: null,
      updatedAt: now,
    }),
  );
  await expect(page.getByText("3 need your attention", { exact: true })).toBeVisible();
});
