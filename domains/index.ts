export { normalizePhoneNumber } from "./phone/normalizePhoneNumber";
export { extractReplyText } from "./email/replyText";
