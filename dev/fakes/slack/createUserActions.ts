import { randomUUID } from "node:crypto";
import { MINUTE_MS, SECOND_MS } from "@ringnote/domains/shared/durations";
import type { Button } from "@slack/types";
import { addReply, listInputs, showView } from "./conversation";
import { signRequest, type SignedRequest } from "./signedRequest";
import type { SlackState, TeamState } from "./teamState";

/** The time that the app has to acknowledge a request, and to use its `trigger_id`. */
const ACKNOWLEDGEMENT_TIMEOUT_MS = 3 * SECOND_MS;
const RESPONSE_URL_LIFETIME_MS = 30 * MINUTE_MS;

/** What a person does in Slack. An action throws when the app does not acknowledge it in time. */
export type UserActions = {
  /** Sends `request` to the app's request URL. */
  deliver: (request: SignedRequest) => Promise<Response>;
  buildCommandRequest: (userId: string, text: string) => SignedRequest;
  runCommand: (userId: string, text: string) => Promise<void>;
  /** `label` is the text or the `action_id` of a button. */
  pressButton: (messageId: string, label: string) => Promise<void>;
  /** Submits the open form with `changes`, which are by block id. */
  submitForm: (userId: string, changes?: Record<string, string>) => Promise<void>;
  closeForm: (userId: string) => void;
};

const encodeText = (text: string): string =>
  text.replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll(">", "&gt;");

export const createUserActions = (
  { origin, getTime }: SlackState,
  team: TeamState,
): UserActions => {
  const createTriggerId = (userId: string): string => {
    const triggerId = randomUUID().replaceAll("-", ".");
    team.triggers.set(triggerId, { userId, expiresAt: getTime() + ACKNOWLEDGEMENT_TIMEOUT_MS });
    return triggerId;
  };

  const createResponseUrl = (userId: string, messageId: string | null): string => {
    const token = randomUUID();
    team.responseUrls.set(token, {
      userId,
      messageId,
      useCount: 0,
      expiresAt: getTime() + RESPONSE_URL_LIFETIME_MS,
    });
    return `${origin}/responses/${token}`;
  };

  const deliver: UserActions["deliver"] = (request) =>
    fetch(team.requestUrl, {
      ...request,
      method: "POST",
      signal: AbortSignal.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS),
    });

  const readAcknowledgement = async (request: SignedRequest): Promise<string> => {
    const response = await deliver(request);
    if (response.status !== 200) throw new Error(`The app answered with status ${response.status}`);
    return response.text();
  };

  const sendInteraction = (userId: string, fields: object): Promise<string> => {
    const payload = {
      ...fields,
      team: { id: team.id },
      user: { id: userId },
      trigger_id: createTriggerId(userId),
    };
    return readAcknowledgement(
      signRequest(new URLSearchParams({ payload: JSON.stringify(payload) }), getTime()),
    );
  };

  const buildCommandRequest: UserActions["buildCommandRequest"] = (userId, text) => {
    const fields = {
      command: "/ringnote",
      text: encodeText(text),
      team_id: team.id,
      user_id: userId,
      trigger_id: createTriggerId(userId),
      response_url: createResponseUrl(userId, null),
    };
    return signRequest(new URLSearchParams(fields), getTime());
  };

  return {
    deliver,
    buildCommandRequest,

    runCommand: async (userId, text) => {
      const body = await readAcknowledgement(buildCommandRequest(userId, text));
      if (body) addReply(team, userId, JSON.parse(body));
    },

    pressButton: async (messageId, label) => {
      const message = team.messages.find(({ id }) => id === messageId);
      const buttons = message?.blocks.flatMap((block) => {
        if (block.type === "actions") return block.elements as Button[];
        return block.type === "section" && block.accessory ? [block.accessory as Button] : [];
      });
      const button = buttons?.find(
        ({ text, action_id }) => text.text === label || action_id === label,
      );
      if (!message || !button) throw new Error(`Message "${messageId}" has no button "${label}"`);
      const response_url = createResponseUrl(message.userId, messageId);
      await sendInteraction(message.userId, {
        type: "block_actions",
        actions: [button],
        response_url,
      });
    },

    submitForm: async (userId, changes = {}) => {
      const openView = team.openViews.get(userId);
      if (!openView?.view.submit) throw new Error(`User "${userId}" has no open form`);
      const { id, view, values } = openView;
      Object.assign(values, changes);
      const inputs = listInputs(view);
      const blankInputs = inputs.filter(({ block_id, optional }) => !optional && !values[block_id]);
      openView.errors = Object.fromEntries(
        blankInputs.map(({ block_id }) => [block_id, "Please complete this required field."]),
      );
      if (blankInputs.length > 0) return;

      const stateEntries = inputs.map(({ block_id, element: { type, action_id = "" } }) => [
        block_id,
        { [action_id]: { type, value: values[block_id] || null } },
      ]);
      const state = { values: Object.fromEntries(stateEntries) };
      const body = await sendInteraction(userId, {
        type: "view_submission",
        view: { ...view, id, state },
      });
      const acknowledgement = JSON.parse(body || "{}");
      if (acknowledgement.response_action === "errors") openView.errors = acknowledgement.errors;
      else if (acknowledgement.response_action === "update")
        showView(team, userId, id, acknowledgement.view);
      else team.openViews.delete(userId);
    },

    closeForm: (userId) => void team.openViews.delete(userId),
  };
};
