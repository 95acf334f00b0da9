import { MAX_EXCERPT_LENGTH, type Alert } from "@ringnote/domains/alerts/alert";
import type { AgendaMeeting, Brief, BriefAttendee } from "@ringnote/domains/briefings/brief";
import { MAX_HISTORY_COUNT } from "@ringnote/domains/briefings/buildBrief";
import { getRecordName, type CrmRecord } from "@ringnote/domains/crm/crmRecord";
import type { OpportunitySnapshot } from "@ringnote/domains/crm/opportunity";
import type { HistoryEntry, RecordDetail } from "@ringnote/domains/crm/recordDetail";
import { getEndedAt } from "@ringnote/domains/interactions/getEndedAt";
import { formatPhoneNumber } from "@ringnote/domains/phone/formatPhoneNumber";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import type { KnownBlock } from "@slack/types";
import { capitalize } from "es-toolkit";
import { formatCount } from "../../../core/formatCount";
import {
  buildCommandButton,
  buildContext,
  buildSection,
  buildTextMessage,
  DIVIDER,
  escapeText,
  formatLink,
  type SlackMessage,
} from "../../../providers/slack/blocks";
import { ALERT_TITLES } from "../../push/pushStrings";
import {
  buildList,
  formatCrmLink,
  formatDate,
  formatDay,
  formatMoney,
  formatRecord,
  formatRecordDetails,
  formatTime,
  type Recipient,
} from "./format";

const MAX_LISTED_PERSON_COUNT = 8;
const MAX_OPPORTUNITY_COUNT = 5;
const MAX_SUMMARY_LENGTH = 200;

export const NO_MEETING_MESSAGE = buildTextMessage(
  "You have no customer meetings in the next 24 hours. To look someone up, use `/ringnote brief` with their name.",
);

const formatOpportunity = (opportunity: OpportunitySnapshot, recipient: Recipient): string => {
  const { id, name, amount, currencyCode, stage, closeDate } = opportunity;
  return joinDetails(
    formatCrmLink(id, name, recipient),
    amount !== null && formatMoney(amount, currencyCode),
    escapeText(stage),
    `closes ${formatDate(closeDate)}`,
  );
};

const formatHistoryEntry = (entry: HistoryEntry, recipient: Recipient): string => {
  const { kind, direction, occurredAt, ownerName, subject, summary } = entry;
  const heading = joinDetails(
    capitalize(direction === "missed" ? "missed call" : kind),
    formatDay(occurredAt, recipient),
    ownerName && escapeText(ownerName),
  );
  const text = escapeText(
    (kind === "email" ? subject : summary) || subject || "",
    MAX_SUMMARY_LENGTH,
  );
  return text ? `${heading}\n>${text}` : heading;
};

const formatAlert = (alert: Alert, recipient: Recipient): string => {
  const subject = alert.risk ? alert.opportunityName : alert.recordName;
  const heading = joinDetails(
    ALERT_TITLES[alert.kind],
    subject && escapeText(subject),
    formatDay(alert.createdAt, recipient),
  );
  return alert.excerpt ? `${heading}\n>${escapeText(alert.excerpt, MAX_EXCERPT_LENGTH)}` : heading;
};

const formatAttendee = ({ name, record, recordId }: BriefAttendee, recipient: Recipient): string =>
  record
    ? formatRecord(record, recipient)
    : joinDetails(escapeText(name), !recordId && "Not in Salesforce");

const formatMeetingTime = (meeting: AgendaMeeting, recipient: Recipient): string => {
  const day = formatDay(meeting.startedAt, recipient);
  return meeting.allDay
    ? `${day}, all day`
    : `${day}, ${formatTime(meeting.startedAt, recipient)} – ${formatTime(getEndedAt(meeting), recipient)}`;
};

const buildBackground = (
  { opportunities, history, isHistoryComplete }: Omit<RecordDetail, "record">,
  recipient: Recipient,
): KnownBlock[] => {
  const entries = history
    .slice(0, MAX_HISTORY_COUNT)
    .map((entry) => formatHistoryEntry(entry, recipient));
  return [
    ...buildList(
      "Open opportunities",
      opportunities
        .slice(0, MAX_OPPORTUNITY_COUNT)
        .map((item) => formatOpportunity(item, recipient)),
    ),
    ...buildList("Last interactions", entries.length > 0 ? entries : ["None yet."]),
    ...(isHistoryComplete
      ? []
      : [buildContext("Salesforce isn’t answering, so activity entered there is missing.")]),
  ];
};

export const buildMeetingBrief = (brief: Brief, recipient: Recipient): SlackMessage => {
  const { meeting, attendees, alerts } = brief;
  const title = escapeText(meeting.subject || "Meeting");
  const time = formatMeetingTime(meeting, recipient);
  const location = meeting.joinUrl
    ? formatLink(meeting.joinUrl, "Join")
    : escapeText(meeting.location ?? "");
  const unlistedCount = attendees.length - MAX_LISTED_PERSON_COUNT;
  return {
    text: `Your meeting brief: ${time}`,
    blocks: [
      buildSection(`*${title}*`, joinDetails(time, location)),
      DIVIDER,
      ...buildList("Who you’re meeting", [
        ...attendees
          .slice(0, MAX_LISTED_PERSON_COUNT)
          .map((attendee) => formatAttendee(attendee, recipient)),
        ...(unlistedCount > 0 ? [`and ${formatCount(unlistedCount, "other")}`] : []),
      ]),
      ...buildList(
        "Recent alerts",
        alerts.map((alert) => formatAlert(alert, recipient)),
      ),
      ...buildBackground(brief, recipient),
    ],
  };
};

export const buildRecordBrief = (detail: RecordDetail, recipient: Recipient): SlackMessage => {
  const { record } = detail;
  const contactDetails = [
    ...record.emails.map((email) => escapeText(email)),
    ...record.phonesE164.map((phone) => formatPhoneNumber(phone, recipient.member.region)),
  ];
  return {
    text: `Brief on ${escapeText(getRecordName(record))}`,
    blocks: [
      buildSection(formatRecord(record, recipient), joinDetails(...contactDetails)),
      DIVIDER,
      ...buildBackground(detail, recipient),
    ],
  };
};

export const buildSearchResults = (searchText: string, records: CrmRecord[]): SlackMessage => {
  const quotedText = `“${escapeText(searchText)}”`;
  if (records.length === 0) {
    return buildTextMessage(
      `No contact or lead that you can see matches ${quotedText}. Check the spelling, or add them with \`/ringnote add lead\`.`,
    );
  }
  const text = `Several people match ${quotedText}. Who do you mean?`;
  return {
    text,
    blocks: [
      buildSection(text),
      ...records.slice(0, MAX_LISTED_PERSON_COUNT).map((record) => ({
        ...buildSection(`*${escapeText(getRecordName(record))}*`, formatRecordDetails(record)),
        accessory: buildCommandButton("Brief me", `record ${record.id}`),
      })),
      ...(records.length > MAX_LISTED_PERSON_COUNT
        ? [buildContext("More people match. Add a last name or a company to narrow it down.")]
        : []),
    ],
  };
};
