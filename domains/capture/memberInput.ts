import { number, object, string, type InferType } from "yup";
import { DIRECTIONS, MAX_SUMMARY_LENGTH, OUTCOMES } from "../interactions/interaction";
import { dateSchema, idSchema, instantSchema, nullableTextSchema } from "../shared/fields";

export const MAX_FEEDBACK_LENGTH = 2000;
export const MAX_MANUAL_DURATION_SEC = 24 * 60 * 60;

/** The post-call sheet and the detail screen. */
export const summaryInputSchema = object({
  summary: string().trim().max(MAX_SUMMARY_LENGTH, "text_too_long").defined(),
  outcome: string().oneOf(OUTCOMES).nullable().defined(),
  /** Kept only with the outcome `follow_up`. */
  followUpDate: dateSchema.nullable().defined(),
});
export type SummaryInput = InferType<typeof summaryInputSchema>;

/** A call or a text that the member logs by hand. */
export const manualEntrySchema = summaryInputSchema.shape({
  /** One UUIDv4 for each opened form, so that a double tap logs once. */
  id: idSchema,
  kind: string()
    .oneOf(["call", "text"] as const)
    .required(),
  direction: string().oneOf(DIRECTIONS).required(),
  counterpartE164: nullableTextSchema,
  startedAt: instantSchema,
  durationSec: number().integer().min(0).max(MAX_MANUAL_DURATION_SEC).required(),
});
export type ManualEntry = InferType<typeof manualEntrySchema>;

export const feedbackTextSchema = string()
  .trim()
  .max(MAX_FEEDBACK_LENGTH, "text_too_long")
  .required("text_required");
