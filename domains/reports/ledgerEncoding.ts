import {
  DIRECTIONS,
  INTERACTION_KINDS,
  type Direction,
  type InteractionKind,
} from "../interactions/interaction";
import type { LedgerEntry, Party } from "./ledger";

type EncodedEntry = [
  id: string,
  kindIndex: number,
  directionIndex: number,
  startedAt: number,
  countDelayMs: number,
  partyIndex: number,
  sharedKey?: string,
];

type EncodedLedger = { parties: Party[]; entries: EncodedEntry[] };

/** Returns one member's entries as JSON with each party once: 100 to 220 bytes an entry. */
export const encodeLedger = (entries: LedgerEntry[]): string => {
  const ledger: EncodedLedger = { parties: [], entries: [] };
  const partyIndexes = new Map<string, number>();

  for (const { id, kind, direction, startedAt, countsFrom, activityKey, party } of entries) {
    const partyKey = JSON.stringify(party);
    const partyIndex = partyIndexes.get(partyKey) ?? ledger.parties.push(party) - 1;
    partyIndexes.set(partyKey, partyIndex);
    const encoded: EncodedEntry = [
      id,
      INTERACTION_KINDS.indexOf(kind),
      DIRECTIONS.indexOf(direction),
      startedAt,
      countsFrom - startedAt,
      partyIndex,
    ];
    if (activityKey !== id) encoded.push(activityKey);
    ledger.entries.push(encoded);
  }
  return JSON.stringify(ledger);
};

export const decodeLedger = (memberId: string, json: string): LedgerEntry[] => {
  const { parties, entries } = JSON.parse(json) as EncodedLedger;
  return entries.map(
    ([id, kindIndex, directionIndex, startedAt, countDelayMs, partyIndex, sharedKey]) => ({
      id,
      memberId,
      kind: INTERACTION_KINDS[kindIndex] as InteractionKind,
      direction: DIRECTIONS[directionIndex] as Direction,
      startedAt,
      activityKey: sharedKey ?? id,
      countsFrom: startedAt + countDelayMs,
      party: parties[partyIndex] as Party,
    }),
  );
};
