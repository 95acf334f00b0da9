import { getDeviceCollection } from "@ringnote/functions/features/push/pushDocuments";
import { expect } from "vitest";
import { createTestPhone, type TestPhone } from "../support/createTestPhone";
import { test as serverTest } from "../support/serverFixtures";

const POLL_OPTIONS = { timeout: 30_000 };

const test = serverTest
  .extend<{ phone: TestPhone }>({
    phone: async ({ server, team }, use) => {
      const phone = await createTestPhone(server, { pushToken: "token" });
      await phone.launch(team.rep);
      await use(phone);
      await phone.stop();
    },
  })
  .extend("listTokens", ({ server }) => async (member: { id: string }) => {
    const { docs } = await getDeviceCollection(server.context, member.id).get();
    return docs.map((document) => document.get("token"));
  });

const signOut = (phone: TestPhone) => phone.runtime.adapters.firebase.auth.signOut();

test("the push token stays registered across a restart", async ({ team, phone, listTokens }) => {
  await phone.launch(team.rep);

  expect(await listTokens(team.rep)).toEqual(["token"]);
});

test("a sign-out removes the push token", async ({ team, phone, listTokens }) => {
  await signOut(phone);

  await expect.poll(() => listTokens(team.rep), POLL_OPTIONS).toEqual([]);
});

test("an offline sign-out removes the push token at the reconnect", async ({
  team,
  phone,
  listTokens,
}) => {
  phone.setOnline(false);
  await signOut(phone);

  phone.setOnline(true);

  await expect.poll(() => listTokens(team.rep), POLL_OPTIONS).toEqual([]);
});

test("after an offline sign-out and a restart, only the next member has the token", async ({
  team,
  phone,
  listTokens,
}) => {
  phone.setOnline(false);
  await signOut(phone);
  await phone.kill();
  phone.setOnline(true);

  await phone.launch(team.secondRep);

  await expect.poll(() => listTokens(team.rep), POLL_OPTIONS).toEqual([]);
  expect(await listTokens(team.secondRep)).toEqual(["token"]);
});
