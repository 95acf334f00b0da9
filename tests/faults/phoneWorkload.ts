import { randomUUID } from "node:crypto";
import type { SimpleFaker } from "@faker-js/faker";
import type { Member } from "@ringnote/domains/accounts/member";
import type { TestPhone } from "../support/createTestPhone";
import {
  CALL_DURATION_OFFSET_SEC,
  formatContent,
  formatSummaryTag,
  getInteractionSerial,
  NO_SUMMARY,
} from "./oracle";
import type { Scenario } from "./scenario";

export const UNKNOWN_NUMBER = "+12125559999";

const FOLLOW_UP_DATES = [null, null, "2040-01-05", "2040-02-06"];

/** Runs one action of the app, and resolves to true if the app confirmed it. */
export type ActionRunner = (action: () => Promise<unknown>) => Promise<boolean>;

/** What one member does with their phone. Each step updates the scenario's expectations. */
export const createPhoneWorkload = (
  scenario: Scenario,
  { member, phone, random }: { member: Member; phone: TestPhone; random: SimpleFaker },
  runAction: ActionRunner,
) => {
  const { helpers } = random;
  let editCount = 0;

  const addRow = async (kind: "call" | "text", phoneNumber: string, serial: number) => {
    const { addCall, addText, requestScan } = phone.device;
    const row = { phoneNumber, isSilent: true };
    await (kind === "call"
      ? addCall({ ...row, durationSec: CALL_DURATION_OFFSET_SEC + serial })
      : addText({ ...row, body: formatContent(serial) }));
    // Android does not wake the app for every row.
    if (random.datatype.boolean(0.3)) await runAction(requestScan);
  };

  /** The member submits the form again, with the same id, until the app confirms it. */
  const unconfirmedEntries: (() => Promise<unknown>)[] = [];
  const submitManualEntries = async () => {
    for (const submit of unconfirmedEntries.splice(0)) {
      if (!(await runAction(submit))) unconfirmedEntries.push(submit);
    }
  };

  return {
    submitManualEntries,

    addCustomerRow: (kind: "call" | "text") => {
      const { recordId, phoneE164 } = helpers.arrayElement(scenario.customers);
      const { serial } = scenario.addExpectation({ kind, state: "logged", recordId });
      return addRow(kind, phoneE164, serial);
    },

    addPersonalRow: () => {
      const kind = helpers.arrayElement(["call", "text"] as const);
      const phoneE164 = helpers.arrayElement([UNKNOWN_NUMBER, scenario.excludedCustomer.phoneE164]);
      const { serial } = scenario.addExpectation({ kind, state: "personal", recordId: null });
      return addRow(kind, phoneE164, serial);
    },

    logManualCall: () => {
      const { recordId, phoneE164 } = scenario.manualCustomer;
      const { serial } = scenario.addExpectation({ kind: "call", state: "logged", recordId });
      const entry = {
        id: randomUUID(),
        kind: "call",
        direction: "outbound",
        counterpartE164: phoneE164,
        startedAt: phone.getTime(),
        durationSec: CALL_DURATION_OFFSET_SEC + serial,
        summary: formatContent(serial),
        outcome: null,
        followUpDate: null,
      } as const;
      unconfirmedEntries.push(() => phone.activity.logManually(entry, null));
      return submitManualEntries();
    },

    /** Saves a new summary on one of the listed rows, of any kind. */
    editSummary: async () => {
      const position = random.number.float();
      const followUpDate = helpers.arrayElement(FOLLOW_UP_DATES);
      const editableRows = [...phone.getState().rowsById.values()].flatMap((row) => {
        const expectation = scenario.expectations[getInteractionSerial(row)];
        return expectation?.state === "logged" ? [{ id: row.id, expectation }] : [];
      });
      const selected = editableRows[Math.floor(position * editableRows.length)];
      if (!selected) return;

      const { serial, summariesByMemberId } = selected.expectation;
      editCount += 1;
      const tag = formatSummaryTag(member.id, editCount);
      const isConfirmed = await runAction(() =>
        phone.activity.saveSummary(selected.id, {
          summary: `${formatContent(serial)} ${tag}`,
          outcome: followUpDate ? "follow_up" : "connected",
          followUpDate,
        }),
      );
      const earlier = isConfirmed ? [] : (summariesByMemberId.get(member.id) ?? [NO_SUMMARY]);
      summariesByMemberId.set(member.id, [...earlier, { tag, followUpDate }]);
    },

    getEditCount: () => editCount,
  };
};
