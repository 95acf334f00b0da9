import type { Member } from "@ringnote/domains/accounts/member";
import { parseChatCommand } from "@ringnote/domains/chat/command";
import { parsePersonText } from "@ringnote/domains/chat/personText";
import { SECOND_MS } from "@ringnote/domains/shared/durations";
import { OperationError } from "@ringnote/domains/shared/operation";
import type { ServerContext } from "../../core/context";
import { readDocument } from "../../core/documents";
import type { HttpEndpoint } from "../../core/feature";
import { buildTextMessage, type SlackMessage } from "../../providers/slack/blocks";
import {
  parseSlackRequest,
  type CommandRequest,
  type SlackRequest,
  type SubmissionRequest,
} from "../../providers/slack/parseRequest";
import { sendReply, toPrivateReply } from "../../providers/slack/reply";
import { hasValidSignature } from "../../providers/slack/signature";
import { callSlack } from "./callSlack";
import { getChatTeamCollection } from "./chatDocuments";
import { storeChatTask } from "./chatRequests";
import { findChatMember } from "./linkChatUsers";
import { buildHelpMessage } from "./messages/helpMessage";
import {
  buildProgressView,
  buildRecordForm,
  readRecordForm,
  validateRecordForm,
} from "./messages/recordForm";
import { reportFailure } from "./reportFailure";

/** Slack waits 3 seconds for the acknowledgement, so a call made before it gets less. */
const ACKNOWLEDGEMENT_CALL_TIMEOUT_MS = 2 * SECOND_MS;

/** The JSON body of the acknowledgement, or null for an empty one. */
type Acknowledgement = object | null;

const readSender = async (
  context: ServerContext,
  { teamId, userId }: CommandRequest | SubmissionRequest,
): Promise<Member> => {
  const team = await readDocument(getChatTeamCollection(context).doc(teamId));
  if (!team) throw new OperationError("chat_disconnected");
  const member = await findChatMember(context, team, userId, ACKNOWLEDGEMENT_CALL_TIMEOUT_MS);
  if (!member) throw new OperationError("chat_user_unlinked");
  return member;
};

/** Returns the reply, or null when a form has opened or `runChatCommand` will reply. */
const acceptCommand = async (
  context: ServerContext,
  request: CommandRequest,
): Promise<SlackMessage | null> => {
  const { text, triggerId, responseUrl, isButton } = request;
  const member = await readSender(context, request);
  const command = parseChatCommand(text);
  if (command.name === "help") return buildHelpMessage(command.problem);

  if (command.name === "add") {
    // `triggerId` expires after 3 seconds, so the form cannot wait for a Firestore trigger.
    const form = buildRecordForm(parsePersonText(command.recordType, command.personText));
    await callSlack(
      context,
      member.workspaceId,
      (client) => client.openView(triggerId, form),
      ACKNOWLEDGEMENT_CALL_TIMEOUT_MS,
    );
  } else {
    const target = { responseUrl, isButton };
    await storeChatTask(context, member, triggerId, { type: "command", command, target });
  }
  return null;
};

const acknowledgeCommand = async (
  context: ServerContext,
  request: CommandRequest,
): Promise<Acknowledgement> => {
  const reply = await acceptCommand(context, request).catch((error: unknown) =>
    buildTextMessage(reportFailure(context, error)),
  );
  if (!reply) return null;
  if (!request.isButton) return toPrivateReply(reply);
  // Slack ignores the body that acknowledges a button.
  await sendReply(request, reply);
  return null;
};

const acknowledgeSubmission = async (
  context: ServerContext,
  request: SubmissionRequest,
): Promise<Acknowledgement> => {
  const { triggerId, viewId } = request;
  const { values, allowDuplicate } = readRecordForm(request);
  const errors = validateRecordForm(values);
  if (errors) return { response_action: "errors", errors };
  try {
    const member = await readSender(context, request);
    await storeChatTask(context, member, triggerId, {
      type: "submission",
      viewId,
      values,
      allowDuplicate,
    });
    return { response_action: "update", view: buildProgressView(values) };
  } catch (error) {
    const view = buildRecordForm(values, { problem: reportFailure(context, error) });
    return { response_action: "update", view };
  }
};

/**
 * Tests the current token, and `callSlack` disconnects if Slack rejects it. A retried event, or
 * one about an earlier installation, therefore changes nothing.
 */
const acknowledgeRevocation = async (context: ServerContext, teamId: string): Promise<null> => {
  const team = await readDocument(getChatTeamCollection(context).doc(teamId));
  if (!team) return null;
  try {
    await callSlack(
      context,
      team.workspaceId,
      (client) => client.verifyToken(),
      ACKNOWLEDGEMENT_CALL_TIMEOUT_MS,
    );
  } catch (error) {
    if (!(error instanceof OperationError && error.reason === "chat_disconnected")) throw error;
  }
  return null;
};

const acknowledgeRequest = async (
  context: ServerContext,
  request: SlackRequest,
): Promise<Acknowledgement> => {
  switch (request.type) {
    case "command":
      return acknowledgeCommand(context, request);
    case "submission":
      return acknowledgeSubmission(context, request);
    case "revocation":
      return acknowledgeRevocation(context, request.teamId);
    case "challenge":
      return { challenge: request.challenge };
    case "ignored":
      return null;
  }
};

/** Receives slash commands, interactions and events. */
export const slackBotEndpoint: HttpEndpoint = {
  functionName: "slackBot",
  // A cold start takes longer than Slack waits.
  minInstances: 1,
  handle: async (context, request, response) => {
    const { slack } = context.settings;
    if (!slack || !hasValidSignature(request, slack.signingSecret, context.getTime())) {
      response.sendStatus(401);
      return;
    }
    try {
      const acknowledgement = await acknowledgeRequest(context, parseSlackRequest(request.body));
      if (acknowledgement) response.json(acknowledgement);
      else response.end();
    } catch (error) {
      // Slack retries an event after any status but 2xx.
      response.status(500).type("text/plain").send(reportFailure(context, error));
    }
  },
};
