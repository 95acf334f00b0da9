export { normalizePhoneNumber } from "./phone/normalizePhoneNumber";
export { extractReplyText } from "./email/replyText";
export { detectSignals } from "./signals/detectSignals";
export type { MessageSignal } from "./signals/signal";
