import type { Member } from "@ringnote/domains/accounts/member";
import { getRecordName, type CrmRecord } from "@ringnote/domains/crm/crmRecord";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import { countDaysBetween, getLocalDate } from "@ringnote/domains/shared/localTime";
import type { KnownBlock } from "@slack/types";
import { capitalize } from "es-toolkit";
import { formatCount } from "../../../core/formatCount";
import { buildSection, escapeText, formatLink } from "../../../providers/slack/blocks";

/** Who a message is for, and when. */
export type Recipient = { member: Member; crmInstanceUrl: string | null; now: number };

const LOCALE = "en-US";

const DAY_NAMES = new Map([
  [-1, "Yesterday"],
  [0, "Today"],
  [1, "Tomorrow"],
]);

export const formatNumber = (value: number): string => value.toLocaleString(LOCALE);

export const formatMoney = (amount: string, currency: string): string =>
  Number(amount).toLocaleString(LOCALE, { style: "currency", currency, maximumFractionDigits: 0 });

/** Formats a `yyyy-MM-dd` date as "Jan 22". */
export const formatDate = (date: string): string =>
  new Date(date).toLocaleDateString(LOCALE, { month: "short", day: "numeric", timeZone: "UTC" });

/** "Today", "Jan 22", or "Jan 22, 2026" in another year. */
export const formatDay = (instant: number, { member, now }: Recipient): string => {
  const today = getLocalDate(now, member.timezone);
  const date = getLocalDate(instant, member.timezone);
  const year = date.slice(0, 4);
  const dateText = today.startsWith(year) ? formatDate(date) : `${formatDate(date)}, ${year}`;
  return DAY_NAMES.get(countDaysBetween(today, date)) ?? dateText;
};

export const formatTime = (instant: number, { member }: Recipient): string =>
  new Date(instant).toLocaleTimeString(LOCALE, { timeStyle: "short", timeZone: member.timezone });

/** The largest unit of `durationMs`: "25 min", "6 h", "3 days". */
export const formatDuration = (durationMs: number): string => {
  const minuteCount = Math.max(1, Math.round(durationMs / MINUTE_MS));
  if (minuteCount < 60) return `${minuteCount} min`;
  const hourCount = Math.round(durationMs / HOUR_MS);
  return hourCount < 24 ? `${hourCount} h` : formatCount(Math.round(durationMs / DAY_MS), "day");
};

/** Links `name` to the Salesforce record `recordId`. */
export const formatCrmLink = (
  recordId: string,
  name: string,
  { crmInstanceUrl }: Recipient,
): string =>
  crmInstanceUrl ? formatLink(`${crmInstanceUrl}/${recordId}`, name) : escapeText(name);

export const formatRecordDetails = ({ type, title, company }: CrmRecord): string =>
  joinDetails(title && escapeText(title), company && escapeText(company), capitalize(type));

export const formatRecord = (record: CrmRecord, recipient: Recipient): string =>
  joinDetails(
    `*${formatCrmLink(record.id, getRecordName(record), recipient)}*`,
    formatRecordDetails(record),
  );

/** Returns no block for an empty list. */
export const buildList = (title: string, lines: string[]): KnownBlock[] =>
  lines.length > 0 ? [buildSection(`*${title}*`, ...lines)] : [];
