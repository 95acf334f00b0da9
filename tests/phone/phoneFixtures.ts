import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import {
  getCaptureRuleReference,
  getInteractionCollection,
  readDocuments,
} from "@ringnote/functions/core/documents";
import type { FakeCall } from "@ringnote/dev/device/createFakePhoneHistory";
import { vi } from "vitest";
import { createTestPhone, type TestPhone } from "../support/createTestPhone";
import { test as serverTest } from "../support/serverFixtures";

export const PRIYA = CUSTOMERS.priya;
export const UNKNOWN_NUMBER = "+14155550177";

export const createSummary = (summary: string) => ({ summary, outcome: null, followUpDate: null });

/** Ends a call, by default with Priya, and returns its row. */
export const endCall = async (phone: TestPhone, call: Partial<FakeCall> = {}) => {
  const knownIds = new Set(phone.getState().rowsById.keys());
  await phone.device.addCall({ phoneNumber: PRIYA.phone, ...call });
  return phone.waitForState(({ rowsById }) =>
    [...rowsById.values()].find(({ id }) => !knownIds.has(id)),
  );
};

/** `phone` is the rep's Android phone in a team that has connected Salesforce. */
export const test = serverTest
  .extend<{ phone: TestPhone }>({
    phone: async ({ server, team, crm: _crm }, use) => {
      const phone = await createTestPhone(server);
      await phone.launch(team.rep);
      await use(phone);
      await phone.stop();
    },
  })
  .extend(
    "listUploads",
    ({ server, team }) =>
      () =>
        readDocuments(getInteractionCollection(server.context, team.workspaceId)),
  )
  /** Resolves once the phone has received the rule. */
  .extend("setLogTexts", ({ server, team, phone }) => async (logTexts: boolean) => {
    await getCaptureRuleReference(server.context, team.workspaceId).update({ logTexts });
    await vi.waitUntil(
      () => phone.runtime.session.getState().membership?.captureRule.logTexts === logTexts,
      30_000,
    );
  })
  /** Lets the phone upload and the server sync, and returns the Tasks that Ringnote created. */
  .extend("syncTasks", ({ server, crm, phone }) => async () => {
    await phone.activity.refresh();
    await server.runTriggers();
    return crm.org.listRecords("Task").filter((task) => task.Interaction_Id__c);
  });
