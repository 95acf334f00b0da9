import freeEmailDomains from "free-email-domains";
import { getEmailDomain } from "./address";

/** Thousands of domains: only the server imports this module, which keeps them out of the app. */
const FREE_MAIL_DOMAINS = new Set<string>(freeEmailDomains);

/** `address` is normalized. */
export const isFreeMailAddress = (address: string): boolean =>
  FREE_MAIL_DOMAINS.has(getEmailDomain(address));
