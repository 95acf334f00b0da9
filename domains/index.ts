export { normalizePhoneNumber } from "./phone/normalizePhoneNumber";
