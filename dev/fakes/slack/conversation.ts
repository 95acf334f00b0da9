import type { InputBlock, KnownBlock, ModalView, PlainTextInput } from "@slack/types";
import { createSlackId, SlackApiError, type FakeSlackMessage, type TeamState } from "./teamState";
import { validateBlocks, validateView } from "./validateBlocks";

export type MessageBody = { text?: string; blocks?: KnownBlock[]; response_type?: string };

export const listInputs = (
  view: ModalView,
): (InputBlock & { block_id: string; element: PlainTextInput })[] =>
  view.blocks.filter(({ type }) => type === "input") as ReturnType<typeof listInputs>;

export const addMessage = (
  team: TeamState,
  userId: string,
  visibility: FakeSlackMessage["visibility"],
  { text = "", blocks }: MessageBody,
): FakeSlackMessage => {
  if (!text && !blocks) throw new SlackApiError("no_text");
  if (blocks) validateBlocks(blocks);
  const message = { id: createSlackId("M"), userId, visibility, text, blocks: blocks ?? [] };
  team.messages.push(message);
  return message;
};

/** Adds the reply to a command, which is private unless it asks to be public. */
export const addReply = (team: TeamState, userId: string, body: MessageBody): FakeSlackMessage =>
  addMessage(team, userId, body.response_type === "in_channel" ? "channel" : "ephemeral", body);

export const showView = (
  team: TeamState,
  userId: string,
  viewId: string,
  view: ModalView,
): void => {
  validateView(view);
  const values = Object.fromEntries(
    listInputs(view).map(({ block_id, element }) => [block_id, element.initial_value ?? ""]),
  );
  team.openViews.set(userId, { id: viewId, view, values, errors: {} });
};
