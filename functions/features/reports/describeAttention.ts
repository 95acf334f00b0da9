import type { AttentionFigures } from "@ringnote/domains/reports/report";
import { formatCount } from "../../core/formatCount";

/** Returns one phrase for each kind of item in `attention`, addressed to the member `recipientId`. */
export const describeAttention = (
  { waitingCount, newLeadCount, slowMembers }: AttentionFigures,
  recipientId: string,
): string[] => {
  const slowTeammateCount = slowMembers.filter(({ memberId }) => memberId !== recipientId).length;
  return [
    waitingCount > 0 && `${formatCount(waitingCount, "customer")} waiting for a reply`,
    newLeadCount > 0 && `${formatCount(newLeadCount, "new lead")} untouched`,
    slowTeammateCount > 0 && `${formatCount(slowTeammateCount, "rep")} less active than usual`,
    slowTeammateCount < slowMembers.length && "Your activity is under half of a usual week",
  ].filter((phrase) => phrase !== false);
};
