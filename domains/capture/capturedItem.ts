import type { CountryCode } from "libphonenumber-js";
import { MAX_SUMMARY_LENGTH, type Direction } from "../interactions/interaction";
import { deriveId } from "../interactions/interactionId";
import { normalizePhoneNumber } from "../phone/normalizePhoneNumber";
import { truncateText } from "../shared/truncateText";
import { CALL_TYPES, SMS_TYPES, type CallLogRow, type SmsRow } from "./deviceRows";

/** A call-log or SMS row in the terms of an interaction. */
export type CapturedItem = {
  /** Derived from the row's content, so that every scan yields the same id. */
  id: string;
  kind: "call" | "text";
  direction: Direction;
  /** Null for a withheld number. */
  rawNumber: string | null;
  contactName: string | null;
  startedAt: number;
  durationSec: number;
  summary: string | null;
  simId: string | null;
};

/** Android marks a withheld, unknown or payphone number with a negative digit. */
const WITHHELD_NUMBER = /^(-\d)?$/;

/** Null: the member took no part in the call on this phone. */
const DIRECTION_BY_CALL_TYPE: Partial<Record<number, Direction | null>> = {
  [CALL_TYPES.incoming]: "inbound",
  [CALL_TYPES.wifiIncoming]: "inbound",
  [CALL_TYPES.answeredExternally]: "inbound",
  [CALL_TYPES.outgoing]: "outbound",
  [CALL_TYPES.wifiOutgoing]: "outbound",
  [CALL_TYPES.missed]: "missed",
  [CALL_TYPES.rejected]: "missed",
  // A voicemail row accompanies the missed-call row of the same call.
  [CALL_TYPES.voicemail]: null,
  [CALL_TYPES.blocked]: null,
};

const readRawNumber = (value: string | null | undefined): string | null => {
  const rawNumber = value?.trim() ?? "";
  return WITHHELD_NUMBER.test(rawNumber) ? null : rawNumber;
};

/** A manufacturer's own call type counts as an inbound call, or a missed one without a duration. */
const getCallDirection = (row: CallLogRow): Direction | null => {
  const direction = DIRECTION_BY_CALL_TYPE[row.rawType];
  if (direction !== undefined) return direction;
  return row.duration > 0 ? "inbound" : "missed";
};

export const parseCallRow = (row: CallLogRow, memberId: string): CapturedItem | null => {
  const direction = getCallDirection(row);
  if (!direction) return null;
  const rawNumber = readRawNumber(row.phoneNumber);
  return {
    id: deriveId(memberId, "call", row.timestamp, rawNumber ?? ""),
    kind: "call",
    direction,
    rawNumber,
    contactName: row.name || null,
    startedAt: Number(row.timestamp),
    durationSec: direction !== "missed" && row.duration > 0 ? row.duration : 0,
    summary: null,
    simId: row.phoneAccountId,
  };
};

/** Returns null for a draft, and for a text that is queued or failed. */
export const parseSmsRow = (row: SmsRow, memberId: string): CapturedItem | null => {
  if (row.type !== SMS_TYPES.inbox && row.type !== SMS_TYPES.sent) return null;
  const rawNumber = readRawNumber(row.address);
  const summary = row.body ? truncateText(row.body, MAX_SUMMARY_LENGTH) : null;
  return {
    id: deriveId(memberId, "text", row.date, row.type, rawNumber ?? "", summary ?? ""),
    kind: "text",
    direction: row.type === SMS_TYPES.inbox ? "inbound" : "outbound",
    rawNumber,
    contactName: null,
    startedAt: row.date,
    durationSec: 0,
    summary,
    simId: row.sub_id === undefined ? null : String(row.sub_id),
  };
};

/** Returns the number, and the text to show when the CRM has no name for it. */
export const getCounterpart = (
  { rawNumber, contactName }: CapturedItem,
  region: CountryCode,
): { counterpartE164: string | null; deviceLabel: string | null } => {
  const counterpartE164 = rawNumber === null ? null : normalizePhoneNumber(rawNumber, region);
  return { counterpartE164, deviceLabel: contactName ?? (counterpartE164 ? null : rawNumber) };
};
