import { getLocalDate } from "@ringnote/domains/shared/localTime";
import type { FakeEvent } from "./fakeEvent";

const BYTE_ARRAY_ID = "040000008200E00074C5B7101A82E008";
const CREATION_TIME = "30A1C5D27B6EDD01";

const toHex = (value: number, byteCount: number): string =>
  value.toString(16).padStart(byteCount * 2, "0");

/** Builds a PidLidGlobalObjectId as [MS-OXOCAL] section 2.2.1.27 lays it out. */
const encodeGlobalObjectId = (date: string | null, creationTime: string, data: Buffer): string => {
  const [year = 0, month = 0, day = 0] = date?.split("-").map(Number) ?? [];
  const size = Buffer.alloc(4);
  size.writeUInt32LE(data.length);
  return [
    BYTE_ARRAY_ID,
    toHex(year, 2) + toHex(month, 1) + toHex(day, 1),
    creationTime,
    toHex(0, 8),
    size.toString("hex"),
    data.toString("hex"),
  ]
    .join("")
    .toUpperCase();
};

export const getOriginalDate = ({ originalTime, timeZone }: FakeEvent): string | null => {
  if (!originalTime) return null;
  return originalTime.isAllDay
    ? originalTime.firstDate
    : getLocalDate(originalTime.startAt, timeZone);
};

/** The UID in the invitation, which Google reports as `iCalUID` on every occurrence. */
export const getInvitationUid = ({ issuer, meetingId }: FakeEvent): string =>
  issuer === "google"
    ? `${meetingId}@google.com`
    : encodeGlobalObjectId(null, CREATION_TIME, Buffer.from(meetingId, "hex"));

/** Graph's `iCalUId`, which differs per occurrence and wraps the UID of a foreign invitation. */
export const getGlobalObjectId = (event: FakeEvent): string =>
  event.issuer === "microsoft"
    ? encodeGlobalObjectId(
        getOriginalDate(event),
        CREATION_TIME,
        Buffer.from(event.meetingId, "hex"),
      )
    : encodeGlobalObjectId(
        getOriginalDate(event),
        toHex(0, 8),
        Buffer.from(`vCal-Uid\x01\x00\x00\x00${getInvitationUid(event)}\x00`),
      );
