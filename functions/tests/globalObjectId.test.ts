import { expect, test } from "vitest";
import { parseOccurrenceKey } from "../providers/microsoft/globalObjectId";

/** Lays out the fields of [MS-OXOCAL] section 2.2.1.27. `date` is YH, YL, M and D in hex. */
const buildId = (date: string, data: Buffer) => {
  const size = Buffer.alloc(4);
  size.writeUInt32LE(data.length);
  const byteArrayId = "040000008200E00074C5B7101A82E008";
  const creationTime = "0102030405060708";
  const reserved = "00".repeat(8);
  return [byteArrayId, date, creationTime, reserved, size.toString("hex"), data.toString("hex")]
    .join("")
    .toUpperCase();
};

const NO_DATE = "00000000";
const MARCH_25_2027 = "07EB0319";
const EXCHANGE_DATA = Buffer.alloc(16, 0xab);

const wrapUid = (uid: string) => Buffer.from(`vCal-Uid\x01\x00\x00\x00${uid}`);

test("a single Exchange meeting has its whole id as the UID", () => {
  const id = buildId(NO_DATE, EXCHANGE_DATA);

  expect(parseOccurrenceKey(id)).toBe(`${id.toLowerCase()}/`);
});

test("an occurrence of an Exchange series has the series' UID and its original date", () => {
  expect(parseOccurrenceKey(buildId(MARCH_25_2027, EXCHANGE_DATA))).toBe(
    `${buildId(NO_DATE, EXCHANGE_DATA).toLowerCase()}/2027-03-25`,
  );
});

test.for([
  { form: "with", uid: "abc@google.com\0" },
  { form: "without", uid: "abc@google.com" },
])("an invitation from Google has Google's UID, $form a terminating zero", ({ uid }) => {
  expect(parseOccurrenceKey(buildId(NO_DATE, wrapUid(uid)))).toBe("abc@google.com/");
});

test("an occurrence of a Google series has Google's UID and its original date", () => {
  expect(parseOccurrenceKey(buildId(MARCH_25_2027, wrapUid("abc@google.com\0")))).toBe(
    "abc@google.com/2027-03-25",
  );
});

test("an id of another form is the UID itself", () => {
  expect(parseOccurrenceKey("ABC-123")).toBe("abc-123/");
});
