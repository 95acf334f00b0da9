import type { Feature } from "../../core/feature";
import { fetchDelayedTextsTrigger, fetchMatchedTextTrigger } from "./fetchMatchedText";

/** `syncMail` runs in `features/polling`. */
export const mailFeature: Feature = {
  triggers: [fetchMatchedTextTrigger, fetchDelayedTextsTrigger],
};
