import type { CountryCode } from "libphonenumber-js";
import { object, string } from "yup";
import { type Exclusion, MAX_EXCLUSION_LABEL_LENGTH } from "../capture/exclusion";
import { normalizeEmailAddress } from "../email/address";
import { normalizePhoneNumber } from "../phone/normalizePhoneNumber";
import { normalizeDomain } from "./domainName";

/** Classifies typed text as an email address, a domain or a phone number. Null for none of them. */
export const parseExcludedParty = (
  text: string,
  region: CountryCode,
): Pick<Exclusion, "type" | "value"> | null => {
  const domain = normalizeDomain(text);
  if (domain) return { type: "domain", value: domain };
  if (text.includes("@")) {
    const address = normalizeEmailAddress(text);
    return address ? { type: "email", value: address } : null;
  }
  const phoneE164 = normalizePhoneNumber(text, region);
  return phoneE164 ? { type: "phone", value: phoneE164 } : null;
};

export const exclusionFormSchema = object({
  party: string().required("exclusion_invalid"),
  label: string().trim().max(MAX_EXCLUSION_LABEL_LENGTH, "name_too_long").defined(),
});
