import { expect, test } from "vitest";
import { createRecordIndex } from "../../capture/recordIndex";
import type { CrmRecord } from "../../crm/crmRecord";

const createRecord = (id: string, fields: Partial<CrmRecord>): CrmRecord => ({
  id,
  type: "contact",
  firstName: "",
  lastName: "Doe",
  title: null,
  company: null,
  accountId: null,
  emails: [],
  phonesE164: [],
  ownerCrmUserId: "owner",
  fetchedAt: 0,
  ...fields,
});

const index = createRecordIndex([
  createRecord("jose", { firstName: "José", lastName: "Álvarez", phonesE164: ["+447400123456"] }),
  createRecord("obrien", { lastName: "O'Brien", phonesE164: ["+447400123456"] }),
  createRecord("discount", { company: "50% Off", emails: ["buyer@off.example"] }),
]);

test.each([
  ["jose", ["jose"]],
  ["  álvarez  JOSÉ ", ["jose"]],
  ["O’Brien", ["obrien"]],
  ["O'Brien\\", []],
  ["50%", ["discount"]],
  ["buyer@off", ["discount"]],
  ["07400 123", ["jose", "obrien"]],
])("searching for %j", (text, expectedIds) => {
  expect(index.search(text).map(({ id }) => id)).toEqual(expectedIds);
});

test("a shared number finds each of its records", () => {
  expect(index.findByPhone("+447400123456")).toHaveLength(2);
});
