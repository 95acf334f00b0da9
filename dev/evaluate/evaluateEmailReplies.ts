import { readFile } from "node:fs/promises";
import { extname, join } from "node:path";
import type { MessageBody } from "@ringnote/domains/email/mailMessage";
import { extractReplyText } from "@ringnote/domains/email/replyText";
import PostalMime from "postal-mime";
import type { Evaluation } from "./score";

type Expectations = Record<string, { mustContain: string[]; mustNotContain: string[] }>;

const readBody = async (path: string): Promise<MessageBody> => {
  const content = await readFile(path);
  if (extname(path) === ".eml") return PostalMime.parse(content);
  return extname(path) === ".html" ? { html: content.toString() } : { text: content.toString() };
};

export const evaluateEmailReplies = async (directory: string): Promise<Evaluation> => {
  const expectations = await readFile(join(directory, "expected.json"), "utf8");
  const cases = Object.entries(JSON.parse(expectations) as Expectations);
  const mismatches: string[] = [];
  for (const [fileName, { mustContain, mustNotContain }] of cases) {
    const reply = extractReplyText(await readBody(join(directory, fileName)));
    const missing = mustContain.filter((text) => !reply.includes(text));
    const unexpected = mustNotContain.filter((text) => reply.includes(text));
    if (missing.length + unexpected.length > 0) {
      mismatches.push(`${fileName}: ${JSON.stringify({ missing, unexpected })}`);
    }
  }
  return { summary: [`${cases.length - mismatches.length}/${cases.length} correct`], mismatches };
};
