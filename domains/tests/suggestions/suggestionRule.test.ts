import { describe, expect, test } from "vitest";
import { createInteraction, type Interaction } from "../../interactions/interaction";
import { derivePersonName } from "../../suggestions/personName";
import { buildSuggestedRecord, findEvidence } from "../../suggestions/suggestionRule";

const ADDRESS = "john.doe@acme.example";
const SETTINGS = { internalDomains: ["fernhill.example"], exclusions: [] };

const createItem = (address: string, fields: Partial<Interaction>) =>
  createInteraction(
    {
      id: "id",
      memberId: "member",
      kind: "email",
      source: "mailbox",
      direction: "inbound",
      startedAt: 0,
      unmatchedEmails: [address],
      ...fields,
    },
    0,
  );

const createEmails = (address: string, ...threadIds: string[]) =>
  threadIds.map((threadId) =>
    createItem(address, { email: { threadId, providerMessageId: "message", text: null } }),
  );

const createMeeting = (details: Partial<Interaction["meeting"]> = {}) =>
  createItem(ADDRESS, {
    kind: "meeting",
    meeting: {
      status: "confirmed",
      allDay: null,
      location: null,
      joinUrl: null,
      isOrganizer: false,
      isAccepted: true,
      origin: { calendarId: "primary", eventId: "event" },
      ...details,
    },
  });

describe("findEvidence", () => {
  test("two threads qualify", () => {
    const evidence = findEvidence(ADDRESS, createEmails(ADDRESS, "a", "b"), SETTINGS);

    expect(evidence?.reason).toEqual({ kind: "email", threadCount: 2 });
  });

  test("several messages of one thread do not qualify", () => {
    expect(findEvidence(ADDRESS, createEmails(ADDRESS, "a", "a", "a"), SETTINGS)).toBeNull();
  });

  test("one accepted meeting qualifies", () => {
    expect(findEvidence(ADDRESS, [createMeeting()], SETTINGS)?.reason).toEqual({ kind: "meeting" });
  });

  test.each([{ isAccepted: false }, { status: "cancelled" }, { status: "withdrawn" }] as const)(
    "a meeting with %j does not qualify",
    (details) => {
      expect(findEvidence(ADDRESS, [createMeeting(details)], SETTINGS)).toBeNull();
    },
  );

  test("a meeting with more than 25 unknown guests does not qualify", () => {
    const guests = Array.from({ length: 25 }, (_, index) => `guest${index}@acme.example`);
    const webinar = { ...createMeeting(), unmatchedEmails: [ADDRESS, ...guests] };

    expect(findEvidence(ADDRESS, [webinar], SETTINGS)).toBeNull();
  });

  test.each([
    "john.doe@gmail.com",
    "kofi@eu.fernhill.example",
    "support@vendor.example",
    "sc-noreply@vendor.example",
  ])("%s never qualifies", (address) => {
    expect(findEvidence(address, createEmails(address, "a", "b"), SETTINGS)).toBeNull();
  });

  test("an address in an excluded domain does not qualify", () => {
    const exclusions = [{ type: "domain" as const, value: "acme.example", label: null }];

    expect(findEvidence(ADDRESS, [createMeeting()], { ...SETTINGS, exclusions })).toBeNull();
  });
});

test.each([
  ["Doe, John", "jd@acme.example", "John", "Doe"],
  ["DOE, JOHN", "jd@acme.example", "John", "Doe"],
  ["'John Doe'", "jd@acme.example", "John", "Doe"],
  ["Dr. John Doe, PhD", "jd@acme.example", "John", "Doe"],
  ["John Doe | Acme", "jd@acme.example", "John", "Doe"],
  ["John Doe (he/him)", "jd@acme.example", "John", "Doe"],
  ["Anna van der Berg", "a@acme.example", "Anna", "van der Berg"],
  ["Mary-Jane O'Neil", "a@acme.example", "Mary-Jane", "O'Neil"],
  ["José Álvarez", "a@acme.example", "José", "Álvarez"],
  ["John", "john.doe@acme.example", "John", "Doe"],
  [null, "john_doe2+crm@acme.example", "John", "Doe"],
  ["john.doe@acme.example", "john.doe@acme.example", "John", "Doe"],
  ["John", "john@acme.example", "John", ""],
  [null, "jdoe@acme.example", "", ""],
  [",", "jdoe@acme.example", "", ""],
])("the name of %s <%s> is %s / %s", (displayName, address, firstName, lastName) => {
  expect(derivePersonName(displayName, address)).toEqual({ firstName, lastName });
});

test.each([
  ["jo@acme.example", "Acme"],
  ["jo@mail.blue-harbor.co.uk", "Blue Harbor"],
])("the company of the lead %s is %s", (address, company) => {
  expect(buildSuggestedRecord(address, "Jo Doe", null)).toMatchObject({ type: "lead", company });
});
