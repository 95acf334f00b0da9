import { normalizeEmailAddress } from "@ringnote/domains/email/address";
import type { MailAddress, MailMessage } from "@ringnote/domains/email/mailMessage";
import type { TimeRange } from "@ringnote/domains/shared/dateRange";

/** A mailbox with more new messages than this is read by time range. */
export const MAX_CHANGE_COUNT = 100;
export const RANGE_PAGE_SIZE = 50;

/** Read access to one mailbox. Tokens are opaque to the caller. */
export type Mailbox = {
  /** How many `readMessage` calls may run at once. */
  concurrency: number;
  /** Returns the change token of the present. */
  getChangeToken: () => Promise<string>;
  /** Returns null when `changeToken` has expired or is more than `MAX_CHANGE_COUNT` behind. */
  listChanges: (changeToken: string) => Promise<{ ids: string[]; changeToken: string } | null>;
  /** Returns one page of the message ids in `range`, newest first. */
  listRange: (
    range: TimeRange,
    pageToken: string | null,
  ) => Promise<{ ids: string[]; nextPageToken: string | null }>;
  /** Returns null for a message that was deleted or cannot be parsed. */
  readMessage: (id: string) => Promise<MailMessage | null>;
};

type RawAddress = { address?: string | undefined; name?: string | undefined };

/** Drops entries without a usable address, and names that only repeat the address. */
export const toMailAddresses = (rawAddresses: (RawAddress | undefined)[]): MailAddress[] =>
  rawAddresses.flatMap((rawAddress) => {
    const email = normalizeEmailAddress(rawAddress?.address);
    const name = rawAddress?.name?.trim() ?? "";
    return email ? [{ email, name: name && !name.includes("@") ? name : null }] : [];
  });
