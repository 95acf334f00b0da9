import { expect, test } from "vitest";
import type { MailMessage } from "../../email/mailMessage";
import { screenMessage, type ScreeningRules } from "../../email/screenMessage";

const toAddress = (email: string) => ({ email, name: null });
const MEMBER = toAddress("sam@fernhill.example");
const COLLEAGUE = toAddress("kofi@fernhill.example");
const CUSTOMER = toAddress("priya@larkfield.example");
const EXCLUDED = toAddress("doctor@clinic.example");

const RULES: ScreeningRules = {
  ownAddresses: [MEMBER.email],
  internalDomains: ["fernhill.example"],
  exclusions: [{ type: "email", value: EXCLUDED.email, label: null }],
  earliestAt: 1000,
};

const screenTestMessage = (fields: Partial<MailMessage>, rules: Partial<ScreeningRules> = {}) =>
  screenMessage(
    {
      providerMessageId: "1",
      internetMessageId: "<1@larkfield.example>",
      threadId: "1",
      location: "received",
      receivedAt: 2000,
      from: CUSTOMER,
      recipients: [MEMBER],
      subject: "Pricing",
      headers: {},
      isCalendarMessage: false,
      body: {},
      ...fields,
    },
    { ...RULES, ...rules },
  );

test("a customer's message is inbound and lists each external person once", () => {
  expect(screenTestMessage({ recipients: [MEMBER, COLLEAGUE, CUSTOMER] })).toMatchObject({
    direction: "inbound",
    participants: [CUSTOMER],
  });
});

test("a colleague's message to a customer is outbound", () => {
  expect(screenTestMessage({ from: COLLEAGUE, recipients: [CUSTOMER, MEMBER] })?.direction).toBe(
    "outbound",
  );
});

test("an excluded recipient is not a participant", () => {
  expect(screenTestMessage({ recipients: [MEMBER, EXCLUDED] })?.participants).toEqual([CUSTOMER]);
});

test("a member's free-mail domain is not internal", () => {
  const rules = { ownAddresses: ["sam@gmail.com"] };

  expect(screenTestMessage({ from: toAddress("priya@gmail.com") }, rules)).not.toBeNull();
});

const createGroupHeaders = (domain: string) => ({
  "mailing-list": `list sales@${domain}; contact sales+owners@${domain}`,
  "list-id": `<sales.${domain}>`,
  "list-unsubscribe": "<mailto:unsubscribe@googlegroups.example>",
  precedence: "list",
  "x-original-sender": CUSTOMER.email,
});

test.for([CUSTOMER.email, "sales@fernhill.example"])(
  "a customer's message through the team's Google Group is inbound with the sender %s",
  (sender) => {
    const headers = createGroupHeaders("fernhill.example");

    expect(screenTestMessage({ from: toAddress(sender), headers })).toMatchObject({
      direction: "inbound",
      participants: [CUSTOMER],
    });
  },
);

test("participants are limited to 50", () => {
  const recipients = Array.from({ length: 80 }, (_, index) => toAddress(`p${index}@acme.example`));

  expect(screenTestMessage({ recipients })?.participants).toHaveLength(50);
});

test("`Auto-Submitted: no` marks a person's message", () => {
  expect(screenTestMessage({ headers: { "auto-submitted": "no" } })).not.toBeNull();
});

test.for<[string, Partial<MailMessage>]>([
  ["internal mail", { from: COLLEAGUE }],
  ["mail from an excluded sender", { from: EXCLUDED, recipients: [MEMBER, CUSTOMER] }],
  ["mail before `earliestAt`", { receivedAt: 999 }],
  ["mail without a sender", { from: null }],
  ["a mailing list post", { headers: { "list-id": "<news.larkfield.example>" } }],
  ["a post to another company's Google Group", { headers: createGroupHeaders("other.example") }],
  ["bulk precedence", { headers: { precedence: "Bulk" } }],
  ["a delivery report", { headers: { "content-type": "multipart/report; report-type=x" } }],
  ["an Outlook automatic reply", { subject: "Automatic reply: Pricing" }],
])("%s is skipped", ([, fields]) => {
  expect(screenTestMessage(fields)).toBeNull();
});
