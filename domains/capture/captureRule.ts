import { array, boolean, number, object, string, type InferType } from "yup";
import { MAX_DOMAIN_LENGTH } from "../shared/fields";

const timeOfDaySchema = string()
  .required()
  .matches(/^([01]\d|2[0-3]):[0-5]\d$/);

/** `workspaces/{workspaceId}/settings/captureRule`. Admins change it through the server. */
export const captureRuleSchema = object({
  logCalls: boolean().required(),
  logTexts: boolean().required(),
  logEmails: boolean().required(),
  logMeetings: boolean().required(),
  minCallSeconds: number().integer().min(0).max(600).required(),
  businessHoursOnly: boolean().required(),
  hoursStart: timeOfDaySchema,
  hoursEnd: timeOfDaySchema,
  /** When true, a number without a CRM match never opens the post-call prompt. */
  ignorePersonalNumbers: boolean().required(),
  /** Lower-case domains of the team's own email addresses. */
  internalDomains: array(string().required().max(MAX_DOMAIN_LENGTH)).max(50).required(),
});
export type CaptureRule = InferType<typeof captureRuleSchema>;

export const DEFAULT_CAPTURE_RULE: CaptureRule = {
  logCalls: true,
  logTexts: false,
  logEmails: true,
  logMeetings: true,
  minCallSeconds: 10,
  businessHoursOnly: false,
  hoursStart: "08:00",
  hoursEnd: "18:00",
  ignorePersonalNumbers: true,
  internalDomains: [],
};
