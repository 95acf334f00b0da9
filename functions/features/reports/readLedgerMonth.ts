import { getLedgerMonth, sortEntries, type LedgerEntry } from "@ringnote/domains/reports/ledger";
import { decodeLedger } from "@ringnote/domains/reports/ledgerEncoding";
import type { QuerySnapshot } from "firebase-admin/firestore";
import { LRUCache } from "lru-cache";
import type { ServerContext } from "../../core/context";
import { getLedgerCollection, type Ledger } from "./ledgerStore";

type DecodedMonth = { version: string; entries: LedgerEntry[] };

/** A decoded entry takes about 500 bytes of an instance's memory. */
const MAX_CACHED_ENTRY_COUNT = 150_000;

/** Decoding is most of a report's time, and a past month seldom changes. */
const pastMonths = new LRUCache<string, DecodedMonth>({
  maxSize: MAX_CACHED_ENTRY_COUNT,
  sizeCalculation: ({ entries }) => entries.length + 1,
});

/** Differs whenever a ledger of the result is created, written or deleted. */
const getVersion = ({ docs }: QuerySnapshot): string =>
  docs.map(({ id, updateTime }) => `${id}@${updateTime.valueOf()}`).join();

const decodeMonth = ({ docs }: QuerySnapshot<Ledger>): LedgerEntry[] =>
  sortEntries(
    docs
      .map((doc) => doc.data())
      .flatMap(({ memberId, entries }) => decodeLedger(memberId, entries)),
  );

/** Returns the team's stored entries of the `yyyy-MM` `month`, oldest first. */
export const readLedgerMonth = async (
  context: ServerContext,
  workspaceId: string,
  month: string,
): Promise<readonly LedgerEntry[]> => {
  const query = getLedgerCollection(context, workspaceId).where("month", "==", month);
  if (month === getLedgerMonth(context.getTime())) return decodeMonth(await query.get());

  const key = `${workspaceId}/${month}`;
  const cached = pastMonths.get(key);
  if (cached && cached.version === getVersion(await query.select().get())) return cached.entries;

  const snapshot = await query.get();
  const entries = decodeMonth(snapshot);
  pastMonths.set(key, { version: getVersion(snapshot), entries });
  return entries;
};
