import { upperFirst } from "es-toolkit/string";
import { getDomain, getDomainWithoutSuffix } from "tldts";
import { getEmailDomain } from "../email/address";

/** Returns `acme.co.uk` for the URL `https://www.acme.co.uk/` or the address `jo@eu.acme.co.uk`. */
export const getRegistrableDomain = (urlOrAddress: string): string | null =>
  getDomain(urlOrAddress.trim().toLowerCase());

/** Returns `Blue Harbor` for the address `jo@mail.blue-harbor.co.uk`. */
export const deriveCompanyName = (address: string): string =>
  (getDomainWithoutSuffix(address) ?? getEmailDomain(address))
    .split("-")
    .filter(Boolean)
    .map(upperFirst)
    .join(" ");
