import type { DevServer } from "../stack/devServer";
import { connectSalesforce } from "./connectSalesforce";
import { connectSlack } from "./connectSlack";
import { seedCompetitors } from "./competitors";
import { createTeam, type Team, type TeamOptions } from "./createTeam";
import { seedMeetings } from "./meetings";
import { seedHistory } from "./seedHistory";
import { seedMailboxes } from "./seedMailboxes";

/** Creates the workspace that `npm run dev` opens with. */
export const seedDemo = async (server: DevServer, options: TeamOptions): Promise<Team> => {
  const team = await createTeam(server, { ...options, captureRule: { logTexts: true } });

  // Salesforce
  const crm = await connectSalesforce(server, team);

  // Competitors
  await seedCompetitors(server, team);

  // Mailboxes and calendars
  seedMeetings(server, team);
  await seedMailboxes(server, team);

  // Slack
  await connectSlack(server, team);

  // History
  await seedHistory(server, team, crm);

  return team;
};
