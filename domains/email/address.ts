import type { Exclusion } from "../capture/exclusion";
import { MAX_EMAIL_LENGTH } from "../shared/fields";

export const ADDRESS_PATTERN = /^[^\s@<>,;"]+@[^\s@<>,;".]+(\.[^\s@<>,;".]+)+$/;

/** Matches anywhere in a local part, as in `sc-noreply` or `bounces+123`. */
const AUTOMATED_PATTERN =
  /no[._-]?reply|do[._-]?not[._-]?reply|mailer[._-]?daemon|(^|[._+-])(bounces?|notifications?|newsletters?|postmaster|unsubscribe)($|[._+-])/;

const ROLE_NAMES = new Set(
  `abuse account accounting accounts admin administrator alert alerts all ap ar billing booking
  bookings calendar careers community compliance contact customercare customerservice
  customersuccess digest enquiries events everyone feedback finance hello help helpdesk hi hr info
  inquiries invoice invoices it jobs legal mail marketing media news notify office operations ops
  order orders partners payments payroll press privacy procurement purchasing receipts reception
  recruiting root sales security service services staff support system team updates webmaster
  welcome`.split(/\s+/),
);

/** Role names that no person has, which also count as one word of a local part (`emea-support`). */
const ROLE_WORD_PATTERN =
  /(^|[._-])(support|billing|helpdesk|invoices?|alerts?|info|team)($|[._-])/;

const getLocalPart = (address: string): string => address.slice(0, address.lastIndexOf("@"));

const isWithinDomain = (address: string, domain: string): boolean =>
  address.endsWith(`@${domain}`) || getEmailDomain(address).endsWith(`.${domain}`);

/** Returns the lower-case address, or null for any other text, such as an X.500 name. */
export const normalizeEmailAddress = (rawAddress: string | null | undefined): string | null => {
  const address = (rawAddress ?? "").trim().toLowerCase();
  return address.length <= MAX_EMAIL_LENGTH && ADDRESS_PATTERN.test(address) ? address : null;
};

// The functions below take a normalized address.

export const getEmailDomain = (address: string): string =>
  address.slice(address.lastIndexOf("@") + 1);

/** True for an address in one of `internalDomains` or their subdomains. */
export const isInternalAddress = (address: string, internalDomains: string[]): boolean =>
  internalDomains.some((domain) => isWithinDomain(address, domain));

/** True for an address that no person reads, such as `no-reply@`. */
export const isAutomatedAddress = (address: string): boolean =>
  AUTOMATED_PATTERN.test(getLocalPart(address));

/** True for an automated address, and for a shared mailbox such as `support@`. */
export const isRoleAddress = (address: string): boolean => {
  const name = getLocalPart(address).replace(/\+.*/, "");
  return (
    isAutomatedAddress(address) ||
    ROLE_NAMES.has(name.replace(/[._-]/g, "")) ||
    ROLE_WORD_PATTERN.test(name)
  );
};

export const isExcludedAddress = (address: string, exclusions: Exclusion[]): boolean =>
  exclusions.some(
    ({ type, value }) =>
      (type === "email" && value === address) ||
      (type === "domain" && isWithinDomain(address, value)),
  );
