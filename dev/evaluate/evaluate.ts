import { existsSync } from "node:fs";
import { join } from "node:path";
import type { LanguageModelSettings } from "@ringnote/functions/core/settings";
import { evaluateEmailReplies } from "./evaluateEmailReplies";
import { evaluatePhoneNumbers } from "./evaluatePhoneNumbers";
import { evaluateSignals } from "./evaluateSignals";
import type { Evaluation } from "./score";

const readLanguageModelSettings = (): LanguageModelSettings | null => {
  const { LANGUAGE_MODEL_BASE_URL: baseUrl, LANGUAGE_MODEL_NAME: model } = process.env;
  if (!baseUrl) return null;
  if (!model) throw new Error("LANGUAGE_MODEL_BASE_URL is set, but LANGUAGE_MODEL_NAME is not");
  // A self-hosted endpoint needs no key, but the client requires a value.
  return { baseUrl, model, apiKey: process.env.LANGUAGE_MODEL_API_KEY || "none" };
};

const EVALUATORS: Record<string, (path: string) => Promise<Evaluation>> = {
  "phone-numbers.jsonl": evaluatePhoneNumbers,
  "email-replies": evaluateEmailReplies,
  "signals.jsonl": (path) => evaluateSignals(path, readLanguageModelSettings()),
};

const dataDirectory = process.argv[2];
const evaluators = Object.entries(EVALUATORS).filter(
  ([name]) => dataDirectory && existsSync(join(dataDirectory, name)),
);
if (!dataDirectory || evaluators.length === 0) {
  console.error("Usage: npm run evaluate -- <data directory>");
  console.error(`The directory holds one or more of: ${Object.keys(EVALUATORS).join(", ")}`);
  process.exit(1);
}

for (const [name, evaluate] of evaluators) {
  const { summary, mismatches } = await evaluate(join(dataDirectory, name));
  console.log(name);
  summary.forEach((line) => console.log(`  ${line}`));
  mismatches.forEach((line) => console.log(`  mismatch ${line}`));
}
