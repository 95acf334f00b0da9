import { isSupportedCountry, type CountryCode } from "libphonenumber-js/max";
import { boolean, mixed, object, string, type InferType } from "yup";
import { DEFAULT_CAPTURE_RULE } from "../capture/captureRule";
import { MAX_EMAIL_LENGTH } from "../shared/fields";
import { isValidTimezone } from "../shared/localTime";
import { INVITE_CODE_LENGTH, normalizeInviteCode } from "./inviteCode";

export const MAX_NAME_LENGTH = 80;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_INVITE_TEXT_LENGTH = 1000;
const MAX_TIMEZONE_LENGTH = 64;

const emailSchema = string()
  .trim()
  .lowercase()
  .required("email_required")
  .max(MAX_EMAIL_LENGTH, "email_invalid")
  .email("email_invalid");

export const displayNameSchema = string()
  .trim()
  .required("display_name_required")
  .max(MAX_NAME_LENGTH, "name_too_long");

const regionSchema = mixed<CountryCode>(
  (value): value is CountryCode => typeof value === "string" && isSupportedCountry(value),
).required();

export const signInFormSchema = object({
  email: emailSchema,
  password: string().required("password_required"),
});
export type SignInForm = InferType<typeof signInFormSchema>;

export const createAccountFormSchema = object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: string()
    .required("password_too_short")
    .min(MIN_PASSWORD_LENGTH, "password_too_short")
    .max(MAX_PASSWORD_LENGTH, "password_too_long"),
});
export type CreateAccountForm = InferType<typeof createAccountFormSchema>;

export const resetPasswordFormSchema = object({ email: emailSchema });

/** The fields of a Member that describe the person. */
export const profileSchema = object({
  displayName: displayNameSchema,
  timezone: string()
    .required()
    .max(MAX_TIMEZONE_LENGTH)
    .test("timezone", "invalid_input", isValidTimezone),
  region: regionSchema,
});
export type Profile = InferType<typeof profileSchema>;

export const workspaceNameSchema = string()
  .trim()
  .required("workspace_name_required")
  .max(MAX_NAME_LENGTH, "name_too_long");

export const workspaceSettingsSchema = object({
  name: workspaceNameSchema,
  reviewBeforeCreate: boolean().required(),
  importHistory: boolean().required(),
});
export type WorkspaceSettings = InferType<typeof workspaceSettingsSchema>;

export const newWorkspaceFormSchema = workspaceSettingsSchema.shape({
  logCalls: boolean().required(),
  logTexts: boolean().required(),
  logEmails: boolean().required(),
  logMeetings: boolean().required(),
});
export type NewWorkspaceForm = InferType<typeof newWorkspaceFormSchema>;

export const DEFAULT_WORKSPACE_FORM: NewWorkspaceForm = {
  name: "",
  logCalls: DEFAULT_CAPTURE_RULE.logCalls,
  logTexts: DEFAULT_CAPTURE_RULE.logTexts,
  logEmails: DEFAULT_CAPTURE_RULE.logEmails,
  logMeetings: DEFAULT_CAPTURE_RULE.logMeetings,
  importHistory: true,
  reviewBeforeCreate: true,
};

export const joinWorkspaceFormSchema = object({
  code: string()
    .required("invite_code_required")
    .max(MAX_INVITE_TEXT_LENGTH, "invite_code_malformed")
    .test(
      "length",
      "invite_code_malformed",
      (text) => !text || normalizeInviteCode(text).length === INVITE_CODE_LENGTH,
    ),
});
export type JoinWorkspaceForm = InferType<typeof joinWorkspaceFormSchema>;
