import { deriveCompanyName } from "../crm/companyDomain";
import type { CrmRecordType } from "../crm/crmRecord";
import type { NewRecord } from "../crm/newRecord";
import { foldCompactText } from "../shared/searchText";
import { isFreeMailAddress } from "../email/freeMail";
import { derivePersonName } from "../suggestions/personName";

/** The values of the chat form. A contact's `company` is the name of an account. */
export type RecordFormValues = Omit<NewRecord, "accountId">;

const EMAIL_PATTERN = /[\p{L}\d][\p{L}\d._%+'-]*@[\p{L}\d-]+(?:\.[\p{L}\d-]+)+/gu;
const PHONE_PATTERN = /\(?\+?\d[\d ()./-]{5,}\d(?: ?(?:x|ext\.?) ?\d+)?/gi;
const URL_PATTERN = /\b(?:https?:\/\/|www\.)\S+/gi;
const LABEL_PATTERN = /\b(?:name|company|mailto|e-?mail|phone|mobile|cell|tel)\s*[:=]/gi;
const SEPARATOR_PATTERN = /[,;|·()<>"“”\n\t]|\s(?:[-–—/@]|at|from)(?=\s)/i;
/** What remains of `email jo@acme.com and phone 555 0150` without its values. */
const FILLER_PATTERN = /^(?:(?:e-?mail|phone|mobile|cell|tel|and|is|on)\b|[\s.:-])*$/i;
const LEGAL_SUFFIX_PATTERN = /^(?:inc|llc|llp|ltd|co|corp|plc|gmbh)\.?$/i;

const splitSegments = (text: string): string[] =>
  text
    .replace(LABEL_PATTERN, ",")
    .split(SEPARATOR_PATTERN)
    .map((segment) => segment.replace(/\s+/g, " ").trim())
    .filter((segment) => !FILLER_PATTERN.test(segment));

/** Splits `Jo Doe Acme Corp` before the word that begins `domainName`. */
const splitAtDomainName = (segment: string, domainName: string): string[] => {
  const words = segment.split(" ");
  const companyIndex = words.findIndex(
    (_word, index) =>
      index >= 2 &&
      foldCompactText(words.slice(index).join("")).startsWith(foldCompactText(domainName)),
  );
  return companyIndex < 0
    ? [segment]
    : [words.slice(0, companyIndex).join(" "), words.slice(companyIndex).join(" ")];
};

/** A job title precedes the company, so the company is last. `Acme, Inc.` spans two segments. */
const selectCompany = (segments: string[]): string =>
  segments.slice(LEGAL_SUFFIX_PATTERN.test(segments.at(-1) ?? "") ? -2 : -1).join(", ");

/** Extracts form values from free `text`, such as `Jo Doe at Acme, jo@acme.com`. */
export const parsePersonText = (type: CrmRecordType, text: string): RecordFormValues => {
  const email = text.match(EMAIL_PATTERN)?.[0].toLowerCase() ?? "";
  const textWithoutAddresses = text.replace(EMAIL_PATTERN, ",").replace(URL_PATTERN, ",");
  const phone = textWithoutAddresses.match(PHONE_PATTERN)?.[0] ?? "";
  const segments = splitSegments(textWithoutAddresses.replace(PHONE_PATTERN, ","));

  const domainName = email && !isFreeMailAddress(email) ? deriveCompanyName(email) : "";
  const [name = "", ...otherSegments] =
    segments.length === 1 && domainName ? splitAtDomainName(segments.join(), domainName) : segments;
  // A contact's company must be an existing account, so it is never guessed.
  const company = selectCompany(otherSegments) || (type === "lead" ? domainName : "");
  return { type, ...derivePersonName(name, email), company, email, phone };
};
