import { getOccurrenceKey } from "@ringnote/domains/meetings/meeting";

// The layout of PidLidGlobalObjectId, from [MS-OXOCAL] section 2.2.1.27.
const BYTE_ARRAY_ID = "040000008200e00074c5b7101a82e008";
const DATE_OFFSET = 16;
const DATE_LENGTH = 4;
const DATA_OFFSET = 40;
/** Precedes the iCalendar UID of an invitation that came from outside Exchange. */
const THIRD_PARTY_PREFIX = "vCal-Uid\x01\x00\x00\x00";

const readOccurrenceDate = (bytes: Buffer): string | null => {
  const year = bytes.readUInt16BE(DATE_OFFSET);
  if (year === 0) return null;
  const month = bytes.readUInt8(DATE_OFFSET + 2);
  const day = bytes.readUInt8(DATE_OFFSET + 3);
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
};

/** Exchange sends its own id, with the date set to zero, as the UID of an invitation. */
const readUid = (bytes: Buffer): string => {
  const data = bytes.subarray(DATA_OFFSET).toString("utf8");
  return data.startsWith(THIRD_PARTY_PREFIX)
    ? data.slice(THIRD_PARTY_PREFIX.length).replace(/\0$/, "")
    : Buffer.from(bytes)
        .fill(0, DATE_OFFSET, DATE_OFFSET + DATE_LENGTH)
        .toString("hex");
};

/**
 * Returns the occurrence key that Graph's `iCalUId` encodes. It equals the key of the same
 * occurrence in a Google calendar.
 */
export const parseOccurrenceKey = (iCalUId: string): string => {
  const bytes = Buffer.from(iCalUId, "hex");
  const isGlobalObjectId =
    iCalUId.toLowerCase().startsWith(BYTE_ARRAY_ID) && bytes.length > DATA_OFFSET;
  return isGlobalObjectId
    ? getOccurrenceKey(readUid(bytes), readOccurrenceDate(bytes))
    : getOccurrenceKey(iCalUId, null);
};
