import type { Member } from "@ringnote/domains/accounts/member";
import { getRecordName, type CrmRecord } from "@ringnote/domains/crm/crmRecord";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import { countDaysBetween, getLocalDate } from "@ringnote/domains/shared/localTime";
import { formatAmount } from "@ringnote/domains/shared/money";
import { roundResponseTime } from "@ringnote/domains/shared/roundDuration";
import { truncateText } from "@ringnote/domains/shared/truncateText";
import type { KnownBlock } from "@slack/types";
import { capitalize } from "es-toolkit";
import { formatCount, MESSAGE_LOCALE } from "../../../core/formatCount";
import { buildBold, buildLines, buildLink, type Line } from "../../../providers/slack/richText";

/** Who a message is for, and when. */
export type Recipient = { member: Member; crmInstanceUrl: string | null; now: number };

const MAX_NAME_LENGTH = 80;

const DAY_NAMES = new Map([
  [-1, "Yesterday"],
  [0, "Today"],
  [1, "Tomorrow"],
]);

/** Returns users' `text` as one line of at most `maxLength` characters. */
export const shortenText = (text: string | null, maxLength = MAX_NAME_LENGTH): string =>
  truncateText((text ?? "").replace(/\s+/g, " ").trim(), maxLength);

export const formatMoney = (amount: string, currencyCode: string): string =>
  formatAmount(amount, currencyCode, { locale: MESSAGE_LOCALE });

/** Formats a `yyyy-MM-dd` date as "Jan 22". */
export const formatDate = (date: string): string =>
  new Date(date).toLocaleDateString(MESSAGE_LOCALE, {
    month: "short",
    day: "numeric",
    timeZone: "UTC",
  });

/** "Today", "Jan 22", or "Jan 22, 2026" in another year. */
export const formatDay = (instant: number, { member, now }: Recipient): string => {
  const today = getLocalDate(now, member.timezone);
  const date = getLocalDate(instant, member.timezone);
  const year = date.slice(0, 4);
  const dateText = today.startsWith(year) ? formatDate(date) : `${formatDate(date)}, ${year}`;
  return DAY_NAMES.get(countDaysBetween(today, date)) ?? dateText;
};

export const formatTime = (instant: number, { member }: Recipient): string =>
  new Date(instant).toLocaleTimeString(MESSAGE_LOCALE, {
    timeStyle: "short",
    timeZone: member.timezone,
  });

/** "1 h 40 min", "20 h", "3 days" */
export const formatResponseTime = (durationMs: number): string =>
  roundResponseTime(durationMs)
    .map(({ unit, count }) =>
      unit === "days" ? formatCount(count, "day") : `${count} ${unit === "hours" ? "h" : "min"}`,
    )
    .join(" ");

/** Returns the bold `name`, linked to the Salesforce record `recordId`, and then `details`. */
export const buildCrmLine = (
  { recordId, name, details }: { recordId: string; name: string; details: string },
  { crmInstanceUrl }: Recipient,
): Line => [
  crmInstanceUrl
    ? buildLink(`${crmInstanceUrl}/${recordId}`, shortenText(name), { bold: true })
    : buildBold(shortenText(name)),
  ` · ${details}`,
];

export const formatRecordDetails = ({ type, title, company }: CrmRecord): string =>
  joinDetails(shortenText(title), shortenText(company), capitalize(type));

export const buildRecordLine = (record: CrmRecord, recipient: Recipient): Line =>
  buildCrmLine(
    { recordId: record.id, name: getRecordName(record), details: formatRecordDetails(record) },
    recipient,
  );

/** Returns no block for an empty list. */
export const buildList = (title: string, lines: Line[]): KnownBlock[] =>
  lines.length > 0 ? [buildLines([buildBold(title)], ...lines)] : [];
