import { object, string, type InferType } from "yup";
import { nullableTextSchema } from "../shared/fields";

/** `members/{memberId}/exclusions/{encodeURIComponent(value)}`: a party that is never logged. */
export const exclusionSchema = object({
  type: string()
    .oneOf(["phone", "email", "domain"] as const)
    .required(),
  /** An E.164 number, a lower-case email address or a lower-case domain. */
  value: string().required().max(254),
  label: nullableTextSchema.max(80),
});
export type Exclusion = InferType<typeof exclusionSchema>;
