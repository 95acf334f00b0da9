import { expect, test } from "vitest";
import { isValidFieldValue } from "../../crmConnection/crmDefaults";

const DATE_FIELD = { name: "Renewal__c", label: "Renewal", type: "date", options: [] };

test.each([
  ["2027-02-28", true],
  ["2027-02-30", false],
  ["2027-28-02", false],
  ["20270228", false],
])("the default %s of a date field is valid: %s", (value, expected) => {
  expect(isValidFieldValue(DATE_FIELD, value)).toBe(expected);
});
