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
  const crm = await connectSalesforce(server, team);
  await seedCompetitors(server, team);
  seedMeetings(server, team);
  await seedMailboxes(server, team);
  await connectSlack(server, team);
  await seedHistory(server, team, crm);

  return team;
};
