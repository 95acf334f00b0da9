import { expect, test } from "vitest";
import {
  isExcludedAddress,
  isInternalAddress,
  isRoleAddress,
  normalizeEmailAddress,
} from "../../email/address";
import { isFreeMailAddress } from "../../email/freeMail";

test("an address is trimmed and lower-cased", () => {
  expect(normalizeEmailAddress(" JOHN.DOE@Acme.example ")).toBe("john.doe@acme.example");
});

test.for(["/O=EXCHANGE/CN=USER", "john@", "a b@acme.example", "", null])(
  "%j is not an address",
  (text) => {
    expect(normalizeEmailAddress(text)).toBeNull();
  },
);

test.for([
  ["sam@fernhill.example", true],
  ["sam@eu.fernhill.example", true],
  ["sam@notfernhill.example", false],
] as const)("%s is internal: %s", ([address, expected]) => {
  expect(isInternalAddress(address, ["fernhill.example"])).toBe(expected);
});

test.for([
  ["sc-noreply", true],
  ["support", true],
  ["emea.support+42", true],
  ["do_not_reply", true],
  ["priya.raman", false],
  ["rosales", false],
] as const)("%s@ is a role address: %s", ([localPart, expected]) => {
  expect(isRoleAddress(`${localPart}@vendor.example`)).toBe(expected);
});

test("a free-mail domain is recognized", () => {
  expect(["a@gmail.com", "a@acme.example"].map(isFreeMailAddress)).toEqual([true, false]);
});

test("a domain exclusion covers every address in it", () => {
  const exclusion = { type: "domain", value: "clinic.example", label: null } as const;

  expect(isExcludedAddress("doctor@clinic.example", [exclusion])).toBe(true);
});
