import { expect, test } from "vitest";
import { parsePersonText } from "../../chat/personText";

const JO = { firstName: "Jo", lastName: "Doe" };

test.each([
  "Jo Doe, Acme, jo@acme.com, 415-555-0150",
  "Jo Doe at Acme jo@acme.com 415-555-0150",
  "jo doe (Acme) <Jo@Acme.com> 415-555-0150",
  "Jo Doe | VP Sales | Acme | 415-555-0150 | jo@acme.com",
  "Jo Doe - VP Sales @ Acme, email jo@acme.com and phone 415-555-0150.",
  "Name: Jo Doe\nCompany: Acme\nEmail: jo@acme.com\nPhone: 415-555-0150",
  "Jo Doe Acme jo@acme.com 415-555-0150",
  '"Jo Doe" "Acme" jo@acme.com 415-555-0150',
  "Jo Doe, Acme, jo@acme.com, jo@home.example, 415-555-0150, 415-555-0151, https://acme.com/jo",
  "415-555-0150 jo@acme.com Jo Doe",
])("reads every field of %j", (text) => {
  expect(parsePersonText("lead", text)).toEqual({
    type: "lead",
    ...JO,
    company: "Acme",
    email: "jo@acme.com",
    phone: "415-555-0150",
  });
});

test.each([
  ["", { firstName: "", lastName: "", company: "", email: "", phone: "" }],
  ["jo.doe@blue-harbor.co.uk", { ...JO, company: "Blue Harbor" }],
  ["Jo Doe jo@gmail.com", { ...JO, company: "" }],
  ["Jo Doe, Acme, Inc.", { ...JO, company: "Acme, Inc." }],
  ["Jo Doe from Bank of America", { ...JO, company: "Bank of America" }],
  ["Jo Doe, 3M, (415) 555-0150 x12", { company: "3M", phone: "(415) 555-0150 x12" }],
  ["Jo Doe +44 20 7946 0958", { ...JO, phone: "+44 20 7946 0958" }],
  ["Siobhán O'Brien", { firstName: "Siobhán", lastName: "O'Brien" }],
  ["Jo van der Berg", { firstName: "Jo", lastName: "van der Berg" }],
])("reads %j", (text, expected) => {
  expect(parsePersonText("lead", text)).toMatchObject(expected);
});

test("does not guess a contact's account from the address", () => {
  expect(parsePersonText("contact", "Jo Doe jo@acme.com").company).toBe("");
});
