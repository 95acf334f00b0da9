import { object, string, type InferType } from "yup";
import { MAX_EMAIL_LENGTH, nullableTextSchema } from "../shared/fields";

export const MAX_EXCLUSION_LABEL_LENGTH = 80;

/** `members/{memberId}/exclusions/{encodeURIComponent(value)}`: a party that is never logged. */
export const exclusionSchema = object({
  type: string()
    .oneOf(["phone", "email", "domain"] as const)
    .required(),
  /** An E.164 number, a lower-case email address or a lower-case domain. */
  value: string().required().max(MAX_EMAIL_LENGTH),
  label: nullableTextSchema.max(MAX_EXCLUSION_LABEL_LENGTH),
});
export type Exclusion = InferType<typeof exclusionSchema>;
