import { findCompetitor } from "@ringnote/domains/competitors/competitor";
import { detectSignals } from "@ringnote/domains/signals/detectSignals";
import type { MessageSignal } from "@ringnote/domains/signals/signal";
import type { SignalRequest } from "@ringnote/functions/providers/languageModel/requestSignals";
import express, { Router, type Response } from "express";
import { LANGUAGE_MODEL_CLIENT } from "../clientCredentials";
import type { FakeServerOptions } from "../startFakes";
import { findRequestError, type CompletionRequest } from "./completionRequest";

export type ModelFault =
  | { type: "status"; status: number; retryAfterSec?: number }
  | { type: "content"; content: string }
  | { type: "signals"; signals: Partial<MessageSignal>[] }
  | { type: "refusal" }
  /** Awaits `run` while the request is in flight, then answers normally. */
  | { type: "intercept"; run: () => Promise<unknown> };

export type FakeLanguageModel = {
  router: Router;
  /** Applies `fault` to the next `count` requests whose text contains `text`. */
  injectFault: (text: string, fault: ModelFault, count?: number) => void;
  listRequests: () => SignalRequest[];
};

/** Vendors that the fake knows without being told, as a real model knows the market. */
const KNOWN_VENDORS = ["Brightpath", "Corvane", "Dealwright", "Quotaline", "Salesmere"];

const analyzeRequest = ({
  direction,
  text,
  trackedCompetitors,
}: SignalRequest): MessageSignal[] => {
  const untracked = KNOWN_VENDORS.filter((name) => !findCompetitor(trackedCompetitors, name));
  const vendors = [...trackedCompetitors, ...untracked.map((name) => ({ name, aliases: [] }))];
  return detectSignals({ direction, body: text }, vendors);
};

const serializeSignals = (signals: Partial<MessageSignal>[]): string =>
  JSON.stringify({
    signals: signals.map((signal) => ({
      confidence: 1,
      keyPhrase: "",
      competitor: null,
      ...signal,
    })),
  });

const sendError = (response: Response, status: number, message: string): void =>
  void response.status(status).json({ error: { message, type: "invalid_request_error" } });

/** An OpenAI-compatible chat completions endpoint that answers with the built-in analyzer. */
export const createFakeLanguageModelServer = ({
  getTime,
}: FakeServerOptions): FakeLanguageModel => {
  const requests: SignalRequest[] = [];
  const faults: { text: string; fault: ModelFault; count: number }[] = [];

  const takeFault = (text: string): ModelFault | undefined => {
    const entry = faults.find((candidate) => candidate.count > 0 && text.includes(candidate.text));
    if (entry) entry.count -= 1;
    return entry?.fault;
  };

  const sendMessage = (response: Response, content: string | null, refusal?: string): void =>
    void response.json({
      id: `chatcmpl-${requests.length}`,
      object: "chat.completion",
      created: Math.floor(getTime() / 1000),
      model: LANGUAGE_MODEL_CLIENT.model,
      choices: [
        {
          index: 0,
          finish_reason: "stop",
          message: { role: "assistant", content, refusal: refusal ?? null },
        },
      ],
    });

  const router = Router().use(express.json({ limit: "1mb" }));
  router.post("/v1/chat/completions", async (request, response) => {
    if (request.headers.authorization !== `Bearer ${LANGUAGE_MODEL_CLIENT.apiKey}`) {
      return sendError(response, 401, "Incorrect API key provided");
    }
    const body = request.body as CompletionRequest;
    if (body.model !== LANGUAGE_MODEL_CLIENT.model) {
      return sendError(response, 404, `The model "${body.model}" does not exist`);
    }
    const requestError = findRequestError(body);
    if (requestError) return sendError(response, 400, requestError);

    const signalRequest = JSON.parse(body.messages?.at(-1)?.content ?? "") as SignalRequest;
    requests.push(signalRequest);
    const fault = takeFault(signalRequest.text);
    switch (fault?.type) {
      case "status":
        if (fault.retryAfterSec) response.set("Retry-After", String(fault.retryAfterSec));
        return sendError(response, fault.status, "Injected fault");
      case "content":
        return sendMessage(response, fault.content);
      case "signals":
        return sendMessage(response, serializeSignals(fault.signals));
      case "refusal":
        return sendMessage(response, null, "I can't help with that.");
      default:
        await fault?.run();
        return sendMessage(response, serializeSignals(analyzeRequest(signalRequest)));
    }
  });

  return {
    router,
    injectFault: (text, fault, count = 1) => void faults.push({ text, fault, count }),
    listRequests: () => [...requests],
  };
};
