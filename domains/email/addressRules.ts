import type { Exclusion } from "../capture/exclusion";
import {
  getEmailDomain,
  isAutomatedAddress,
  isExcludedAddress,
  isInternalAddress,
} from "./address";
import { isFreeMailAddress } from "./freeMail";

/** What decides, for one member, who counts as a participant of an email or a meeting. */
export type AddressRules = {
  /** The member's sign-in address and that of the connected account, in lower case. */
  ownAddresses: string[];
  internalDomains: string[];
  exclusions: Exclusion[];
};

/** True for the member, their own company domain, and the workspace's internal domains. */
export const isTeamAddress = (address: string, rules: AddressRules): boolean => {
  const ownDomains = rules.ownAddresses
    .filter((own) => !isFreeMailAddress(own))
    .map(getEmailDomain);
  return (
    rules.ownAddresses.includes(address) ||
    isInternalAddress(address, [...rules.internalDomains, ...ownDomains])
  );
};

export const isExternalAddress = (address: string, rules: AddressRules): boolean =>
  !isTeamAddress(address, rules) &&
  !isAutomatedAddress(address) &&
  !isExcludedAddress(address, rules.exclusions);
