import { expect, test } from "vitest";
import { parseLoginHost } from "../../crmConnection/loginHost";

test.each([
  ["https://test.salesforce.com/", "test.salesforce.com"],
  [" Acme ", "acme.my.salesforce.com"],
  ["ACME.my.salesforce.com", "acme.my.salesforce.com"],
  ["https://acme.lightning.force.com/lightning/page/home?0=1", "acme.my.salesforce.com"],
  ["acme--uat", "acme--uat.sandbox.my.salesforce.com"],
  ["acme--uat.sandbox.lightning.force.com", "acme--uat.sandbox.my.salesforce.com"],
  ["acme-dev-ed.develop.my.salesforce.com", "acme-dev-ed.develop.my.salesforce.com"],
])("%s signs in at %s", (input, expected) => {
  expect(parseLoginHost(input)).toBe(expected);
});

test.each([
  "",
  "acme corp",
  "acme.example",
  "acme.my.salesforce.com.acme.example",
  "acme.my.salesforce.com@acme.example",
  "acme.example/acme.my.salesforce.com",
  "acme.my.salesforce.com:8443",
])("%j is not a login host", (input) => {
  expect(parseLoginHost(input)).toBeNull();
});
