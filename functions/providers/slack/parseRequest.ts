import { mapValues, unescape } from "es-toolkit";

type UserRequest = { teamId: string; userId: string; triggerId: string };

/** A slash command, or a button whose value is the text of one. */
export type CommandRequest = UserRequest & {
  type: "command";
  text: string;
  responseUrl: string;
  isButton: boolean;
};

export type SubmissionRequest = UserRequest & {
  type: "submission";
  viewId: string;
  metadata: string;
  /** By block id. An empty input is `""`. */
  values: Record<string, string>;
};

export type SlackRequest =
  | CommandRequest
  | SubmissionRequest
  | { type: "challenge"; challenge: string }
  | { type: "revocation"; teamId: string }
  | { type: "ignored" };

type InteractionPayload = { team: { id: string }; user: { id: string }; trigger_id: string } & (
  | { type: "block_actions"; response_url: string; actions: { value?: string }[] }
  | {
      type: "view_submission";
      view: {
        id: string;
        private_metadata: string;
        state: { values: Record<string, Record<string, { value?: string | null }>> };
      };
    }
);

type CommandBody = Record<
  "command" | "text" | "team_id" | "user_id" | "trigger_id" | "response_url",
  string
>;
type EventBody = { type: string; challenge: string; team_id: string; event?: { type: string } };
type RequestBody = CommandBody | EventBody | { payload: string };

const REVOCATION_EVENTS = ["app_uninstalled", "tokens_revoked"];

/** `<mailto:jo@acme.com|jo@acme.com>` and other links that Slack makes of pasted text. */
const LINK_PATTERN = /<(?:mailto:|tel:|https?:\/\/)([^<>|]*)(?:\|([^<>]*))?>/g;

const decodeText = (text: string): string =>
  unescape(text.replace(LINK_PATTERN, (_link, target: string, label?: string) => label ?? target));

const parseCommand = (body: CommandBody): SlackRequest => ({
  type: "command",
  teamId: body.team_id,
  userId: body.user_id,
  triggerId: body.trigger_id,
  text: decodeText(body.text),
  responseUrl: body.response_url,
  isButton: false,
});

const parseInteraction = (payload: InteractionPayload): SlackRequest => {
  const sender = {
    teamId: payload.team.id,
    userId: payload.user.id,
    triggerId: payload.trigger_id,
  };
  switch (payload.type) {
    case "block_actions": {
      const text = payload.actions[0]?.value ?? "";
      return {
        ...sender,
        type: "command",
        text,
        responseUrl: payload.response_url,
        isButton: true,
      };
    }
    case "view_submission": {
      const { id, private_metadata: metadata, state } = payload.view;
      const values = mapValues(state.values, (inputs) => Object.values(inputs)[0]?.value ?? "");
      return { ...sender, type: "submission", viewId: id, metadata, values };
    }
    default:
      return { type: "ignored" };
  }
};

/** Parses the body of a request whose signature is valid. */
export const parseSlackRequest = (body: RequestBody): SlackRequest => {
  if ("command" in body) return parseCommand(body);
  if ("payload" in body) return parseInteraction(JSON.parse(body.payload) as InteractionPayload);
  if (body.type === "url_verification") return { type: "challenge", challenge: body.challenge };
  return REVOCATION_EVENTS.includes(body.event?.type ?? "")
    ? { type: "revocation", teamId: body.team_id }
    : { type: "ignored" };
};
