import { expect, it } from "vitest";
import type { Alert, AlertView } from "../../alerts/alert";
import { getAlertStatus } from "../../alerts/alertStatus";

const buildAlert = (fields: Partial<Alert>) =>
  ({ memberId: "rep", state: "new", snoozeUntil: null, ...fields }) as Alert;
const ACKNOWLEDGED: AlertView = {
  alertId: "1",
  state: "acknowledged",
  snoozeUntil: null,
  updatedAt: 0,
};

it("reopens a snoozed alert at `snoozeUntil`", () => {
  const alert = buildAlert({ state: "snoozed", snoozeUntil: 100 });
  expect([99, 100].map((now) => getAlertStatus(alert, null, "rep", now).state)).toEqual([
    "snoozed",
    "new",
  ]);
});

it("keeps an alert open for a manager after its owner acknowledges it", () => {
  expect(getAlertStatus(buildAlert({ state: "acknowledged" }), null, "manager", 0).state).toBe(
    "new",
  );
});

it("takes a manager's state from their view", () => {
  expect(getAlertStatus(buildAlert({}), ACKNOWLEDGED, "manager", 0).state).toBe("acknowledged");
});

it.each(["wrong", "resolved"] as const)("lets `%s` override a manager's view", (state) => {
  expect(getAlertStatus(buildAlert({ state }), ACKNOWLEDGED, "manager", 0).state).toBe(state);
});
