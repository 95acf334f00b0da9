import type { Feature } from "../../core/feature";
import { scheduleReminders } from "./scheduleReminders";
import { sendDueReminders } from "./sendReminders";

export const remindersFeature: Feature = {
  triggers: [
    { functionName: "processInteraction", collection: "interactions", handle: scheduleReminders },
  ],
  jobs: [{ name: "sendMeetingReminders", run: sendDueReminders, isTimeCritical: true }],
};
