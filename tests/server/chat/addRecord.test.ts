import type { Crm } from "@ringnote/dev/seed/connectSalesforce";
import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import { expect } from "vitest";
import { test } from "./chatFixtures";

const ADD_LEAD =
  "add lead Jo Doe at Acme & Sons, <mailto:jo@acme.example|jo@acme.example> 415-555-0150";
const ADD_DUPLICATE = `add lead Jo Doe, Acme, ${CUSTOMERS.priya.email}`;

const listCreated = ({ org }: Crm, type: "Lead" | "Contact" = "Lead") =>
  org.listRecords(type).filter(({ LastName }) => LastName === "Doe");

test("add lead opens a form that the text has filled in", async ({ chat }) => {
  await chat.run("add lead Jo Doe at Acme & Sons <jo@acme.example> 415-555-0150");

  expect(chat.getForm().values).toEqual({
    firstName: "Jo",
    lastName: "Doe",
    company: "Acme & Sons",
    email: "jo@acme.example",
    phone: "415-555-0150",
  });
});

test("the form creates a lead that the member owns", async ({ crm, chat }) => {
  await chat.run(ADD_LEAD);

  const view = await chat.submitForm();

  expect(view.text).toContain("Added to Salesforce");
  expect(listCreated(crm)).toMatchObject([
    { FirstName: "Jo", Company: "Acme & Sons", OwnerId: crm.userIds.rep },
  ]);
});

test("add contact creates a contact at the named account", async ({ crm, chat }) => {
  await chat.run("add contact Jo Doe from larkfield");

  await chat.submitForm();

  expect(listCreated(crm, "Contact")).toMatchObject([{ AccountId: crm.accountIds.larkfield }]);
});

test("an unknown account returns the form", async ({ crm, chat }) => {
  await chat.run("add contact Jo Doe from Nowhere");

  expect((await chat.submitForm()).text).toContain("No Salesforce account");
  expect(listCreated(crm, "Contact")).toEqual([]);
});

test("invalid values are reported beside their fields", async ({ chat }) => {
  await chat.run(ADD_LEAD);

  const { errors } = await chat.submitForm({ company: "  ", email: "jo@acme" });

  expect(errors).toEqual({
    company: "Enter the lead’s company.",
    email: "Enter an email address like name@company.com.",
  });
});

test("a duplicate is shown, and Add anyway creates the record", async ({ crm, chat }) => {
  await chat.run(ADD_DUPLICATE);

  const form = await chat.submitForm();
  expect(form.text).toContain("Priya Raman");
  expect(form.view.submit?.text).toBe("Add anyway");
  expect(listCreated(crm)).toEqual([]);

  await chat.submitForm();
  expect(listCreated(crm)).toHaveLength(1);
});

test("Add anyway checks an edited address again", async ({ crm, chat }) => {
  await chat.run(ADD_DUPLICATE);
  await chat.submitForm();

  expect((await chat.submitForm({ email: CUSTOMERS.tomas.email })).text).toContain("Tomas Berg");
  expect(listCreated(crm)).toEqual([]);
});

test("a refusal by Salesforce returns the form with its values", async ({ crm, chat }) => {
  crm.org.addValidationRule({
    objectType: "Lead",
    message: "Region is required",
    isViolated: () => true,
  });
  await chat.run(ADD_LEAD);

  const form = await chat.submitForm({ firstName: "Joanna" });

  expect(form.text).toContain("Salesforce said: Region is required");
  expect(form.values).toMatchObject({ firstName: "Joanna", email: "jo@acme.example" });
});

test("a form that is submitted twice creates one record", async ({ crm, chat }) => {
  const { state, userIds } = chat.slack;
  await chat.run("add lead Jo Doe, Acme");
  const form = chat.getForm();
  await chat.submitForm();

  state.openViews.set(userIds.rep, form);
  await chat.submitForm();

  expect(listCreated(crm)).toHaveLength(1);
});

test("the result of a closed form arrives as a direct message", async ({
  server,
  crm: _crm,
  chat,
}) => {
  const { slack } = chat;
  await chat.run(ADD_LEAD);
  await slack.submitForm(slack.userIds.rep);

  slack.closeForm(slack.userIds.rep);
  await server.runTriggers();

  expect(chat.listMessages()).toMatchObject([
    { visibility: "direct", text: "Jo Doe was added to Salesforce" },
  ]);
});

test("a form that does not open is reported", async ({ chat }) => {
  chat.slack.state.faults.push({ method: "views.open", status: 503 });

  expect(await chat.run("add lead")).toContain("Try again");
});
