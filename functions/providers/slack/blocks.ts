import { truncateText } from "@ringnote/domains/shared/truncateText";
import type {
  ActionsBlock,
  Button,
  ContextBlock,
  DividerBlock,
  HeaderBlock,
  KnownBlock,
  MrkdwnElement,
  PlainTextElement,
  SectionBlock,
} from "@slack/types";

/** `text` is what a notification and a screen reader show. */
export type SlackMessage = { text: string; blocks: KnownBlock[] };

const MAX_SECTION_LENGTH = 3000;
const DEFAULT_MAX_TEXT_LENGTH = 80;

export const DIVIDER: DividerBlock = { type: "divider" };

/** Returns users' `text` as one line of at most `maxLength` characters, without mentions or links. */
export const escapeText = (text: string, maxLength = DEFAULT_MAX_TEXT_LENGTH): string =>
  truncateText(text.replace(/\s+/g, " ").trim(), maxLength)
    .replaceAll("&", "&amp;")
    .replaceAll("<", "&lt;")
    .replaceAll(">", "&gt;");

export const formatLink = (url: string, label: string): string =>
  `<${escapeText(url, Infinity).replaceAll("|", "%7C")}|${escapeText(label)}>`;

export const buildPlainText = (text: string): PlainTextElement => ({ type: "plain_text", text });

/** Without `verbatim`, Slack turns a bare `@channel` into a mention. */
const buildMarkdown = (text: string): MrkdwnElement => ({ type: "mrkdwn", text, verbatim: true });

export const buildHeader = (text: string): HeaderBlock => ({
  type: "header",
  text: buildPlainText(text),
});

/** Omits the last of `lines` until the rest fit, so that no entity or link is cut. */
export const buildSection = (...lines: string[]): SectionBlock => {
  const text = lines.filter(Boolean).join("\n");
  return text.length > MAX_SECTION_LENGTH
    ? buildSection(...lines.slice(0, -1))
    : { type: "section", text: buildMarkdown(text) };
};

export const buildFields = (fields: string[]): SectionBlock => ({
  type: "section",
  fields: fields.map(buildMarkdown),
});

export const buildContext = (text: string): ContextBlock => ({
  type: "context",
  elements: [buildMarkdown(text)],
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
