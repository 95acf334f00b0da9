import type { Feature } from "../../core/feature";
import { fetchDelayedTextsTrigger, fetchMatchedTextTrigger } from "./fetchMatchedText";

/** `syncMail` runs in the poll fan-out of `features/connections`. */
export const mailFeature: Feature = {
  triggers: [fetchMatchedTextTrigger, fetchDelayedTextsTrigger],
};
