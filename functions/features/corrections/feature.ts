import {
  markAlertWrongOperation,
  restoreAlertOperation,
} from "@ringnote/domains/alerts/operations";
import { markMentionOperation } from "@ringnote/domains/competitors/operations";
import type { Feature } from "../../core/feature";
import { implementOperation } from "../../core/operations";
import { markAlert } from "./markAlert";
import { markMention } from "./markMention";

export const correctionsFeature: Feature = {
  operations: [
    implementOperation(markAlertWrongOperation, (context, member, { alertId }) =>
      markAlert(context, member, alertId, "wrong"),
    ),
    implementOperation(restoreAlertOperation, (context, member, { alertId, state }) =>
      markAlert(context, member, alertId, state),
    ),
    implementOperation(markMentionOperation, (context, member, { mentionId, isWrong }) =>
      markMention(context, member, mentionId, isWrong),
    ),
  ],
};
