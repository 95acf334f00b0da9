import { disconnectAccountOperation } from "@ringnote/domains/connections/operations";
import type { Feature } from "../../core/feature";
import { implementOperation } from "../../core/operations";
import { disconnectAccount } from "./disconnectAccount";
import { processExclusionTrigger } from "./markSettingsChanged";

export const connectionsFeature: Feature = {
  operations: [
    implementOperation(disconnectAccountOperation, async (context, member, { services }) => {
      await disconnectAccount(context, member, services);
      return null;
    }),
  ],
  memberTriggers: [processExclusionTrigger],
};
