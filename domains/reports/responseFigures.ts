import { groupBy, median, orderBy, uniqBy } from "es-toolkit";
import type { DateRange } from "../shared/dateRange";
import type { ResponseFigures } from "./report";
import { createRangeTest, toReportMember, type ReportInput } from "./reportInput";
import type { Response } from "./responses";

/** Returns the responses that the reported members sent in `range`. */
export const selectResponses = (
  input: ReportInput,
  responses: Response[],
  range: DateRange,
): Response[] => {
  const isInRange = createRangeTest(input.members, range);
  return responses.filter(({ reply }) => isInRange(reply.memberId, reply.startedAt));
};

/** Keeps one response of those that several members share. */
export const dropSharedResponses = (responses: Response[]): Response[] =>
  uniqBy(responses, ({ reply }) => reply.activityKey);

const getMedianMs = (responses: Response[]): number | null =>
  responses.length === 0 ? null : median(responses.map(({ durationMs }) => durationMs));

export const computeResponseFigures = (
  input: ReportInput,
  responses: Response[],
): ResponseFigures => {
  const current = selectResponses(input, responses, input.period.current);
  const previous = selectResponses(input, responses, input.period.previous);
  const distinct = dropSharedResponses(current);
  const responsesByMember = groupBy(current, ({ reply }) => reply.memberId);

  const members = input.members.flatMap((member) => {
    const ownResponses = responsesByMember[member.id] ?? [];
    const medianMs = getMedianMs(ownResponses);
    return medianMs === null
      ? []
      : [{ ...toReportMember(member), count: ownResponses.length, medianMs }];
  });

  return {
    count: distinct.length,
    medianMs: getMedianMs(distinct),
    previousMedianMs: getMedianMs(dropSharedResponses(previous)),
    members: orderBy(members, ["medianMs"], ["desc"]),
  };
};
