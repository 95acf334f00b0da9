import { addMessage, showView } from "./conversation";
import { createSlackId, SlackApiError, type FakeSlackUser, type TeamState } from "./teamState";

/** Slack can return fewer users than `limit`; a small page exercises the cursor. */
const MAX_PAGE_SIZE = 4;

type ApiCall = { team: TeamState; parameters: Record<string, string | undefined>; now: number };

type ApiMethod = { scope: string | null; handle: (call: ApiCall) => object };

const SLACKBOT = {
  id: "USLACKBOT",
  name: "slackbot",
  deleted: false,
  is_bot: false,
  profile: { real_name: "Slackbot" },
};

const toApiUser = (team: TeamState, user: FakeSlackUser): object => ({
  id: user.id,
  team_id: team.id,
  name: user.email.split("@")[0],
  deleted: user.isDeactivated,
  is_bot: false,
  is_email_confirmed: user.isEmailConfirmed,
  profile: {
    real_name: user.name,
    ...(team.installation?.scopes.includes("users:read.email") && { email: user.email }),
  },
});

const getUser = (
  team: TeamState,
  isMatch: (user: FakeSlackUser) => boolean,
  errorCode: string,
): FakeSlackUser => {
  const user = team.users.find(isMatch);
  if (!user) throw new SlackApiError(errorCode);
  return user;
};

const getDirectChannelId = ({ id }: FakeSlackUser): string => `D${id.slice(1)}`;

export const API_METHODS: Record<string, ApiMethod> = {
  "auth.test": { scope: null, handle: ({ team }) => ({ team: team.name, team_id: team.id }) },

  "auth.revoke": {
    scope: null,
    handle: ({ team }) => {
      team.installation = null;
      return { revoked: true };
    },
  },

  "users.list": {
    scope: "users:read",
    handle: ({ team, parameters: { cursor = "0", limit = MAX_PAGE_SIZE } }) => {
      const members = [SLACKBOT, ...team.users.map((user) => toApiUser(team, user))];
      const endIndex = Number(cursor) + Math.min(Number(limit), MAX_PAGE_SIZE);
      return {
        members: members.slice(Number(cursor), endIndex),
        response_metadata: { next_cursor: endIndex < members.length ? String(endIndex) : "" },
      };
    },
  },

  "users.info": {
    scope: "users:read",
    handle: ({ team, parameters }) => ({
      user: toApiUser(
        team,
        getUser(team, ({ id }) => id === parameters.user, "user_not_found"),
      ),
    }),
  },

  "users.lookupByEmail": {
    scope: "users:read.email",
    handle: ({ team, parameters }) => {
      const isMatch = ({ email, isDeactivated }: FakeSlackUser): boolean =>
        !isDeactivated && email.toLowerCase() === parameters.email?.toLowerCase();
      return { user: toApiUser(team, getUser(team, isMatch, "users_not_found")) };
    },
  },

  "conversations.open": {
    scope: "im:write",
    handle: ({ team, parameters }) => {
      const user = getUser(team, ({ id }) => id === parameters.users, "user_not_found");
      if (user.isDeactivated) throw new SlackApiError("user_disabled");
      return { channel: { id: getDirectChannelId(user) } };
    },
  },

  "chat.postMessage": {
    scope: "chat:write",
    handle: ({ team, parameters: { channel, text, blocks }, now }) => {
      const { id } = getUser(
        team,
        (user) => getDirectChannelId(user) === channel,
        "channel_not_found",
      );
      addMessage(team, id, "direct", { text, blocks: blocks && JSON.parse(blocks) });
      return { channel, ts: (now / 1000).toFixed(6) };
    },
  },

  "views.open": {
    scope: null,
    handle: ({ team, parameters: { trigger_id: triggerId = "", view = "{}" }, now }) => {
      const trigger = team.triggers.get(triggerId);
      if (!trigger) throw new SlackApiError("invalid_trigger_id");
      if (trigger.expiresAt <= now) throw new SlackApiError("expired_trigger_id");
      team.triggers.delete(triggerId);
      const id = createSlackId("V");
      showView(team, trigger.userId, id, JSON.parse(view));
      return { view: { id } };
    },
  },

  "views.update": {
    scope: null,
    handle: ({ team, parameters: { view_id: viewId = "", view = "{}" } }) => {
      const { id: userId } = getUser(
        team,
        ({ id }) => team.openViews.get(id)?.id === viewId,
        "not_found",
      );
      showView(team, userId, viewId, JSON.parse(view));
      return { view: { id: viewId } };
    },
  },
};
