import type { Member } from "@ringnote/domains/accounts/member";
import type { AuthorizationResult } from "@ringnote/domains/connections/operations";
import { slackBotEndpoint } from "@ringnote/functions/features/chat/slackBot";
import {
  completeAuthorization,
  startAuthorization,
} from "@ringnote/functions/features/authorization/authorization";
import type { FakeSlackTeam } from "../fakes/slack/createFakeSlackTeam";
import type { DevServer } from "../stack/devServer";
import type { Team } from "./createTeam";

/** `outsider` is in the Slack team and not in the workspace. */
export type SlackUserKey = "rep" | "secondRep" | "thirdRep" | "manager" | "admin" | "outsider";

export type Slack = FakeSlackTeam & { userIds: Record<SlackUserKey, string> };

export const getSlackRequestUrl = ({ settings }: DevServer["context"]): string =>
  `${settings.functionsBaseUrl}/${slackBotEndpoint.functionName}`;

/** Creates a Slack team with a user for each member of `team`. Ringnote is not installed in it. */
export const createSlackTeam = (
  { context, fakes }: DevServer,
  team: Team,
  name = "Fernhill",
): Slack => {
  const slackTeam = fakes.slack.createTeam({ name, requestUrl: getSlackRequestUrl(context) });
  const addMember = ({ displayName, email }: Member): string =>
    slackTeam.addUser({ name: displayName, email });
  const userIds = {
    rep: addMember(team.rep),
    secondRep: addMember(team.secondRep),
    thirdRep: addMember(team.thirdRep),
    manager: addMember(team.manager),
    admin: addMember(team.admin),
    outsider: slackTeam.addUser({ name: "Noor Haddad", email: `noor@${team.domain}` }),
  };
  return { ...slackTeam, userIds };
};

/** Runs the real consent flow, as Add to Slack does. */
export const authorizeSlack = async (
  { context }: DevServer,
  admin: Member,
  slackTeam: FakeSlackTeam,
): Promise<AuthorizationResult> => {
  const { authorizationUrl } = await startAuthorization(context, admin, { provider: "slack" });
  return completeAuthorization(context, admin, {
    callbackUrl: slackTeam.approveInstallation(authorizationUrl),
  });
};

export const connectSlack = async (server: DevServer, team: Team): Promise<Slack> => {
  const slack = createSlackTeam(server, team);
  await authorizeSlack(server, team.admin, slack);
  return slack;
};
