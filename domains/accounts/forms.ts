import { isSupportedCountry, type CountryCode } from "libphonenumber-js";
import { boolean, mixed, object, string, type InferType } from "yup";
import { INVITE_CODE_LENGTH, normalizeInviteCode } from "./inviteCode";

// Each validation message is the key of a user-facing string.

export const MAX_NAME_LENGTH = 80;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;
const MAX_INVITE_TEXT_LENGTH = 1000;
const MAX_TIMEZONE_LENGTH = 64;

const isValidTimezone = (timezone: string): boolean => {
  try {
    new Intl.DateTimeFormat("en", { timeZone: timezone });
    return true;
  } catch {
    return false;
  }
};

const emailSchema = string()
  .trim()
  .lowercase()
  .required("errors.email_required")
  .max(MAX_EMAIL_LENGTH, "errors.email_invalid")
  .email("errors.email_invalid");

const displayNameSchema = string()
  .trim()
  .required("errors.display_name_required")
  .max(MAX_NAME_LENGTH, "errors.name_too_long");

const regionSchema = mixed<CountryCode>(
  (value): value is CountryCode => typeof value === "string" && isSupportedCountry(value),
).required();

export const signInFormSchema = object({
  email: emailSchema,
  password: string().required("errors.password_required"),
});
export type SignInForm = InferType<typeof signInFormSchema>;

export const createAccountFormSchema = object({
  displayName: displayNameSchema,
  email: emailSchema,
  password: string()
    .required("errors.password_too_short")
    .min(MIN_PASSWORD_LENGTH, "errors.password_too_short")
    .max(MAX_PASSWORD_LENGTH, "errors.password_too_long"),
});
export type CreateAccountForm = InferType<typeof createAccountFormSchema>;

export const resetPasswordFormSchema = object({ email: emailSchema });

/** The fields of a Member that describe the person. */
export const profileSchema = object({
  displayName: displayNameSchema,
  timezone: string()
    .required()
    .max(MAX_TIMEZONE_LENGTH)
    .test("timezone", "errors.invalid_input", isValidTimezone),
  region: regionSchema,
});
export type Profile = InferType<typeof profileSchema>;

export const workspaceSettingsSchema = object({
  name: string()
    .trim()
    .required("errors.workspace_name_required")
    .max(MAX_NAME_LENGTH, "errors.name_too_long"),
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

export const joinWorkspaceFormSchema = object({
  code: string()
    .required("errors.invite_code_required")
    .max(MAX_INVITE_TEXT_LENGTH, "errors.invite_code_malformed")
    .test(
      "length",
      "errors.invite_code_malformed",
      (text) => !text || normalizeInviteCode(text).length === INVITE_CODE_LENGTH,
    ),
});
export type JoinWorkspaceForm = InferType<typeof joinWorkspaceFormSchema>;
