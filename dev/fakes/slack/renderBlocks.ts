import type {
  Button,
  KnownBlock,
  RichTextBlockElement,
  RichTextEmoji,
  RichTextLink,
  RichTextText,
  TextObject,
} from "@slack/types";
import escapeHtml from "escape-html";

type Span = RichTextText | RichTextLink | RichTextEmoji;

const EMOJI: Record<string, string> = { warning: "⚠️", white_check_mark: "✅" };

/** Of mrkdwn, only bold is rendered. */
const renderMarkdown = (text: string): string =>
  escapeHtml(text).replace(/\*([^*\n]+)\*/g, "<b>$1</b>");

const renderSpan = (span: Span): string => {
  if (span.type === "emoji") return EMOJI[span.name] ?? `:${span.name}:`;
  const tag = span.style?.code ? "code" : span.style?.bold ? "b" : "span";
  const html = `<${tag}>${escapeHtml(span.text ?? "")}</${tag}>`;
  return span.type === "link" ? `<a href="${escapeHtml(span.url)}">${html}</a>` : html;
};

const renderParagraph = ({ type, elements }: RichTextBlockElement): string => {
  const tag = type === "rich_text_quote" ? "blockquote" : "div";
  return `<${tag}>${(elements as Span[]).map(renderSpan).join("")}</${tag}>`;
};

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
    case "rich_text":
      return `<div class="block"><div class="text">${block.elements.map(renderParagraph).join("")}</div></div>`;
    case "context":
      return `<small>${(block.elements as TextObject[]).map(renderText).join("")}</small>`;
    case "actions":
      return `<div class="block">${(block.elements as Button[]).map(renderButton).join("")}</div>`;
    default:
      return "<hr>";
  }
};
