import { expect, test } from "vitest";
import { parseOccurrenceKey } from "../providers/microsoft/globalObjectId";

const BYTE_ARRAY_ID = "040000008200E00074C5B7101A82E008";
const EXCHANGE_SUFFIX =
  "5025D461E473C801000000000000000010000000" + "2A5844B3A444F74A9C246C60886F116B";
/** 16 zero bytes, the data size, and "vCal-Uid", 01 00 00 00, "abc@google.com", 00. */
const THIRD_PARTY_SUFFIX =
  "00".repeat(16) + "1B000000" + "7643616C2D55696401000000" + "61626340676F6F676C652E636F6D00";

test("an occurrence of an Exchange series has the series' UID and its original date", () => {
  expect(parseOccurrenceKey(`${BYTE_ARRAY_ID}07D80319${EXCHANGE_SUFFIX}`)).toBe(
    `${BYTE_ARRAY_ID}00000000${EXCHANGE_SUFFIX}/2008-03-25`.toLowerCase(),
  );
});

test("an invitation from Google has Google's UID", () => {
  expect(parseOccurrenceKey(`${BYTE_ARRAY_ID}00000000${THIRD_PARTY_SUFFIX}`)).toBe(
    "abc@google.com/",
  );
});

test("an id of another form is the UID itself", () => {
  expect(parseOccurrenceKey("ABC-123")).toBe("abc-123/");
});
