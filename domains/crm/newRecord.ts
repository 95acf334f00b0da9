import { object, string, type InferType } from "yup";
import { CRM_ID_PATTERN } from "../shared/fields";
import { CRM_RECORD_TYPES } from "./crmRecord";

/** Salesforce's field lengths. */
export const NEW_RECORD_MAX_LENGTHS = {
  firstName: 40,
  lastName: 80,
  company: 255,
  email: 80,
  phone: 40,
} as const;

const TOO_LONG = "validation.tooLong";
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@.]+$/;
const PHONE_PATTERN = /^\D*(\d\D*){3,}$/;

/** The new contact or lead form. Messages are i18n keys, and a blank optional field is `""`. */
export const newRecordSchema = object({
  type: string().oneOf(CRM_RECORD_TYPES).required(),
  firstName: string().trim().max(NEW_RECORD_MAX_LENGTHS.firstName, TOO_LONG).defined(),
  lastName: string()
    .trim()
    .max(NEW_RECORD_MAX_LENGTHS.lastName, TOO_LONG)
    .required("validation.lastNameRequired"),
  /** A lead's company. Salesforce takes a contact's company from `accountId`. */
  company: string()
    .trim()
    .max(NEW_RECORD_MAX_LENGTHS.company, TOO_LONG)
    .defined()
    .when("type", { is: "lead", then: (schema) => schema.required("validation.companyRequired") }),
  accountId: string().matches(CRM_ID_PATTERN).nullable().defined(),
  email: string()
    .trim()
    .lowercase()
    .max(NEW_RECORD_MAX_LENGTHS.email, TOO_LONG)
    .matches(EMAIL_PATTERN, { message: "validation.emailInvalid", excludeEmptyString: true })
    .defined(),
  phone: string()
    .trim()
    .max(NEW_RECORD_MAX_LENGTHS.phone, TOO_LONG)
    .matches(PHONE_PATTERN, { message: "validation.phoneInvalid", excludeEmptyString: true })
    .defined(),
});
export type NewRecord = InferType<typeof newRecordSchema>;

/** True while a contact's form has account search text but no chosen account. */
export const needsAccountChoice = ({ type, company, accountId }: Partial<NewRecord>): boolean =>
  type === "contact" && accountId === null && company?.trim() !== "";
