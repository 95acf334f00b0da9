import { SECOND_MS } from "@ringnote/domains/shared/durations";
import {
  SIGNAL_KINDS,
  type CompetitorNames,
  type MessageDirection,
  type MessageSignal,
} from "@ringnote/domains/signals/signal";
import OpenAI, { APIError, RateLimitError } from "openai";
import { array, number, object, string } from "yup";
import type { LanguageModelSettings } from "../../core/settings";
import { ProviderThrottledError, ProviderUnavailableError } from "../errors";
import { getRetryAfterMs } from "../retryAfter";
import { RESPONSE_SCHEMA, SYSTEM_PROMPT } from "./prompt";

export type SignalRequest = {
  direction: MessageDirection;
  text: string;
  trackedCompetitors: CompetitorNames[];
};

export const MODEL_TIMEOUT_MS = 45 * SECOND_MS;
const MAX_COMPLETION_TOKENS = 4000;

/** Some compatible endpoints ignore `response_format`, so the shape is checked again here. */
const outputSchema = object({
  signals: array(
    object({
      kind: string().oneOf(SIGNAL_KINDS).required(),
      confidence: number().min(0).max(1).required(),
      excerpt: string().defined(),
      keyPhrase: string().defined(),
      competitor: string().nullable().defined(),
    }),
  ).required(),
});

const toProviderError = (error: unknown): unknown => {
  if (error instanceof RateLimitError) {
    return new ProviderThrottledError(
      "The language model answered 429",
      getRetryAfterMs(error.headers),
    );
  }
  return error instanceof APIError
    ? new ProviderUnavailableError(`The language model request failed with status ${error.status}`)
    : error;
};

const parseOutput = (content: string): MessageSignal[] => {
  try {
    return outputSchema
      .validateSync(JSON.parse(content), { strict: true })
      .signals.map(({ kind, confidence, excerpt, keyPhrase, competitor }) => ({
        kind,
        confidence,
        excerpt,
        keyPhrase,
        ...(competitor ? { competitor } : {}),
      }));
  } catch {
    throw new ProviderUnavailableError("The language model output does not match the schema");
  }
};

/** Sends one request. The result has a valid shape, but its content is not verified. */
export const requestSignals = async (
  { baseUrl, apiKey, model }: LanguageModelSettings,
  request: SignalRequest,
): Promise<MessageSignal[]> => {
  const client = new OpenAI({ baseURL: baseUrl, apiKey, maxRetries: 0, timeout: MODEL_TIMEOUT_MS });
  const completion = await client.chat.completions
    .create({
      model,
      max_completion_tokens: MAX_COMPLETION_TOKENS,
      messages: [
        { role: "system", content: SYSTEM_PROMPT },
        { role: "user", content: JSON.stringify(request) },
      ],
      response_format: {
        type: "json_schema",
        json_schema: { name: "message_signals", strict: true, schema: RESPONSE_SCHEMA },
      },
    })
    .catch((error: unknown) => {
      throw toProviderError(error);
    });

  const [choice] = completion.choices;
  // The same text would be refused again, so a refusal is a final result.
  if (choice?.message.refusal || choice?.finish_reason === "content_filter") return [];
  return parseOutput(choice?.message.content ?? "");
};
