import type {
  RichTextBlock,
  RichTextEmoji,
  RichTextLink,
  RichTextQuote,
  RichTextSection,
  RichTextText,
} from "@slack/types";

type Span = RichTextText | RichTextLink | RichTextEmoji;

/** One line of spans. Slack shows a string literally, so users' text needs no escaping. */
export type Line = string | (string | Span)[];

export type Paragraph = RichTextSection | RichTextQuote;

export const buildBold = (text: string): Span => ({ type: "text", text, style: { bold: true } });

export const buildCode = (text: string): Span => ({ type: "text", text, style: { code: true } });

export const buildEmoji = (name: string): Span => ({ type: "emoji", name });

export const buildLink = (url: string, text: string, style?: { bold: true }): Span => ({
  type: "link",
  url,
  text,
  ...(style && { style }),
});

/** Slack rejects a text element that is empty. */
const toSpans = (line: Line): Span[] =>
  [line]
    .flat()
    .map((span): Span => (typeof span === "string" ? { type: "text", text: span } : span))
    .filter((span) => span.type !== "text" || span.text !== "");

/** Omits the empty ones of `lines`. */
export const buildParagraph = (...lines: Line[]): Paragraph => ({
  type: "rich_text_section",
  elements: lines
    .map(toSpans)
    .filter((spans) => spans.length > 0)
    .flatMap((spans, index) => (index === 0 ? spans : [...toSpans("\n"), ...spans])),
});

export const buildQuote = (text: string): Paragraph => ({
  type: "rich_text_quote",
  elements: toSpans(text),
});

/** Omits the empty ones of `paragraphs`. */
export const buildRichText = (...paragraphs: Paragraph[]): RichTextBlock => ({
  type: "rich_text",
  elements: paragraphs.filter(({ elements }) => elements.length > 0),
});

/** Returns a block of one paragraph. */
export const buildLines = (...lines: Line[]): RichTextBlock =>
  buildRichText(buildParagraph(...lines));
