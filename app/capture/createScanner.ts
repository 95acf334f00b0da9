import {
  parseCallRow,
  parseSmsRow,
  type CapturedItem,
} from "@ringnote/domains/capture/capturedItem";
import type { CallLogRow } from "@ringnote/domains/capture/deviceRows";
import type { CaptureContext } from "@ringnote/domains/capture/ignoreReason";
import { getEndedAt } from "@ringnote/domains/interactions/getEndedAt";
import {
  getScanStart,
  isInCaptureScope,
  type ScanCursor,
} from "@ringnote/domains/capture/scanWindow";
import { MINUTE_MS } from "@ringnote/domains/shared/durations";
import { Mutex } from "async-mutex";
import type { Sim } from "../activity/activityTypes";
import { logError } from "../adapters/logger";
import type { MemberContext } from "../runtime/memberContext";
import type { EntryStore } from "../outbox/entry";
import type { Exclusions } from "../outbox/exclusions";
import type { StoredState } from "../storage/storedState";
import { createCursors, type CaptureState } from "./captureState";
import { createCapturedEntry } from "./createCapturedEntry";
import type { Matcher } from "./createMatcher";
import { storeCapturedEntries } from "./storeCapturedEntries";

/** Two periodic background scans should have run within this time. */
const STALL_THRESHOLD_MS = 30 * MINUTE_MS;

/** `system`: Android started the scan. `member`: the member opened or refreshed it. */
export type ScanTrigger = "system" | "member";

/** Captures the new rows of the call log and the SMS store, and returns the count of new calls. */
export type Scan = (trigger: ScanTrigger) => Promise<number>;

type ScannerParts = {
  entries: EntryStore;
  captureState: StoredState<CaptureState>;
  exclusions: Exclusions;
  matcher: Matcher;
};

const mergeSims = (knownSims: Sim[], rows: CallLogRow[]): Sim[] => {
  const simsById = new Map(knownSims.map((sim) => [sim.id, sim]));
  for (const { phoneAccountId: id, simDisplayName } of rows) {
    // The library falls back to the id when it cannot read the name.
    if (id) simsById.set(id, { id, name: simDisplayName === id ? null : simDisplayName });
  }
  return [...simsById.values()];
};

/** A kind that the workspace does not log restarts, so that enabling it imports nothing older. */
const advanceCursor = (
  cursor: ScanCursor,
  { isEnabled, wasRead }: { isEnabled: boolean; wasRead: boolean },
  now: number,
): ScanCursor => {
  if (!isEnabled) return { captureStartedAt: now, scannedAt: now };
  return wasRead ? { ...cursor, scannedAt: now } : cursor;
};

/** `sessionStartedAt` is where capture starts when no cursor is stored. */
export const createScanner = (
  context: MemberContext,
  { entries, captureState, exclusions, matcher }: ScannerParts,
  sessionStartedAt: number,
): Scan => {
  const { phoneHistory, permissions, getTime } = context.adapters;
  const mutex = new Mutex();

  const getCaptureContext = (sims: Sim[]): CaptureContext => {
    const { member, captureRule } = context.getMembership();
    const { selectedSimId } = captureState.get();
    const simIds = selectedSimId === null ? [] : sims.map(({ id }) => id);
    return {
      rule: captureRule,
      timezone: member.timezone,
      excludedNumbers: new Set(exclusions.getAll().map(({ value }) => value)),
      ignoredSimIds: new Set(simIds.filter((id) => id !== selectedSimId)),
    };
  };

  /** Returns null when the source is unreadable, so that its failure does not block the other. */
  const readRows = async <Row>(
    permission: "calls" | "sms",
    read: (since: number) => Promise<Row[]>,
    since: number,
  ): Promise<Row[] | null> => {
    try {
      return (await permissions.getStatus(permission)) === "granted" ? await read(since) : null;
    } catch (error) {
      logError(`Reading the "${permission}" history failed`, error);
      return null;
    }
  };

  const selectNewItems = (items: (CapturedItem | null)[], cursor: ScanCursor): CapturedItem[] => {
    const { captureAfter } = context.getMembership().member;
    const knownIds = new Set(
      entries.getAll().map(({ deviceRow, interaction }) => deviceRow?.id ?? interaction.id),
    );
    return items.filter(
      (item): item is CapturedItem =>
        item !== null &&
        !knownIds.has(item.id) &&
        !entries.isLocked(item.id) &&
        item.startedAt >= captureAfter &&
        isInCaptureScope(item, cursor, getTime()),
    );
  };

  const scan: Scan = async (trigger) => {
    const now = getTime();
    const { member, captureRule } = context.getMembership();
    const { logCalls, logTexts } = captureRule;
    const previousState = captureState.get();
    const cursors = previousState.cursors ?? createCursors(sessionStartedAt);

    const callRows = logCalls
      ? await readRows("calls", phoneHistory.readCalls, getScanStart(cursors.call, now))
      : null;
    const smsRows = logTexts
      ? await readRows("sms", phoneHistory.readTexts, getScanStart(cursors.text, now))
      : null;

    const calls = selectNewItems(
      (callRows ?? []).map((row) => parseCallRow(row, member.id)),
      cursors.call,
    );
    const texts = selectNewItems(
      (smsRows ?? []).map((row) => parseSmsRow(row, member.id)),
      cursors.text,
    );
    const sims = mergeSims(previousState.sims, callRows ?? []);
    const sources = {
      member,
      captureContext: getCaptureContext(sims),
      matchOffline: matcher.matchOffline,
      now: getTime(),
    };
    const capturedEntries = [...calls, ...texts].map((item) => createCapturedEntry(item, sources));
    await storeCapturedEntries(entries, capturedEntries);

    const foundOverdueCall =
      previousState.couldReadCalls &&
      calls.some((call) => getEndedAt(call) < now - STALL_THRESHOLD_MS);
    // The cursors move last, so an interrupted scan is repeated in full.
    await captureState.update((state) => ({
      ...state,
      cursors: {
        call: advanceCursor(cursors.call, { isEnabled: logCalls, wasRead: callRows !== null }, now),
        text: advanceCursor(cursors.text, { isEnabled: logTexts, wasRead: smsRows !== null }, now),
      },
      sims,
      couldReadCalls: callRows !== null,
      isStalled:
        trigger === "member"
          ? state.isStalled || foundOverdueCall
          : state.isStalled && calls.length === 0,
    }));
    return calls.length;
  };

  return (trigger) => mutex.runExclusive(() => scan(trigger));
};
