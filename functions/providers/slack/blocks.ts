import type {
  ActionsBlock,
  Button,
  ContextBlock,
  DividerBlock,
  HeaderBlock,
  KnownBlock,
  PlainTextElement,
  SectionBlock,
} from "@slack/types";

/** `text` is the plain text that a notification and a screen reader show. */
export type SlackMessage = { text: string; blocks: KnownBlock[] };

export const DIVIDER: DividerBlock = { type: "divider" };

/** Without `emoji: false`, Slack shows a name such as `:x:` as an emoji. */
export const buildPlainText = (text: string): PlainTextElement => ({
  type: "plain_text",
  text,
  emoji: false,
});

export const buildHeader = (text: string): HeaderBlock => ({
  type: "header",
  text: buildPlainText(text),
});

export const buildSection = (text: string): SectionBlock => ({
  type: "section",
  text: buildPlainText(text),
});

/** Only mrkdwn can make a field's label bold, and it has no escape: pass no users' text. */
export const buildFields = (valuesByLabel: Record<string, string>): SectionBlock => ({
  type: "section",
  fields: Object.entries(valuesByLabel).map(([label, value]) => ({
    type: "mrkdwn",
    text: `*${label}*\n${value}`,
  })),
});

export const buildContext = (text: string): ContextBlock => ({
  type: "context",
  elements: [buildPlainText(text)],
});

/** Pressing the button runs `commandText` as if it followed the slash command. */
export const buildCommandButton = (label: string, commandText: string): Button => ({
  type: "button",
  text: buildPlainText(label),
  action_id: commandText,
  value: commandText,
});

export const buildActions = (buttons: Button[]): ActionsBlock => ({
  type: "actions",
  elements: buttons,
});

export const buildTextMessage = (text: string): SlackMessage => ({
  text,
  blocks: [buildSection(text)],
});

/** Returns `message` as Slack receives it. Unescaped, `<!channel>` in `text` would be a mention. */
export const encodeMessage = ({
  text,
  blocks,
}: SlackMessage): SlackMessage & { mrkdwn: false } => ({
  text: text.replaceAll("&", "&amp;").replaceAll("<", "&lt;").replaceAll(">", "&gt;"),
  mrkdwn: false,
  blocks,
});
