import { isHeld, isPromptDue } from "@ringnote/domains/capture/summaryPrompt";
import { shallow } from "zustand/vanilla/shallow";
import type { Entry } from "../outbox/entry";
import type { ActivityRow, ActivityState, Prompt } from "./activityTypes";
import type { MemberContext } from "../runtime/memberContext";
import type { MemberData } from "./memberData";
import { PAGE_SIZE } from "./feedQueries";
import { createRowMerger } from "./mergeRows";
import { countLoggedToday, selectPageRows, selectPastRows } from "./selectRows";
import type { FeedPage } from "./serverFeed";

/** The part of the state that derives from one member's data. */
export type MemberState = Omit<ActivityState, "permissions" | "openedPath">;

export type StateSelector = {
  /** Returns the current state, reusing each value of `previous` that has not changed. */
  select: (previous: MemberState) => MemberState;
  /** Keeps an uploaded entry's row until a listener delivers its document. */
  expectDocument: (id: string) => void;
};

export const EMPTY_MEMBER_STATE: MemberState = {
  status: "loading",
  filter: "all",
  rows: [],
  hasMore: false,
  isLoadingMore: false,
  rowsById: new Map(),
  missingRowIds: new Set(),
  loggedToday: { count: 0, isPartial: false },
  rowsAwaitingSummary: [],
  prompt: null,
  unsyncedCount: 0,
  exclusions: [],
  isCaptureStalled: false,
  sims: [],
  selectedSimId: null,
};

const reuseIfEqual = <Value>(previous: Value, next: Value): Value =>
  shallow(previous, next) ? previous : next;

const getStatus = (page: FeedPage, hasNothingYet: boolean): MemberState["status"] => {
  if (page.status === "error") return "error";
  return hasNothingYet ? "loading" : "ready";
};

/** An unresolved entry counts, since its lookup may still find a record. */
const isUnsynced = ({ pendingWrite, isOnServer, interaction }: Entry): boolean =>
  isOnServer
    ? pendingWrite !== null
    : interaction.matchState !== "unmatched" && interaction.syncState !== "ignored";

const getPromptRowId = (prompt: Prompt | null): string | null =>
  prompt?.type === "row" ? prompt.row.id : null;

export const createStateSelector = (context: MemberContext, data: MemberData): StateSelector => {
  const { entries, feed } = data;
  const mergeRows = createRowMerger();
  const expectedIds = new Set<string>();

  /** An uploaded entry that no listener reports was deleted elsewhere, or is beyond the page. */
  const isCurrent = ({ interaction: { id }, isOnServer, pendingWrite }: Entry): boolean => {
    if (feed.documentsById.has(id)) expectedIds.delete(id);
    const isAwaited = !feed.isLive() || expectedIds.has(id);
    return !isOnServer || pendingWrite !== null || feed.documentsById.has(id) || isAwaited;
  };

  /** An open sheet stays until it is answered, also when another call ends or its time runs out. */
  const selectPrompt = (
    dueRows: ActivityRow[],
    rowsById: ReadonlyMap<string, ActivityRow>,
    previous: Prompt | null,
  ): Prompt | null => {
    const isUnanswered = ({ id }: ActivityRow): boolean =>
      entries.get(id)?.promptState !== "dismissed";
    const openRow = rowsById.get(getPromptRowId(previous) ?? "");
    const newRows = context.adapters.appState.isForeground() ? dueRows : [];
    const row = [...(openRow ? [openRow] : []), ...newRows].find(isUnanswered);
    if (row) return { type: "row", row };

    const call = data.dialedCall.get();
    if (!call || call.durationSec === null) return null;
    const isOpen = previous?.type === "dialed" && previous.call.id === call.id;
    return isOpen ? previous : { type: "dialed", call: { ...call, durationSec: call.durationSec } };
  };

  const select = (previous: MemberState): MemberState => {
    const now = context.adapters.getTime();
    const { member, captureRule } = context.getMembership();
    const { isOnline } = context.connectivity.getState();
    const { isStalled, sims, selectedSimId } = data.captureState.get();
    const filter = feed.getFilter();
    const page = feed.getPage(filter);

    const allEntries = entries.getAll();
    const rowsById = mergeRows(allEntries.filter(isCurrent), feed.documentsById);
    const pastRows = selectPastRows(rowsById.values(), now);
    const rows = selectPageRows(pastRows, filter, page, isOnline);
    const isDue = (row: ActivityRow): boolean => isPromptDue(row, captureRule, now);
    const isLoading = page.status === "loading" && isOnline;
    const awaitingRows = pastRows.filter(
      (row) => row.kind === "call" && (isHeld(row) || isDue(row)),
    );
    const missingIds = [...feed.absentIds].filter((id) => !rowsById.has(id));
    const deletedIds = allEntries.flatMap(({ interaction }) =>
      interaction.isDeleted ? interaction.id : [],
    );
    const loggedToday = countLoggedToday(pastRows, feed.getPage("all"), member.timezone, now);

    return {
      status: getStatus(page, isLoading && rows.length === 0),
      filter,
      rows: reuseIfEqual(previous.rows, rows),
      hasMore: page.boundary !== null && isOnline,
      isLoadingMore: isLoading && page.rowCount > PAGE_SIZE,
      rowsById: reuseIfEqual(previous.rowsById, rowsById),
      missingRowIds: reuseIfEqual(previous.missingRowIds, new Set([...missingIds, ...deletedIds])),
      loggedToday: reuseIfEqual(previous.loggedToday, loggedToday),
      rowsAwaitingSummary: reuseIfEqual(previous.rowsAwaitingSummary, awaitingRows),
      prompt: reuseIfEqual(
        previous.prompt,
        selectPrompt(pastRows.filter(isDue), rowsById, previous.prompt),
      ),
      unsyncedCount: allEntries.filter(isUnsynced).length,
      exclusions: reuseIfEqual(previous.exclusions, data.exclusions.getAll()),
      isCaptureStalled: isStalled,
      sims,
      selectedSimId,
    };
  };

  return { select, expectDocument: (id) => void expectedIds.add(id) };
};
