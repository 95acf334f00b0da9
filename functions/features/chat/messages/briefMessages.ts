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
  DIVIDER,
  type SlackMessage,
} from "../../../providers/slack/blocks";
import {
  buildBold,
  buildCode,
  buildLines,
  buildLink,
  buildParagraph,
  buildQuote,
  buildRichText,
  type Line,
} from "../../../providers/slack/richText";
import { ALERT_TITLES, getAlertSubject } from "../../push/pushStrings";
import {
  buildCrmLine,
  buildList,
  buildRecordLine,
  formatDate,
  formatDay,
  formatMoney,
  formatRecordDetails,
  formatTime,
  shortenText,
  type Recipient,
} from "./format";

type QuotedItem = { heading: string; quote: string };

const MAX_LISTED_PERSON_COUNT = 8;
const MAX_OPPORTUNITY_COUNT = 5;
const MAX_SUMMARY_LENGTH = 200;

const NO_MEETING_TEXT = "You have no customer meetings in the next 24 hours.";

export const NO_MEETING_MESSAGE: SlackMessage = {
  text: NO_MEETING_TEXT,
  blocks: [
    buildLines([
      `${NO_MEETING_TEXT} To look someone up, use `,
      buildCode("/ringnote brief"),
      " with their name.",
    ]),
  ],
};

/** Returns no block for an empty list. */
const buildQuotedList = (title: string, items: QuotedItem[]): KnownBlock[] => {
  const paragraphs = items.flatMap(({ heading, quote }) => [
    buildParagraph(heading),
    buildQuote(quote),
  ]);
  return items.length > 0 ? [buildRichText(buildParagraph([buildBold(title)]), ...paragraphs)] : [];
};

const buildOpportunityLine = (opportunity: OpportunitySnapshot, recipient: Recipient): Line => {
  const { id, name, amount, currencyCode, stage, closeDate } = opportunity;
  const details = joinDetails(
    amount !== null && formatMoney(amount, currencyCode),
    shortenText(stage),
    `closes ${formatDate(closeDate)}`,
  );
  return buildCrmLine({ recordId: id, name, details }, recipient);
};

const describeHistoryEntry = (
  { kind, direction, occurredAt, ownerName, subject, summary }: HistoryEntry,
  recipient: Recipient,
): QuotedItem => ({
  heading: joinDetails(
    capitalize(direction === "missed" ? "missed call" : kind),
    formatDay(occurredAt, recipient),
    shortenText(ownerName),
  ),
  quote: shortenText(kind === "email" ? subject : summary || subject, MAX_SUMMARY_LENGTH),
});

const describeAlert = (alert: Alert, recipient: Recipient): QuotedItem => ({
  heading: joinDetails(
    ALERT_TITLES[alert.kind],
    shortenText(getAlertSubject(alert)),
    formatDay(alert.createdAt, recipient),
  ),
  quote: shortenText(alert.excerpt, MAX_EXCERPT_LENGTH),
});

const buildAttendeeLine = (
  { name, record, recordId }: BriefAttendee,
  recipient: Recipient,
): Line =>
  record
    ? buildRecordLine(record, recipient)
    : joinDetails(shortenText(name), !recordId && "Not in Salesforce");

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
    .map((entry) => describeHistoryEntry(entry, recipient));
  return [
    ...buildList(
      "Open opportunities",
      opportunities
        .slice(0, MAX_OPPORTUNITY_COUNT)
        .map((item) => buildOpportunityLine(item, recipient)),
    ),
    ...buildQuotedList(
      "Last interactions",
      entries.length > 0 ? entries : [{ heading: "None yet.", quote: "" }],
    ),
    ...(isHistoryComplete
      ? []
      : [buildContext("Salesforce isn’t answering, so activity entered there is missing.")]),
  ];
};

export const buildMeetingBrief = (brief: Brief, recipient: Recipient): SlackMessage => {
  const { meeting, attendees, alerts } = brief;
  const title = shortenText(meeting.subject) || "Meeting";
  const time = formatMeetingTime(meeting, recipient);
  const timeAndLocation = meeting.joinUrl
    ? [`${time} · `, buildLink(meeting.joinUrl, "Join")]
    : joinDetails(time, shortenText(meeting.location));
  const unlistedCount = attendees.length - MAX_LISTED_PERSON_COUNT;
  return {
    text: `Your meeting brief: ${time}`,
    blocks: [
      buildLines([buildBold(title)], timeAndLocation),
      DIVIDER,
      ...buildList("Who you’re meeting", [
        ...attendees
          .slice(0, MAX_LISTED_PERSON_COUNT)
          .map((attendee) => buildAttendeeLine(attendee, recipient)),
        ...(unlistedCount > 0 ? [`and ${formatCount(unlistedCount, "other")}`] : []),
      ]),
      ...buildQuotedList(
        "Recent alerts",
        alerts.map((alert) => describeAlert(alert, recipient)),
      ),
      ...buildBackground(brief, recipient),
    ],
  };
};

export const buildRecordBrief = (detail: RecordDetail, recipient: Recipient): SlackMessage => {
  const { record } = detail;
  const contactDetails = [
    ...record.emails.map((email) => shortenText(email)),
    ...record.phonesE164.map((phone) => formatPhoneNumber(phone, recipient.member.region)),
  ];
  return {
    text: `Brief on ${shortenText(getRecordName(record))}`,
    blocks: [
      buildLines(buildRecordLine(record, recipient), joinDetails(...contactDetails)),
      DIVIDER,
      ...buildBackground(detail, recipient),
    ],
  };
};

export const buildSearchResults = (searchText: string, records: CrmRecord[]): SlackMessage => {
  const quotedText = `“${shortenText(searchText)}”`;
  if (records.length === 0) {
    const text = `No contact or lead that you can see matches ${quotedText}.`;
    const advice = [" Check the spelling, or add them with ", buildCode("/ringnote add lead"), "."];
    return { text, blocks: [buildLines([text, ...advice])] };
  }
  const text = `Several people match ${quotedText}. Who do you mean?`;
  return {
    text,
    blocks: [
      buildSection(text),
      ...records.slice(0, MAX_LISTED_PERSON_COUNT).map((record) => ({
        ...buildSection(`${shortenText(getRecordName(record))}\n${formatRecordDetails(record)}`),
        accessory: buildCommandButton("Brief me", `record ${record.id}`),
      })),
      ...(records.length > MAX_LISTED_PERSON_COUNT
        ? [buildContext("More people match. Add a last name or a company to narrow it down.")]
        : []),
    ],
  };
};
