import { releaseDeviceOperation } from "@ringnote/domains/push/operations";
import type { Feature } from "../../core/feature";
import { implementOperation } from "../../core/operations";
import { getDeviceCollection } from "./pushDocuments";
import { processDueReceipts } from "./sendPush";

export const pushFeature: Feature = {
  operations: [
    implementOperation(releaseDeviceOperation, async (context, _caller, { memberId, deviceId }) => {
      await getDeviceCollection(context, memberId).doc(deviceId).delete();
      return null;
    }),
  ],
  jobs: [{ name: "sendDuePushes", run: processDueReceipts, isTimeCritical: true }],
};
