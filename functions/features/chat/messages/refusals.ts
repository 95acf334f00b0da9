import type { OperationError } from "@ringnote/domains/shared/operation";
import { shortenText } from "./format";

const MAX_MESSAGE_LENGTH = 400;

export const UNEXPECTED_ERROR_TEXT = "Something went wrong on our side. Try again.";

/** By `OperationError.reason`. `values.message`, when present, follows the text. */
const REFUSAL_TEXTS: Record<string, string> = {
  account_ambiguous: "Several accounts match. Enter the full name of one, or leave Account blank:",
  account_not_found:
    "No Salesforce account that you can see has that name. Check it, or leave Account blank.",
  chat_disconnected:
    "Ringnote isn’t connected to this Slack workspace. An admin can connect it in the Ringnote app, under More › Team › Slack.",
  chat_unavailable: "Slack didn’t answer Ringnote in time. Try again.",
  chat_user_unlinked:
    "Your Slack account isn’t linked to Ringnote yet.\nJoin your team in the Ringnote app with the email address that you use in Slack, then try again. If the addresses differ, an admin can link you under More › Team.",
  crm_api_disabled:
    "Salesforce doesn’t allow API access for this org. Ask your Salesforce admin to turn on API Enabled.",
  crm_disconnected:
    "Salesforce isn’t connected. An admin can connect it in the Ringnote app, under More › Team.",
  crm_index_incomplete:
    "Ringnote is still importing your Salesforce records. Try again in a minute.",
  crm_limit_reached: "Your Salesforce org has used up its API requests for now. Try again later.",
  crm_refused: "Salesforce said:",
  crm_unavailable: "Salesforce isn’t answering. Try again in a moment.",
  crm_user_unlinked:
    "You aren’t linked to a Salesforce user yet. An admin can link you in the Ringnote app, under More › Team.",
  meeting_not_found: "That meeting was cancelled, or is no longer on your calendar.",
  rate_limited: "That’s a lot of requests at once. Wait a few minutes and try again.",
  record_not_found: "This record is no longer in Salesforce, or isn’t shared with you.",
};

export const getRefusalText = ({ reason, values: { message } }: OperationError): string => {
  const text = REFUSAL_TEXTS[reason] ?? UNEXPECTED_ERROR_TEXT;
  return typeof message === "string" ? `${text} ${shortenText(message, MAX_MESSAGE_LENGTH)}` : text;
};
