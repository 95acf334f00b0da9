import { SERVER_FIELD_DEFAULTS } from "@ringnote/domains/interactions/interaction";
import { doc, setDoc, updateDoc, type DocumentData } from "firebase/firestore";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { buildCall, INTERACTION_ID } from "./accessTable";
import {
  buildMemberDocument,
  CAPTURE_AFTER,
  createRulesEnvironment,
  isAllowed,
  WORKSPACE_PATH,
  type RulesEnvironment,
} from "./rulesEnvironment";

let rules: RulesEnvironment;

beforeAll(async () => {
  rules = await createRulesEnvironment();
});
afterAll(() => rules.stop());

const canOwnerCreate = async (path: string, data: DocumentData) => {
  await rules.writeAsServer(path, null);
  return isAllowed(setDoc(doc(rules.clients.owner, path), data));
};

const canOwnerUpdate = async (path: string, stored: DocumentData, update: DocumentData) => {
  await rules.writeAsServer(path, stored);
  return isAllowed(updateDoc(doc(rules.clients.owner, path), update));
};

describe("a member's own document", () => {
  const canUpdate = (update: DocumentData) =>
    canOwnerUpdate("members/owner", buildMemberDocument("owner", "rep"), update);

  it.each([
    { timezone: "America/Argentina/Buenos_Aires" },
    { region: "GB" },
    { mutedNotifications: ["competitor_mention", "daily_summary"] },
    { quietHoursEnabled: false },
  ])("accepts %j", async (update) => {
    expect(await canUpdate(update)).toBe(true);
  });

  it.each([
    { role: "admin" },
    { plan: "enterprise" },
    { workspaceId: "tessel" },
    { email: "dana@fernhill.example" },
    { crmUserId: "005000000000001" },
    { chatUserId: "U1" },
    { captureAfter: 0 },
    { displayName: "" },
    { region: "Britain" },
    { mutedNotifications: ["unknown"] },
  ])("refuses %j", async (update) => {
    expect(await canUpdate(update)).toBe(false);
  });

  it("cannot be created by a user without a workspace", async () => {
    const reference = doc(rules.clients.removed, "members/removed");

    expect(await isAllowed(setDoc(reference, buildMemberDocument("removed", "rep")))).toBe(false);
  });
});

it("refuses a plan field on the workspace from an admin", async () => {
  await rules.writeAsServer(WORKSPACE_PATH, { name: "Fernhill" });
  const reference = doc(rules.clients.admin, WORKSPACE_PATH);

  expect(await isAllowed(updateDoc(reference, { plan: "enterprise" }))).toBe(false);
});

describe("an interaction", () => {
  const path = `${WORKSPACE_PATH}/interactions/${INTERACTION_ID}`;
  const call = buildCall("owner");
  const canCreate = (fields: DocumentData) => canOwnerCreate(path, { ...call, ...fields });
  const canUpdate = (update: DocumentData, stored: DocumentData = call) =>
    canOwnerUpdate(path, stored, { revision: 2, ...update });

  it.each(Object.keys(SERVER_FIELD_DEFAULTS))("refuses a client's value for %s", async (field) => {
    const forgery = { [field]: "forged" };

    expect([await canCreate(forgery), await canUpdate(forgery)]).toEqual([false, false]);
  });

  it.each([
    { syncState: "synced" },
    { syncState: "failed" },
    { memberId: "rep" },
    { kind: "email" },
    { plan: "enterprise" },
    { nextAttemptAt: null },
    { outcome: "won" },
  ])("refuses %j", async (fields) => {
    expect([await canCreate(fields), await canUpdate(fields)]).toEqual([false, false]);
  });

  it("accepts a summary of 4,000 characters", async () => {
    expect(await canCreate({ summary: "é".repeat(4000) })).toBe(true);
  });

  it("refuses a summary of 4,001 characters", async () => {
    expect(await canCreate({ summary: "a".repeat(4001) })).toBe(false);
  });

  it("refuses a start before the member's captureAfter", async () => {
    expect(await canCreate({ startedAt: CAPTURE_AFTER - 1 })).toBe(false);
  });

  it("refuses an edit that does not increase the revision", async () => {
    expect(await canUpdate({ summary: "Stale", revision: 1 })).toBe(false);
  });

  it("refuses a replayed create over a synced document", async () => {
    await rules.writeAsServer(path, { ...call, syncState: "synced", crmActivityId: "00T1" });

    expect(await isAllowed(setDoc(doc(rules.clients.owner, path), call))).toBe(false);
  });

  it("refuses a new start time for a meeting from the calendar", async () => {
    const meeting = { ...call, kind: "meeting", source: "calendar" };

    expect(await canUpdate({ startedAt: CAPTURE_AFTER + 1 }, meeting)).toBe(false);
  });
});

describe("an alert", () => {
  const path = `${WORKSPACE_PATH}/alerts/alert`;
  const alert = { memberId: "owner", severity: "low", state: "new", snoozeUntil: null };

  it("can be snoozed by its owner", async () => {
    expect(await canOwnerUpdate(path, alert, { state: "snoozed", snoozeUntil: 1 })).toBe(true);
  });

  it.each([{ severity: "high" }, { state: "wrong" }, { memberId: "rep" }])(
    "refuses %j",
    async (update) => {
      expect(await canOwnerUpdate(path, alert, update)).toBe(false);
    },
  );
});

it("refuses feedback of 2,001 characters", async () => {
  const feedback = { id: "long", memberId: "owner", text: "a".repeat(2001), createdAt: 1 };

  expect(await canOwnerCreate(`${WORKSPACE_PATH}/feedback/long`, feedback)).toBe(false);
});
