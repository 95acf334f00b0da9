import { CUSTOMERS } from "@ringnote/dev/seed/customerData";
import type { NewRecord } from "@ringnote/domains/crm/newRecord";
import { crmCreateRecordOperation } from "@ringnote/domains/crm/operations";
import { saveCrmDefaultsOperation } from "@ringnote/domains/crmConnection/operations";
import { expect } from "vitest";
import { test as recordTest } from "./recordFixtures";

const LEAD: NewRecord = {
  type: "lead",
  firstName: "Nora",
  lastName: "O'Vance",
  company: "Harbor",
  accountId: null,
  email: "",
  phone: "(415) 555-0142",
};

const test = recordTest.extend<{
  create: (fields?: Partial<NewRecord>, allowDuplicate?: boolean) => Promise<unknown>;
  listCreated: (type?: "Lead" | "Contact") => object[];
}>({
  create: ({ server, team, crm: _crm }, use) =>
    use((fields, allowDuplicate = false) =>
      server.call(crmCreateRecordOperation, team.rep, {
        requestId: "request-1",
        record: { ...LEAD, ...fields },
        allowDuplicate,
      }),
    ),
  listCreated: ({ crm }, use) =>
    use((type = "Lead") =>
      crm.org.listRecords(type).filter(({ LastName }) => LastName === LEAD.lastName),
    ),
});

test("the member owns a new lead despite an assignment rule", async ({
  create,
  listCreated,
  crm,
}) => {
  crm.org.options.leadAssigneeId = crm.userIds.manager;

  await create();

  expect(listCreated()).toMatchObject([{ Company: "Harbor", OwnerId: crm.userIds.rep }]);
});

test("a new record matches without another API call", async ({ create, records }) => {
  await create();

  expect(await records.countApiCalls(() => records.match({ phoneE164: "+14155550142" }))).toBe(0);
});

test("a contact gets its account", async ({ create, crm }) => {
  const result = await create({ type: "contact", accountId: crm.accountIds.halden });

  expect(result).toMatchObject({ record: { type: "contact", company: "Halden Foods" } });
});

test("an account that the member may not read is refused", async ({ create, crm }) => {
  crm.org.options.sharing = "private";

  const request = create({ type: "contact", accountId: crm.accountIds.quillon });

  await expect(request).rejects.toMatchObject({ reason: "account_not_found" });
});

test("a lead with a blank company is refused", async ({ create }) => {
  await expect(create({ company: "  " })).rejects.toMatchObject({ reason: "company_required" });
});

test("a double tap creates one record", async ({ create, listCreated }) => {
  const results = await Promise.all([create(), create()]);

  expect(results).toMatchObject([{ status: "created" }, { status: "created" }]);
  expect(listCreated()).toHaveLength(1);
});

test("a retry after a commit without a response creates one record", async ({
  create,
  listCreated,
  crm,
}) => {
  crm.org.injectFault({ type: "dropConnection", afterCommit: true, requestPattern: /sobjects/ });
  await expect(create()).rejects.toMatchObject({ reason: "crm_unavailable" });

  expect(await create()).toMatchObject({ status: "created" });
  expect(listCreated()).toHaveLength(1);
});

test("a known address offers the existing record", async ({ create, crm }) => {
  const result = await create({ email: ` ${CUSTOMERS.priya.email.toUpperCase()} ` });

  expect(result).toMatchObject({ status: "duplicate", records: [{ id: crm.recordIds.priya }] });
});

test("a duplicate rule offers the existing record", async ({ create, crm }) => {
  crm.org.addDuplicateRule({ field: "Phone", action: "alert" });

  const result = await create({ phone: CUSTOMERS.mei.phone });

  expect(result).toMatchObject({ status: "duplicate", records: [{ id: crm.recordIds.mei }] });
});

test("allowDuplicate overrides a rule that alerts", async ({ create, crm }) => {
  crm.org.addDuplicateRule({ field: "Phone", action: "alert" });

  expect(await create({ phone: CUSTOMERS.mei.phone }, true)).toMatchObject({ status: "created" });
});

test("a validation rule gives its message", async ({ create, crm }) => {
  const message = "Enter an email address";
  crm.org.addValidationRule({ objectType: "Lead", message, isViolated: ({ Email }) => !Email });

  await expect(create()).rejects.toMatchObject({ reason: "crm_refused", values: { message } });
});

test("the workspace's defaults fill a required custom field", async ({
  create,
  listCreated,
  crm,
  server,
  team,
}) => {
  crm.org.addCustomField("Lead", "Region__c", { isRequired: true });
  await server.call(saveCrmDefaultsOperation, team.admin, {
    lead: { Region__c: "West" },
    contact: {},
  });

  await create();

  expect(listCreated()).toMatchObject([{ Region__c: "West" }]);
});
