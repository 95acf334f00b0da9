import { expect, it } from "vitest";
import type { Alert } from "../../alerts/alert";
import { removeSharedAlerts } from "../../alerts/sharedAlerts";

const buildAlert = (memberId: string, createdAt: number, activityKey: string | null = "email") =>
  ({ id: memberId, memberId, kind: "ready_to_sign", activityKey, createdAt }) as Alert;

const COPIES = [buildAlert("ingrid", 2), buildAlert("sam", 1)];

it("keeps the viewer's own copy of a shared alert", () => {
  expect(removeSharedAlerts(COPIES, "ingrid")).toMatchObject([{ memberId: "ingrid" }]);
});

it("keeps the first copy for a viewer who has none", () => {
  expect(removeSharedAlerts(COPIES, "marcus")).toMatchObject([{ memberId: "sam" }]);
});

it("keeps every alert that has no message, newest first", () => {
  const alerts = [buildAlert("sam", 1, null), buildAlert("ingrid", 2, null)];
  expect(removeSharedAlerts(alerts, "marcus")).toMatchObject([{ id: "ingrid" }, { id: "sam" }]);
});
