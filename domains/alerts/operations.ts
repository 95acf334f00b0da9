import { object, string } from "yup";
import { idSchema } from "../shared/fields";
import type { Operation } from "../shared/operation";
import { VIEW_STATES, type AlertView } from "./alert";

/** Marks an alert wrong for the whole team. A competitor's counts lose the mention. */
export const markAlertWrongOperation: Operation<{ alertId: string }, null> = {
  name: "markAlertWrong",
  access: "member",
  inputSchema: object({ alertId: idSchema }),
};

/** Undoes `markAlertWrongOperation` and returns the alert to `state`. */
export const restoreAlertOperation: Operation<
  { alertId: string; state: AlertView["state"] },
  null
> = {
  name: "restoreAlert",
  access: "member",
  inputSchema: object({ alertId: idSchema, state: string().oneOf(VIEW_STATES).required() }),
};
