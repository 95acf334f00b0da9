import type { Member } from "@ringnote/domains/accounts/member";
import { getMemberCollectionPath } from "@ringnote/domains/shared/paths";
import { getAlertCollection, readDocument } from "@ringnote/functions/core/documents";
import { raiseAlert } from "@ringnote/functions/features/alerts/raiseAlert";
import { expect } from "vitest";
import type { TestPhone } from "../support/createTestPhone";
import type { TestServer } from "../support/createTestServer";
import { test } from "./phoneFixtures";

const POLL_OPTIONS = { timeout: 30_000 };
const ACKNOWLEDGED = { state: "acknowledged", snoozeUntil: null } as const;

/** Raises an alert for `owner`, acknowledges it offline and ends the app. */
const acknowledgeOffline = async (server: TestServer, phone: TestPhone, owner: Member) => {
  const alert = await raiseAlert(server.context, {
    id: "alert",
    workspaceId: owner.workspaceId,
    memberId: owner.id,
    kind: "intent_to_buy",
    severity: "medium",
  });
  phone.setOnline(false);
  await phone.activity.setAlertStatus(alert!, ACKNOWLEDGED);
  await phone.kill();
  phone.setOnline(true);
  return getAlertCollection(server.context, owner.workspaceId).doc("alert");
};

test("an owner's offline Acknowledge is sent after a restart", async ({ server, team, phone }) => {
  const reference = await acknowledgeOffline(server, phone, team.rep);

  await phone.launch(team.rep);

  await expect.poll(() => readDocument(reference), POLL_OPTIONS).toMatchObject(ACKNOWLEDGED);
});

test("a manager's offline Acknowledge is sent after a restart", async ({ server, team, phone }) => {
  await phone.launch(team.manager);
  await acknowledgeOffline(server, phone, team.rep);

  await phone.launch(team.manager);

  const path = `${getMemberCollectionPath(team.manager.id, "alertViews")}/alert`;
  await expect
    .poll(() => readDocument(server.context.firestore.doc(path)), POLL_OPTIONS)
    .toMatchObject(ACKNOWLEDGED);
});

test("a change of a deleted alert leaves the queue", async ({ server, team, phone }) => {
  await (await acknowledgeOffline(server, phone, team.rep)).delete();

  await phone.launch(team.rep);

  await expect
    .poll(async () => (await phone.storage.adapter.getAllKeys()).join(), POLL_OPTIONS)
    .not.toContain("alertChanges/");
});
