import { getBriefOperation } from "@ringnote/domains/briefings/operations";
import type { Feature } from "../../core/feature";
import { implementOperation } from "../../core/operations";
import { readBrief } from "./readBrief";

export const briefingsFeature: Feature = {
  operations: [
    implementOperation(getBriefOperation, (context, member, { interactionId }) =>
      readBrief(context, member, interactionId),
    ),
  ],
};
