import { expect, test } from "vitest";
import { prefillLead } from "../../crm/prefillLead";

test.each([
  ["Doe, John", "John", "Doe"],
  ["John Doe (Acme)", "John", "Doe"],
  ["Maria de la Cruz", "Maria", "de la Cruz"],
  ["Ilona", "Ilona", ""],
])("splits the name %s", (name, firstName, lastName) => {
  expect(prefillLead({ name }, "", "US")).toMatchObject({ firstName, lastName });
});

test("takes a missing name from the email address", () => {
  expect(prefillLead({ email: "john.doe@acme.example" }, "", "US")).toMatchObject({
    firstName: "John",
    lastName: "Doe",
  });
});

test.each([
  ["ilona varga ", { firstName: "Ilona", lastName: "Varga" }],
  ["iv@acme.example", { lastName: "", email: "iv@acme.example" }],
  ["415 555 0142", { lastName: "", phone: "(415) 555-0142" }],
  ["555 01", { firstName: "", lastName: "", phone: "" }],
])("fills the field that the search text %s belongs in", (searchText, expectedFields) => {
  expect(prefillLead({}, searchText, "US")).toMatchObject(expectedFields);
});

test("prefers the interaction's number to the search text", () => {
  const { phone } = prefillLead({ phoneE164: "+14155550142" }, "415 555 0199", "US");

  expect(phone).toBe("(415) 555-0142");
});
