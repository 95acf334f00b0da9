import type { AttentionFigures } from "@ringnote/domains/reports/report";

const countNoun = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? "" : "s"}`;

/** Returns one phrase for each kind of item in `attention`, addressed to the member `readerId`. */
export const describeAttention = (
  { waitingCount, newLeadCount, slowMembers }: AttentionFigures,
  readerId: string,
): string[] => {
  const slowTeammateCount = slowMembers.filter(({ memberId }) => memberId !== readerId).length;
  return [
    waitingCount > 0 && `${countNoun(waitingCount, "customer")} waiting for a reply`,
    newLeadCount > 0 && `${countNoun(newLeadCount, "new lead")} untouched`,
    slowTeammateCount > 0 && `${countNoun(slowTeammateCount, "rep")} less active than usual`,
    slowTeammateCount < slowMembers.length && "Your activity is under half of a usual week",
  ].filter((phrase) => phrase !== false);
};
