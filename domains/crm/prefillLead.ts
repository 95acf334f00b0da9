import type { CountryCode } from "libphonenumber-js";
import { formatPhoneNumber } from "../phone/formatPhoneNumber";
import { normalizePhoneNumber } from "../phone/normalizePhoneNumber";
import { derivePersonName } from "../suggestions/personName";
import type { NewRecord } from "./newRecord";

type PersonDetails = { name?: string | null; email?: string | null; phoneE164?: string | null };

const parseSearchText = (text: string, region: CountryCode): PersonDetails => {
  if (text.includes("@")) return { email: text.trim() };
  return /\d/.test(text) ? { phoneE164: normalizePhoneNumber(text, region) } : { name: text };
};

/** Fills the new lead form from `known`. `searchText`, which found no record, fills one gap. */
export const prefillLead = (
  known: PersonDetails,
  searchText: string,
  region: CountryCode,
): NewRecord => {
  const searched = parseSearchText(searchText, region);
  const email = known.email ?? searched.email ?? "";
  const phoneE164 = known.phoneE164 ?? searched.phoneE164;
  return {
    ...derivePersonName(known.name ?? searched.name ?? null, email),
    type: "lead",
    company: "",
    accountId: null,
    email,
    phone: phoneE164 ? formatPhoneNumber(phoneE164, region) : "",
  };
};
