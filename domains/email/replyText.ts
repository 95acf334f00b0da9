import EmailReplyParser from "email-reply-parser";
import { compile } from "html-to-text";
import { Parser } from "htmlparser2";
import type { MessageBody } from "./mailMessage";

/** The new text comes first in a message, so input past these limits is not read. */
const MAX_HTML_LENGTH = 500_000;
const MAX_TEXT_LENGTH = 200_000;
const MAX_OPEN_ELEMENT_COUNT = 500;
const MAX_HTML_DEPTH = 100;
const MAX_REPLY_LENGTH = 20_000;

/** A quote header or signature line is never longer, and a client wraps it over at most 3 lines. */
const MAX_MARKER_LENGTH = 240;
const MAX_ATTRIBUTION_LINE_COUNT = 3;

const QUOTED_LINE = /^\s{0,3}>/;
const HEADER_FIELD = /^\*?[\p{L} -]{1,20}\*? ?[:：]/u;
const SENDER_FIELD =
  /^\*?(from|von|de|van|da|från|fra|od|от|lähettäjä|差出人|发件人|보낸 사람)\*? ?[:：]/iu;
const MAIL_FIELD =
  /^\*?(sent|date|subject|gesendet|datum|betreff|envoyé|objet|enviado( el)?|fecha|asunto|verzonden|onderwerp|oggetto|assunto|skickat|ämne|emne|temat|тема|aihe|件名|主题|제목)\*? ?[:：]/iu;
const SEPARATOR = /^(_{5,}|-{5,}|-{2,} ?\p{L}[\p{L}' ]{5,40}-{2,}|begin forwarded message:)$/iu;
/** Most clients end an attribution with a colon, and some with a row of dashes. */
const ATTRIBUTION_END = /([:：]|[^-]---+)$/;
const ADDRESS = /[\w.+-]@[\w-]/;
const TIME_OF_DAY = /\d[:.]\d\d/;
const YEAR = /(19|20)\d\d|\d[./]\d\d?[./]\d\d/;
const POSTSCRIPT = /^p\.? ?[sd]\b/i;

const convertHtmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: MAX_HTML_DEPTH },
  selectors: [
    { selector: "a", options: { ignoreHref: true } },
    { selector: "img", format: "skip" },
    { selector: "td", format: "block" },
    ...["h1", "h2", "h3", "h4", "h5", "h6"].map((selector) => ({
      selector,
      options: { uppercase: false },
    })),
  ],
});

/** Cuts `html` at the limit of open elements, since each tag costs the parser a pass over them. */
const truncateHtml = (html: string): string => {
  let length = MAX_HTML_LENGTH;
  let openElementCount = 0;
  const parser: Parser = new Parser({
    onopentagname: () => {
      openElementCount += 1;
      if (openElementCount <= MAX_OPEN_ELEMENT_COUNT) return;
      length = parser.startIndex;
      parser.pause();
    },
    onclosetag: () => void (openElementCount -= 1),
  });
  parser.write(html.slice(0, MAX_HTML_LENGTH));
  return html.slice(0, length);
};

const replyParser = new EmailReplyParser();

/**
 * Asks the parser about one short line at a time. Its expressions backtrack polynomially, so a
 * whole message as its input would not parse in linear time.
 */
const classifyLine = (line: string): "quoteHeader" | "signature" | "text" => {
  if (line === "" || line.length > MAX_MARKER_LENGTH) return "text";
  const fragments = replyParser.read(`\n${line}`).getFragments();
  if (fragments.some((fragment) => fragment.isQuoted())) return "quoteHeader";
  return fragments.some((fragment) => fragment.isSignature()) ? "signature" : "text";
};

/** Tests for the "From: ... Subject: ..." block above history that has no `>` prefix. */
const startsHeaderBlock = (lines: string[], index: number): boolean => {
  const [first = "", ...following] = lines.slice(index, index + 8);
  if (!HEADER_FIELD.test(first)) return false;
  const fields = following.filter((line) => line !== "").slice(0, 3);
  const fieldCount = fields.filter((line) => HEADER_FIELD.test(line)).length;
  if (SENDER_FIELD.test(first)) return fields.some((line) => MAIL_FIELD.test(line));
  return (
    MAIL_FIELD.test(first) && fieldCount >= 2 && fields.some((line) => SENDER_FIELD.test(line))
  );
};

