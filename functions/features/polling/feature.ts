import { syncNowOperation } from "@ringnote/domains/connections/operations";
import type { Feature } from "../../core/feature";
import { implementOperation } from "../../core/operations";
import { requestMemberSync, requestScheduledSyncs } from "./requestSync";
import { syncConnectionTrigger } from "./syncConnection";

export const pollingFeature: Feature = {
  operations: [
    implementOperation(syncNowOperation, async (context, member) => {
      await requestMemberSync(context, member);
      return null;
    }),
  ],
  triggers: [syncConnectionTrigger],
  jobs: [{ name: "requestScheduledSyncs", run: requestScheduledSyncs, isTimeCritical: true }],
};
