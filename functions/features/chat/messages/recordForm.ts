import type { RecordFormValues } from "@ringnote/domains/chat/personText";
import { getRecordName, type CrmRecordType } from "@ringnote/domains/crm/crmRecord";
import { NEW_RECORD_MAX_LENGTHS, newRecordSchema } from "@ringnote/domains/crm/newRecord";
import { deriveId } from "@ringnote/domains/interactions/interactionId";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import { truncateText } from "@ringnote/domains/shared/truncateText";
import type { InputBlock, KnownBlock, ModalView } from "@slack/types";
import { ValidationError } from "yup";
import { buildContext, buildPlainText, type SlackMessage } from "../../../providers/slack/blocks";
import type { SubmissionRequest } from "../../../providers/slack/parseRequest";
import { buildBold, buildEmoji, buildLines, type Line } from "../../../providers/slack/richText";
import { shortenText } from "./format";

const FIELD_NAMES = ["firstName", "lastName", "company", "email", "phone"] as const;
type FieldName = (typeof FIELD_NAMES)[number];

/** `duplicateKey` identifies the values for which the form has shown duplicates. */
type FormMetadata = { type: CrmRecordType; duplicateKey: string | null };

/** Why the form is shown again. */
type FormNotice = { problem?: string; duplicates?: Line[] };

const FIELD_LABELS: Record<FieldName, string> = {
  firstName: "First name",
  lastName: "Last name",
  company: "Company",
  email: "Email",
  phone: "Phone",
};

/** By the reasons of `newRecordSchema`. */
const VALIDATION_TEXTS: Record<string, string> = {
  company_required: "Enter the lead’s company.",
  email_invalid: "Enter an email address like name@company.com.",
  last_name_required: "Enter a last name.",
  phone_invalid: "Enter a phone number, with its area code.",
  text_too_long: "That’s too long. Shorten it to continue.",
};

const INVALID_INPUT_TEXT = "That isn’t valid. Check it and try again.";

const getValuesKey = (values: RecordFormValues): string =>
  deriveId(...FIELD_NAMES.map((name) => values[name]));

const buildInput = (values: RecordFormValues, name: FieldName): InputBlock => {
  const isAccount = name === "company" && values.type === "contact";
  const isRequired = name === "lastName" || (name === "company" && !isAccount);
  const maxLength = NEW_RECORD_MAX_LENGTHS[name];
  return {
    type: "input",
    block_id: name,
    label: buildPlainText(isAccount ? "Account" : FIELD_LABELS[name]),
    optional: !isRequired,
    ...(isAccount && {
      hint: buildPlainText("The name of an account that is already in Salesforce."),
    }),
    element: {
      type: "plain_text_input",
      action_id: name,
      max_length: maxLength,
      ...(values[name] && { initial_value: truncateText(values[name], maxLength) }),
    },
  };
};

const buildView = (
  { type }: RecordFormValues,
  closeLabel: string,
  blocks: KnownBlock[],
): ModalView => ({
  type: "modal",
  title: buildPlainText(`New ${type}`),
  close: buildPlainText(closeLabel),
  blocks,
});

const buildNotice = ({ problem, duplicates }: FormNotice): KnownBlock[] => {
  if (problem) return [buildLines([buildEmoji("warning"), ` ${problem}`])];
  if (!duplicates) return [];
  const lines = duplicates.length > 0 ? duplicates : ["The existing record isn’t shared with you."];
  const title = buildBold(" This person may already be in Salesforce.");
  return [buildLines([buildEmoji("warning"), title], ...lines)];
};

export const buildRecordForm = (values: RecordFormValues, notice: FormNotice = {}): ModalView => {
  const metadata: FormMetadata = {
    type: values.type,
    duplicateKey: notice.duplicates ? getValuesKey(values) : null,
  };
  const inputs = FIELD_NAMES.map((name) => buildInput(values, name));
  return {
    ...buildView(values, "Cancel", [...buildNotice(notice), ...inputs]),
    submit: buildPlainText(notice.duplicates ? "Add anyway" : `Add ${values.type}`),
    private_metadata: JSON.stringify(metadata),
  };
};

/** "Add anyway" applies only to the values whose duplicates the member has seen. */
export const readRecordForm = (
  request: SubmissionRequest,
): { values: RecordFormValues; allowDuplicate: boolean } => {
  const { type, duplicateKey } = JSON.parse(request.metadata) as FormMetadata;
  const entries = FIELD_NAMES.map((name) => [name, request.values[name]?.trim() ?? ""]);
  const values = { type, ...Object.fromEntries(entries) } as RecordFormValues;
  return { values, allowDuplicate: duplicateKey === getValuesKey(values) };
};

/** Returns the error texts by block id, or null when `values` are valid. */
export const validateRecordForm = (values: RecordFormValues): Record<string, string> | null => {
  try {
    newRecordSchema.validateSync({ ...values, accountId: null }, { abortEarly: false });
    return null;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return Object.fromEntries(
      error.inner.map(({ path, message }) => [
        path,
        VALIDATION_TEXTS[message] ?? INVALID_INPUT_TEXT,
      ]),
    );
  }
};

export const buildProgressView = (values: RecordFormValues): ModalView =>
  buildView(values, "Close", [
    buildLines(["Adding ", buildBold(shortenText(getRecordName(values))), " to Salesforce…"]),
    buildContext("If you close this, Ringnote sends you the result in a direct message."),
  ]);

export const buildCreatedView = (values: RecordFormValues, recordLine: Line): ModalView =>
  buildView(values, "Done", [
    buildLines([buildEmoji("white_check_mark"), buildBold(" Added to Salesforce")], recordLine),
  ]);

/** Returns the text of `view` for a member who closed it. A form's values are kept, to paste again. */
export const buildClosedFormMessage = (values: RecordFormValues, view: ModalView): SlackMessage => {
  const name = shortenText(getRecordName(values));
  const blocks = view.blocks.filter(({ type }) => type !== "input") as KnownBlock[];
  if (!view.submit) return { text: `${name} was added to Salesforce`, blocks };
  const text = `${name} wasn’t added to Salesforce.`;
  const details = joinDetails(
    ...[values.company, values.email, values.phone].map((value) => shortenText(value)),
  );
  return { text, blocks: [buildLines([buildBold(text)], details), ...blocks] };
};
