import type { AlertKind } from "../alerts/alert";

export const SIGNAL_KINDS = [
  "intent_to_buy",
  "ready_to_sign",
  "termination_risk",
  "competitor_mention",
] as const satisfies AlertKind[];
export type SignalKind = (typeof SIGNAL_KINDS)[number];
export type SentimentKind = Exclude<SignalKind, "competitor_mention">;

/** A signal below this confidence raises no alert and is not counted. */
export const MIN_CONFIDENCE = 0.7;

/** `reported` is a rep's summary of what the customer said. */
export type MessageDirection = "inbound" | "outbound" | "reported";

export type Message = { direction: MessageDirection; subject?: string | null; body: string };

export type CompetitorNames = { name: string; aliases: string[] };

export type MessageSignal = {
  kind: SignalKind;
  confidence: number;
  /** A substring of the message, at most `MAX_EXCERPT_LENGTH` characters long. */
  excerpt: string;
  /** The substring of `excerpt` that carries the signal. */
  keyPhrase: string;
  /** Set exactly when `kind` is `competitor_mention`. */
  competitor?: string;
};
