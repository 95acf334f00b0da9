import { randomUUID } from "node:crypto";
import type { SimpleFaker } from "@faker-js/faker";
import { createTimedRange, toFakePerson } from "@ringnote/dev/seed/meetings";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { EMAIL_TEXT, formatContent } from "./oracle";
import type { Scenario } from "./scenario";

const SHARING_PROBABILITY = 0.3;
const MEETING_DURATION_MINUTES = 30;

/** What happens in the members' mailboxes and calendars. */
export const createAccountWorkload = (scenario: Scenario, random: SimpleFaker) => {
  const { fakes, context } = scenario.server;
  const { calendar } = fakes.google;
  const { helpers } = random;
  const plannedChanges: (() => void)[] = [];

  const selectAccounts = () =>
    helpers.arrayElements(scenario.accounts, random.datatype.boolean(SHARING_PROBABILITY) ? 2 : 1);

  const selectStart = () =>
    (Math.floor(context.getTime() / MINUTE_MS) + random.number.int(60)) * MINUTE_MS;

  return {
    /** Some emails reach the inbox only when the member moves them out of spam. */
    addEmail: () => {
      const { recordId, email: from } = helpers.arrayElement(scenario.customers);
      const { serial } = scenario.addExpectation({ kind: "email", state: "logged", recordId });
      const accounts = selectAccounts();
      const folder = random.datatype.boolean(0.1) ? "spam" : "inbox";
      const email = {
        from,
        to: accounts.map(({ member }) => member.email),
        messageId: `<${randomUUID()}@customer.example>`,
        subject: formatContent(serial),
        text: EMAIL_TEXT,
      };
      for (const { member, provider } of accounts) {
        const { mail } = fakes[provider];
        const stored = mail.deliver(member.email, { ...email, folder });
        if (folder === "spam") plannedChanges.push(() => mail.move(member.email, stored, "inbox"));
      }
    },

    /** Some meetings are later moved and renamed, or cancelled. */
    addMeeting: () => {
      const { recordId, email } = helpers.arrayElement(scenario.customers);
      const change = helpers.arrayElement(["move", "move", "cancel", null, null, null]);
      const state = change === "cancel" ? "cancelled" : "logged";
      const expectation = scenario.addExpectation({ kind: "meeting", state, recordId });
      const [organizer, ...colleagues] = selectAccounts();

      const schedule = (title: string) => {
        const startAt = selectStart();
        expectation.meeting = { title, startAt };
        return { title, time: createTimedRange(startAt, MEETING_DURATION_MINUTES) };
      };
      const selector = calendar.createMeeting({
        ...schedule(formatContent(expectation.serial)),
        issuer: organizer!.provider,
        organizer: toFakePerson(organizer!.member),
        attendees: [
          { email, name: "Buyer" },
          ...colleagues.map(({ member }) => toFakePerson(member)),
        ],
      });
      if (change === "cancel") plannedChanges.push(() => calendar.cancelMeeting(selector));
      if (change === "move") {
        const title = `${formatContent(expectation.serial)} (moved)`;
        plannedChanges.push(() => calendar.updateMeeting(selector, schedule(title)));
      }
    },

    applyPlannedChanges: () => plannedChanges.splice(0).forEach((applyChange) => applyChange()),
  };
};
