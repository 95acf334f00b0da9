import { object, string, type InferType } from "yup";
import { ADDRESS_PATTERN } from "../email/address";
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

const PHONE_PATTERN = /^\D*(\d\D*){3,}$/;

/** The new contact or lead form. A blank optional field is `""`. */
export const newRecordSchema = object({
  type: string().oneOf(CRM_RECORD_TYPES).required(),
  firstName: string().trim().max(NEW_RECORD_MAX_LENGTHS.firstName, "text_too_long").defined(),
  lastName: string()
    .trim()
    .max(NEW_RECORD_MAX_LENGTHS.lastName, "text_too_long")
    .required("last_name_required"),
  /** A lead's company. Salesforce takes a contact's company from `accountId`. */
  company: string()
    .trim()
    .max(NEW_RECORD_MAX_LENGTHS.company, "text_too_long")
    .defined()
    .when("type", { is: "lead", then: (schema) => schema.required("company_required") }),
  accountId: string().matches(CRM_ID_PATTERN).nullable().defined(),
  email: string()
    .trim()
    .lowercase()
    .max(NEW_RECORD_MAX_LENGTHS.email, "text_too_long")
    .matches(ADDRESS_PATTERN, { message: "email_invalid", excludeEmptyString: true })
    .defined(),
  phone: string()
    .trim()
    .max(NEW_RECORD_MAX_LENGTHS.phone, "text_too_long")
    .matches(PHONE_PATTERN, { message: "phone_invalid", excludeEmptyString: true })
    .defined(),
});
export type NewRecord = InferType<typeof newRecordSchema>;

/** True while a contact's form has account search text but no chosen account. */
export const needsAccountChoice = ({ type, company, accountId }: Partial<NewRecord>): boolean =>
  type === "contact" && accountId === null && company?.trim() !== "";
