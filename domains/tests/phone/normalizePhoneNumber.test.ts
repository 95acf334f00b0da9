import type { CountryCode } from "libphonenumber-js";
import { describe, expect, test } from "vitest";
import { formatPhoneNumber } from "../../phone/formatPhoneNumber";
import { normalizePhoneNumber } from "../../phone/normalizePhoneNumber";

describe("normalizePhoneNumber", () => {
  test.each<[string, string, CountryCode, string]>([
    ["national format", "07400123456", "GB", "+447400123456"],
    ["a trunk prefix in parentheses", "+44 (0)7400 123456", "US", "+447400123456"],
    ["a plus sign in parentheses", "(+33) 6 12 34 56 79", "US", "+33612345679"],
    ["a plus sign before 00", "+0046 70 123 45 67", "US", "+46701234567"],
    ["a slash after the area code", "030/1234567", "DE", "+49301234567"],
    ["an extension", "415-555-0142 ext. 12", "US", "+14155550142"],
    ["an extension in parentheses", "415-555-0142 (12)", "US", "+14155550142"],
    ["a pause and an access code", "4155550142,,991#", "US", "+14155550142"],
    ["two numbers with a slash", "415 555 0142/415 555 0199", "US", "+14155550142"],
    ["two numbers with a space", "415-555-0142 415-555-0199", "US", "+14155550142"],
    ["a label that contains a digit", "Line 2: 415 555 0142", "US", "+14155550142"],
    ["a caller ID prefix", "*82 415 555 0142", "US", "+14155550142"],
    ["Mexico's former mobile token", "+521 55 1234 5678", "US", "+525512345678"],
    ["Mexico's former mobile prefix", "044 55 1234 5678", "MX", "+525512345678"],
    ["Persian digits", "۰۹۱۲۳۴۵۶۷۸۹", "IR", "+989123456789"],
    ["full-width characters", "０９０ー１２３４ー５６７８", "JP", "+819012345678"],
    ["bidirectional marks", "\u202d+1 415 555 0142\u202c", "GB", "+14155550142"],
    ["a six-digit national number", "32 10 00", "GL", "+299321000"],
  ])("reads %s", (_description, input, region, expectedE164) => {
    expect(normalizePhoneNumber(input, region)).toBe(expectedE164);
  });

  test.each<[string, string, CountryCode]>([
    ["a withheld number", "-2", "US"],
    ["a short code", "43105", "US"],
    ["a short code in a region with short national numbers", "89123", "DE"],
    ["an alphanumeric sender", "BANK", "GB"],
    ["a number without an area code", "555-0142", "US"],
    ["a number with surplus digits", "415 555 0142 7", "US"],
    ["input past the length limit", "4155550142".padEnd(300), "US"],
  ])("rejects %s", (_description, input, region) => {
    expect(normalizePhoneNumber(input, region)).toBeNull();
  });
});

describe("formatPhoneNumber", () => {
  test("uses the national format inside the region", () => {
    expect(formatPhoneNumber("+14155550142", "US")).toBe("(415) 555-0142");
  });

  test("uses the international format outside the region", () => {
    expect(formatPhoneNumber("+447400123456", "US")).toBe("+44 7400 123456");
  });
});
