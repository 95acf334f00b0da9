import type { Button, KnownBlock, TextObject } from "@slack/types";
import escapeHtml from "escape-html";

const EMOJI: Record<string, string> = { warning: "⚠️", white_check_mark: "✅" };

/** Renders `<url|label>` as a link, and any other control sequence, such as a mention, highlighted. */
const renderControlSequence = (content: string): string => {
  const [url = "", label] = content.split("|");
  return /^https?:/.test(url)
    ? `<a href="${url.replaceAll('"', "%22")}">${label ?? url}</a>`
    : `<mark>@${content}</mark>`;
};

/** mrkdwn has HTML's entities, so they pass through. */
const renderMarkdown = (text: string): string =>
  text
    .replace(/<([^<>]*)>|</g, (_match, content?: string) =>
      content ? renderControlSequence(content) : "&lt;",
    )
    .replace(/^>(.*)\n?/gm, "<blockquote>$1</blockquote>")
    .replace(/`([^`\n]+)`/g, "<code>$1</code>")
    .replace(/\*([^*\n]+)\*/g, "<b>$1</b>")
    .replace(/:(\w+):/g, (match, name: string) => EMOJI[name] ?? match);

const renderText = ({ type, text }: TextObject): string =>
  `<div class="text">${type === "mrkdwn" ? renderMarkdown(text) : escapeHtml(text)}</div>`;

const renderButton = ({ action_id = "", text }: Button): string =>
  `<button name="actionId" value="${escapeHtml(action_id)}">${escapeHtml(text.text)}</button>`;

/** Renders every block type that `validateBlocks` accepts, except inputs. */
export const renderBlock = (block: KnownBlock): string => {
  switch (block.type) {
    case "header":
      return `<h3>${escapeHtml(block.text.text)}</h3>`;
    case "section":
      return block.text
        ? `<div class="block">${renderText(block.text)}${block.accessory ? renderButton(block.accessory as Button) : ""}</div>`
        : `<div class="fields">${block.fields?.map(renderText).join("")}</div>`;
    case "context":
      return `<small>${(block.elements as TextObject[]).map(renderText).join("")}</small>`;
    case "actions":
      return `<div class="block">${(block.elements as Button[]).map(renderButton).join("")}</div>`;
    default:
      return "<hr>";
  }
};
