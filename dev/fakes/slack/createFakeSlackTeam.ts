import type { OAuthServer } from "./createOAuthServer";
import { createUserActions, type UserActions } from "./createUserActions";
import { signRequest } from "./signedRequest";
import {
  createSlackId,
  type FakeSlackMessage,
  type FakeSlackUser,
  type SlackState,
  type TeamState,
} from "./teamState";

type NewUser = Pick<FakeSlackUser, "name" | "email"> & Partial<FakeSlackUser>;

export type NewSlackTeam = Pick<TeamState, "name" | "requestUrl">;

export type FakeSlackTeam = UserActions & {
  state: TeamState;
  chatPageUrl: string;
  /** Returns the new user's id. */
  addUser: (user: NewUser) => string;
  /** Returns the URL that Allow on the consent page redirects to. */
  approveInstallation: (authorizationUrl: string) => string;
  /** Sends an Events API event. A `retryNumber` above 0 marks it as a retry. */
  sendEvent: (event: { type: string }, retryNumber?: number) => Promise<Response>;
  /** Invalidates the bot token and sends no event. */
  revokeToken: () => void;
  /** Starts an instance of the app. The Functions emulator ignores `minInstances`. */
  warmUpApp: () => Promise<unknown>;
  listMessages: (userId: string) => FakeSlackMessage[];
};

export const createFakeSlackTeam = (
  slack: SlackState,
  oauth: OAuthServer,
  options: NewSlackTeam,
): FakeSlackTeam => {
  const team: TeamState = {
    ...options,
    id: createSlackId("T"),
    users: [],
    installation: null,
    messages: [],
    openViews: new Map(),
    triggers: new Map(),
    responseUrls: new Map(),
    faults: [],
    calledMethods: [],
  };
  slack.teams.push(team);
  const actions = createUserActions(slack, team);

  return {
    ...actions,
    state: team,
    chatPageUrl: `${slack.origin}/chat/${team.id}`,
    addUser: (user) => {
      const id = createSlackId("U");
      team.users.push({ id, isEmailConfirmed: true, isDeactivated: false, ...user });
      return id;
    },
    approveInstallation: (authorizationUrl) => oauth.answerConsent(authorizationUrl, team),
    sendEvent: (event, retryNumber = 0) => {
      const envelope = {
        type: "event_callback",
        team_id: team.id,
        event_id: createSlackId("Ev"),
        event,
      };
      const request = signRequest(envelope, slack.getTime());
      if (retryNumber > 0) request.headers["X-Slack-Retry-Num"] = String(retryNumber);
      return actions.deliver(request);
    },
    warmUpApp: () => fetch(team.requestUrl),
    revokeToken: () => void (team.installation = null),
    listMessages: (userId) =>
      team.messages.filter(
        (message) => message.userId === userId || message.visibility === "channel",
      ),
  };
};
