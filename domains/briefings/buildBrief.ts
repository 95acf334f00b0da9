import { orderBy, uniqBy } from "es-toolkit";
import type { Alert } from "../alerts/alert";
import { getRecordName } from "../crm/crmRecord";
import type { HistoryEntry, RecordDetail } from "../crm/recordDetail";
import type { Interaction } from "../interactions/interaction";
import { truncateText } from "../shared/truncateText";
import { toAgendaMeeting, type Brief, type BriefAttendee } from "./brief";

export const MAX_HISTORY_COUNT = 5;
const MAX_OPPORTUNITY_COUNT = 5;
const MAX_ALERT_COUNT = 3;
const MAX_SUMMARY_PREVIEW_LENGTH = 300;

const getId = ({ id }: { id: string }): string => id;

/** A brief shows the start of a summary, and the phone stores many briefs. */
const shortenSummary = (entry: HistoryEntry): HistoryEntry => ({
  ...entry,
  summary: entry.summary && truncateText(entry.summary, MAX_SUMMARY_PREVIEW_LENGTH),
});

/** The matched records first, among them one that the member chose, then the other guests. */
const listAttendees = ({ participants }: Interaction, details: RecordDetail[]): BriefAttendee[] => {
  const records = details.map(({ record }) => record);
  const otherGuests = participants.filter(
    ({ email, recordId }) =>
      !records.some((record) => record.id === recordId || record.emails.includes(email)),
  );
  return [
    ...details.map(({ record, history: [latest] }) => ({
      email: record.emails[0] ?? null,
      name: getRecordName(record),
      recordId: record.id,
      record,
      lastInteraction: latest
        ? { kind: latest.kind, direction: latest.direction, occurredAt: latest.occurredAt }
        : null,
    })),
    ...otherGuests.map(({ email, name, recordId }) => ({
      email,
      name: name ?? email,
      recordId,
      record: null,
      lastInteraction: null,
    })),
  ];
};

/** `recordDetails` are those of the meeting's records, in the order of its `recordIds`. */
export const buildBrief = (
  meeting: Interaction,
  recordDetails: RecordDetail[],
  alerts: Alert[],
): Brief => {
  const details = recordDetails.map((detail) => ({
    ...detail,
    history: detail.history.filter(({ id }) => id !== meeting.id && id !== meeting.crmActivityId),
  }));
  const history = uniqBy(
    details.flatMap((detail) => detail.history),
    getId,
  );
  const opportunities = uniqBy(
    details.flatMap((detail) => detail.opportunities),
    getId,
  );

  return {
    meeting: toAgendaMeeting(meeting),
    attendees: listAttendees(meeting, details),
    history: orderBy(history, ["occurredAt"], ["desc"])
      .slice(0, MAX_HISTORY_COUNT)
      .map(shortenSummary),
    isHistoryComplete: details.every(({ isHistoryComplete }) => isHistoryComplete),
    opportunities: orderBy(
      opportunities,
      [({ id }) => Number(id === meeting.opportunityId)],
      ["desc"],
    ).slice(0, MAX_OPPORTUNITY_COUNT),
    alerts: orderBy(uniqBy(alerts, getId), ["createdAt"], ["desc"]).slice(0, MAX_ALERT_COUNT),
  };
};
