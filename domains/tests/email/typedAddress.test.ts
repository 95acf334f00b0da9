import { expect, test } from "vitest";
import { parseExcludedParty } from "../../accounts/exclusionForm";
import { newRecordSchema } from "../../crm/newRecord";

test("an address with accents, which mail capture reads, can be excluded", () => {
  expect(parseExcludedParty("José@acme.com", "US")).toEqual({
    type: "email",
    value: "josé@acme.com",
  });
});

test("an address without a top-level domain, which no message has, is no exclusion", () => {
  expect(parseExcludedParty("jo@acme", "US")).toBeNull();
});

test.each(["jo@acme.com,", "<jo@acme.com>", "jo@acme..com"])(
  "the record form refuses %s before Salesforce does",
  (email) => {
    expect(() => newRecordSchema.validateSyncAt("email", { email })).toThrow("email_invalid");
  },
);
