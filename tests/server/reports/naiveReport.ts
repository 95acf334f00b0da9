import type { Member } from "@ringnote/domains/accounts/member";
import type { Interaction } from "@ringnote/domains/interactions/interaction";
import type { DateRange } from "@ringnote/domains/shared/dateRange";
import { DAY_MS } from "@ringnote/domains/shared/durations";

const WEIGHTS = { call: 3, meeting: 4, email: 1, text: 1 };

const getKey = ({ id, sharedKey }: Interaction) => sharedKey ?? id;

const keepFirstOfEachKey = (items: Interaction[]) =>
  items.filter(
    (item, index) => items.findIndex((other) => getKey(other) === getKey(item)) === index,
  );

const getMedian = (values: number[]) => {
  const sorted = [...values].sort((first, second) => first - second);
  const middle = (sorted.length - 1) / 2;
  return sorted.length === 0
    ? null
    : (sorted[Math.floor(middle)]! + sorted[Math.ceil(middle)]!) / 2;
};

/** Computes each figure straight from its definition, sharing no code with the reports. */
export const createNaiveReport = (interactions: Interaction[], members: Member[], now: number) => {
  const counted = interactions.filter(
    ({ teamVisible, syncState, kind, startedAt, durationSec }) =>
      teamVisible &&
      syncState !== "ignored" &&
      startedAt + (kind === "meeting" ? durationSec * 1000 : 0) <= now,
  );
  const getDate = ({ memberId, startedAt }: Interaction) =>
    new Date(startedAt).toLocaleDateString("sv", {
      timeZone: members.find(({ id }) => id === memberId)!.timezone,
    });
  const dates = new Map(counted.map((item) => [item, getDate(item)]));

  const select = (memberIds: string[], { firstDate, lastDate }: DateRange) =>
    counted.filter(
      (item) =>
        memberIds.includes(item.memberId) &&
        dates.get(item)! >= firstDate &&
        dates.get(item)! <= lastDate,
    );

  const getResponseMs = (reply: Interaction) => {
    const waitsMs = counted
      .filter(
        ({ kind, direction }) =>
          direction === "missed" || (direction === "inbound" && ["email", "text"].includes(kind)),
      )
      .filter(
        (request) =>
          reply.recordIds.includes(request.recordIds[0]!) && request.startedAt < reply.startedAt,
      )
      .filter(
        (request) =>
          !counted.some(
            ({ direction, recordIds, startedAt }) =>
              direction === "outbound" &&
              recordIds.includes(request.recordIds[0]!) &&
              startedAt > request.startedAt &&
              startedAt < reply.startedAt,
          ),
      )
      .map((request) => reply.startedAt - request.startedAt)
      .filter((waitMs) => waitMs <= 30 * DAY_MS);
    return waitsMs.length > 0 ? [Math.max(...waitsMs)] : [];
  };

  return {
    select,
    getMedianResponseMs: (memberIds: string[], range: DateRange) =>
      getMedian(
        keepFirstOfEachKey(
          select(memberIds, range).filter(({ direction }) => direction === "outbound"),
        ).flatMap(getResponseMs),
      ),
    getAccountScore: (memberIds: string[], range: DateRange, accountId: string) =>
      keepFirstOfEachKey(
        select(memberIds, range).filter((item) => item.accountId === accountId),
      ).reduce((score, { kind }) => score + WEIGHTS[kind], 0),
  };
};
