/** @public */
export { normalizePhoneNumber } from "./phone/normalizePhoneNumber";
/** @public */
export { extractReplyText } from "./email/replyText";
/** @public */
export { detectSignals } from "./signals/detectSignals";
/** @public */
export type { MessageSignal } from "./signals/signal";
