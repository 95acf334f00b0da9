import type { Exclusion } from "../capture/exclusion";
import { deriveCompanyName } from "../crm/companyDomain";
import { NEW_RECORD_MAX_LENGTHS, type NewRecord } from "../crm/newRecord";
import type { CrmAccountReference } from "../crm/operations";
import { isLoggable } from "../crmSync/syncRules";
import { isExcludedAddress, isInternalAddress, isRoleAddress } from "../email/address";
import { isFreeMailAddress } from "../email/freeMail";
import type { Interaction } from "../interactions/interaction";
import { derivePersonName } from "./personName";
import type { SuggestionReason } from "./suggestion";

const MIN_THREAD_COUNT = 2;

/** Above this many unknown people, an email or a meeting is a broadcast, such as a webinar. */
const MAX_UNMATCHED_ADDRESS_COUNT = 25;

export type Evidence = {
  reason: SuggestionReason;
  sourceInteractionId: string;
  displayName: string | null;
};

/** Returns the addresses that `interaction` counts towards a suggestion for. */
export const listEvidenceAddresses = (interaction: Interaction | null): string[] => {
  if (!interaction || !isLoggable(interaction)) return [];
  const { email, meeting, unmatchedEmails } = interaction;
  if (!(email ?? meeting?.isAccepted) || unmatchedEmails.length > MAX_UNMATCHED_ADDRESS_COUNT) {
    return [];
  }
  return unmatchedEmails.filter(
    (address) =>
      address.length <= NEW_RECORD_MAX_LENGTHS.email &&
      !isFreeMailAddress(address) &&
      !isRoleAddress(address),
  );
};

/**
 * Applies the auto-create rule to one member's `interactions`, newest first: one accepted meeting
 * or two threads. Returns null when `address` does not qualify.
 */
export const findEvidence = (
  address: string,
  interactions: Interaction[],
  { internalDomains, exclusions }: { internalDomains: string[]; exclusions: Exclusion[] },
): Evidence | null => {
  if (isInternalAddress(address, internalDomains) || isExcludedAddress(address, exclusions)) {
    return null;
  }
  const sources = interactions.filter((item) => listEvidenceAddresses(item).includes(address));
  const meeting = sources.find(({ kind }) => kind === "meeting");
  const threadCount = new Set(sources.flatMap(({ email }) => email?.threadId ?? [])).size;
  const source = meeting ?? (threadCount >= MIN_THREAD_COUNT ? sources[0] : undefined);
  if (!source) return null;

  const namedParticipant = sources
    .flatMap(({ participants }) => participants)
    .find(({ email, name }) => email === address && name && !name.includes("@"));
  return {
    reason: meeting ? { kind: "meeting" } : { kind: "email", threadCount },
    sourceInteractionId: source.id,
    displayName: namedParticipant?.name ?? null,
  };
};

/** A contact when the domain of `address` belongs to `account`, and otherwise a lead. */
export const buildSuggestedRecord = (
  address: string,
  displayName: string | null,
  account: CrmAccountReference | null,
): NewRecord => ({
  ...derivePersonName(displayName, address),
  type: account ? "contact" : "lead",
  company: account?.name ?? deriveCompanyName(address),
  accountId: account?.id ?? null,
  email: address,
  phone: "",
});