const precedesQuote = (lines: string[], index: number): boolean =>
  QUOTED_LINE.test(lines.slice(index, index + 4).find((line) => line !== "") ?? "");

/** Returns the line count of the "On <date>, <sender> wrote:" text at `index`, or 0. */
const measureAttribution = (lines: string[], index: number): number => {
  for (let lineCount = 1; lineCount <= MAX_ATTRIBUTION_LINE_COUNT; lineCount += 1) {
    const lastLine = lines[index + lineCount - 1];
    if (!lastLine || QUOTED_LINE.test(lastLine)) return 0;
    const candidate = lines.slice(index, index + lineCount).join(" ");
    if (candidate.length > MAX_MARKER_LENGTH) return 0;
    if (!ATTRIBUTION_END.test(candidate)) continue;

    // In any language, an attribution names a sender or a time and precedes a quote.
    const firstLine = lines[index] ?? "";
    const hasDate = YEAR.test(firstLine) && TIME_OF_DAY.test(candidate);
    const hasSender = lineCount === 1 && ADDRESS.test(candidate);
    const isAttribution = precedesQuote(lines, index + lineCount)
      ? hasDate || hasSender || classifyLine(candidate) === "quoteHeader"
      : (hasDate && (ADDRESS.test(candidate) || / wrote\b/.test(candidate))) ||
        (/\d|@/.test(candidate) && classifyLine(candidate) === "quoteHeader");
    return isAttribution ? lineCount : 0;
  }
  return 0;
};

const removeHistory = (lines: string[]): string[] => {
  const newLines: string[] = [];
  for (let index = 0; index < lines.length; index += 1) {
    const line = lines[index] ?? "";
    if (QUOTED_LINE.test(line)) continue;
    if (startsHeaderBlock(lines, index)) break;
    if (SEPARATOR.test(line) && classifyLine(line) === "quoteHeader") break;

    const attributionLineCount = measureAttribution(lines, index);
    if (attributionLineCount === 0) {
      newLines.push(line);
    } else if (precedesQuote(lines, index + attributionLineCount)) {
      index += attributionLineCount - 1;
    } else {
      break;
    }
  }
  const lastTextIndex = newLines.findLastIndex((line) => line !== "" && !SEPARATOR.test(line));
  return newLines.slice(0, lastTextIndex + 1);
};

/** Returns the lines of `signatureLines` from the first "P.S." on. */
export const selectPostscript = (signatureLines: string[]): string[] => {
  const postscriptIndex = signatureLines.findIndex((line) => POSTSCRIPT.test(line));
  return postscriptIndex === -1 ? [] : signatureLines.slice(postscriptIndex);
};

/** Removes the signature and keeps a postscript below it. The first line is never a signature. */
const removeSignature = (lines: string[]): string[] => {
  const signatureIndex = lines.findIndex(
    (line, index) => index > 0 && classifyLine(line) === "signature",
  );
  if (signatureIndex === -1) return lines;
  return [...lines.slice(0, signatureIndex), ...selectPostscript(lines.slice(signatureIndex))];
};

const splitLines = (text: string): string[] => text.split(/\r?\n/).map((line) => line.trim());

/** Returns what the sender wrote, without quoted history or signature, in linear time. */
export const extractReplyText = ({ text, html }: MessageBody): string => {
  const plainText = text?.trim() ? text : convertHtmlToText(truncateHtml(html ?? ""));
  const newText = removeHistory(splitLines(plainText.slice(0, MAX_TEXT_LENGTH)))
    .join("\n")
    .replace(/\n{3,}/g, "\n\n")
    .trim()
    .slice(0, MAX_REPLY_LENGTH);
  return removeSignature(splitLines(newText)).join("\n").trim();
};
