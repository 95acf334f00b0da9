import { number, string, type NumberSchema, type StringSchema } from "yup";

/** A Firestore document id or a Salesforce record id. */
export const idSchema = string()
  .required()
  .matches(/^[\w-]{1,128}$/);

export const CRM_ID_PATTERN = /^\w{15,18}$/;

export const MAX_EMAIL_LENGTH = 254;
export const MAX_DOMAIN_LENGTH = 253;

/** Epoch milliseconds, the format of every stored instant. */
export const instantSchema = number().integer().required();

/** A calendar date as `yyyy-MM-dd`. */
export const dateSchema = string()
  .required()
  .matches(/^\d{4}-\d{2}-\d{2}$/);

export const nullableTextSchema: StringSchema<string | null> = string().nullable().defined();
export const nullableInstantSchema: NumberSchema<number | null> = number().nullable().defined();
