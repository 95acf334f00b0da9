import type { Page } from "@playwright/test";
import type { FakeEmail } from "@ringnote/dev/fakes/mail/fakeEmail";
import { connectAccount } from "@ringnote/dev/seed/connectAccount";
import type { Member } from "@ringnote/domains/accounts/member";
import type { BrowserServer } from "./browserFixtures";

export const ERIN = { name: "Walsh, Erin", address: "erin.walsh@cobaltmarine.example" };

/** Connects a mailbox that holds two threads from each of `senders`. */
export const importThreads = async (
  server: BrowserServer,
  member: Member,
  senders: FakeEmail["from"][],
) => {
  for (const from of [...senders, ...senders]) {
    const receivedAt = server.context.getTime() - 60_000;
    server.fakes.google.mail.deliver(member.email, { from, receivedAt });
  }
  await connectAccount(server, member, "google", "allow_mail");
};

export const getSuggestionCard = (page: Page, name: string) =>
  page.getByTestId("suggestion-card").filter({ hasText: name });
