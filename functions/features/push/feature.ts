import type { Feature } from "../../core/feature";
import { processDueReceipts } from "./sendPush";

export const pushFeature: Feature = {
  jobs: [{ name: "sendDuePushes", run: processDueReceipts, isTimeCritical: true }],
};
