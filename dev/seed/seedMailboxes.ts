import type { Member } from "@ringnote/domains/accounts/member";
import type { AccountProvider } from "@ringnote/domains/connections/connection";
import { HOUR_MS, MINUTE_MS } from "@ringnote/domains/shared/durations";
import type { DevServer } from "../stack/devServer";
import { connectAccount } from "./connectAccount";
import type { Team } from "./createTeam";
import { MAIL_THREADS, type MailThread } from "./mailThreads";

const REPLY_DELAY_MS = 100 * MINUTE_MS;

/** One rep uses Microsoft, so that the demo runs both providers. */
const getDemoProvider = (team: Team, member: Member): AccountProvider =>
  member.id === team.secondRep.id ? "microsoft" : "google";

const deliverThread = (server: DevServer, team: Team, thread: MailThread): void => {
  const member = team[thread.owner];
  const { mail } = server.fakes[getDemoProvider(team, member)];
  const memberAddress = { name: member.displayName, address: member.email };
  const lastReceivedAt = server.context.getTime() - thread.ageHours * HOUR_MS;

  thread.texts.forEach((text, index) => {
    const isInbound = index % 2 === 0;
    mail.deliver(member.email, {
      from: isInbound ? thread.correspondent : memberAddress,
      to: [isInbound ? memberAddress : thread.correspondent],
      threadId: Buffer.from(thread.subject).toString("hex"),
      subject: index === 0 ? thread.subject : `Re: ${thread.subject}`,
      receivedAt: lastReceivedAt - (thread.texts.length - 1 - index) * REPLY_DELAY_MS,
      text,
    });
  });
};

/** Fills the reps' mailboxes and connects mail and calendar. The admin stays unconnected. */
export const seedMailboxes = async (server: DevServer, team: Team): Promise<void> => {
  MAIL_THREADS.forEach((thread) => deliverThread(server, team, thread));
  await Promise.all(
    [team.rep, team.secondRep, team.thirdRep, team.manager].map((member) =>
      connectAccount(server, member, getDemoProvider(team, member)),
    ),
  );
};
