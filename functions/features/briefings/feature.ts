import { getBriefOperation } from "@ringnote/domains/briefings/operations";
import type { Feature } from "../../core/feature";
import { implementOperation } from "../../core/operations";
import { readBrief } from "./readBrief";
import { scheduleReminders } from "./scheduleReminders";
import { sendDueReminders } from "./sendReminders";

export const briefingsFeature: Feature = {
  operations: [
    implementOperation(getBriefOperation, (context, member, { interactionId }) =>
      readBrief(context, member, interactionId),
    ),
  ],
  triggers: [
    { functionName: "processInteraction", collection: "interactions", handle: scheduleReminders },
  ],
  jobs: [{ name: "sendMeetingReminders", run: sendDueReminders, isTimeCritical: true }],
};
