import { MAX_DOMAIN_LENGTH } from "../shared/fields";

const DOMAIN_PATTERN = /^([a-z0-9-]+\.)+[a-z][a-z0-9-]+$/;

/** Returns the lower-case domain of `Acme.com`, `@acme.com` or `https://www.acme.com/`, or null. */
export const normalizeDomain = (text: string): string | null => {
  const domain = text
    .trim()
    .toLowerCase()
    .replace(/^(https?:\/\/|\*?@)?(www\.)?/, "")
    .replace(/\/.*$/, "");
  return domain.length <= MAX_DOMAIN_LENGTH && DOMAIN_PATTERN.test(domain) ? domain : null;
};

/** Returns the distinct domains of a typed list, or null when one of its items is not a domain. */
export const parseDomainList = (text: string): string[] | null => {
  const domains = text
    .split(/[\s,;]+/)
    .filter(Boolean)
    .map(normalizeDomain);
  return domains.every((domain) => domain !== null) ? [...new Set(domains)] : null;
};
