import {
  markAlertWrongOperation,
  restoreAlertOperation,
} from "@ringnote/domains/alerts/operations";
import type { Feature } from "../../core/feature";
import { implementOperation } from "../../core/operations";
import { markAlert } from "./markAlert";

export const alertsFeature: Feature = {
  operations: [
    implementOperation(markAlertWrongOperation, (context, member, { alertId }) =>
      markAlert(context, member, alertId, "wrong"),
    ),
    implementOperation(restoreAlertOperation, (context, member, { alertId, state }) =>
      markAlert(context, member, alertId, state),
    ),
  ],
};
