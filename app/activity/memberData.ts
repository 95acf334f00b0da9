import { summaryInputSchema, type SummaryInput } from "@ringnote/domains/capture/memberInput";
import { recordReferenceSchema } from "@ringnote/domains/crm/crmRecord";
import { idSchema, instantSchema } from "@ringnote/domains/shared/fields";
import { number, object, string } from "yup";
import {
  CAPTURE_STATE_FORMAT,
  createCursors,
  createInitialCaptureState,
  type CaptureState,
} from "../capture/captureState";
import { loadOwnRecordPull, type OwnRecordPull } from "../capture/ownRecordPull";
import { loadRecordCache, type RecordCache } from "../capture/recordCache";
import { loadRecordChoices, type RecordChoices } from "../capture/recordChoices";
import { loadAlertStatusQueue, type AlertStatusQueue } from "../outbox/alertStatusQueue";
import type { EntryStore } from "../outbox/entry";
import { ENTRY_FORMAT } from "../outbox/entryFormat";
import { loadExclusions, type Exclusions } from "../outbox/exclusions";
import { loadFeedbackQueue, type FeedbackQueue } from "../outbox/feedbackQueue";
import {
  loadStoredCollection,
  toCollectionFormat,
  type StoredCollection,
} from "../storage/storedCollection";
import { loadStoredState, type StoredState } from "../storage/storedState";
import type { StoredFormat } from "../storage/storedValue";
import type { DialedCall } from "./activityTypes";
import type { MemberContext } from "../runtime/memberContext";
import { loadServerFeed, type ServerFeed } from "./serverFeed";

/** A draft is stored as typed: untrimmed, and possibly too long to save. */
const DRAFT_FORMAT = toCollectionFormat<SummaryInput>({
  version: 1,
  schema: summaryInputSchema.shape({ summary: string().defined() }),
});

/** `durationSec` is null until the member returns to the app. */
export type StoredDialedCall = Omit<DialedCall, "durationSec"> & { durationSec: number | null };

const DIALED_CALL_FORMAT: StoredFormat<StoredDialedCall | null> = {
  version: 1,
  schema: object({
    id: idSchema,
    record: recordReferenceSchema.nullable().defined(),
    phoneE164: string().required(),
    startedAt: instantSchema,
    durationSec: number().nullable().defined(),
  })
    .nullable()
    .defined(),
};

/** Everything that the phone holds for one member. */
export type MemberData = {
  entries: EntryStore;
  drafts: StoredCollection<SummaryInput>;
  captureState: StoredState<CaptureState>;
  dialedCall: StoredState<StoredDialedCall | null>;
  records: RecordCache;
  ownRecordPull: OwnRecordPull;
  choices: RecordChoices;
  exclusions: Exclusions;
  feedback: FeedbackQueue;
  alertChanges: AlertStatusQueue;
  feed: ServerFeed;
};

export const CAPTURE_STATE_NAME = "capture";

export const loadMemberData = async (context: MemberContext): Promise<MemberData> => {
  const { storage, getKey, notifyChange } = context;
  const [entries, drafts, dialedCall, records, choices, exclusions, feedback, alertChanges, feed] =
    await Promise.all([
      loadStoredCollection(storage, getKey("entries/"), ENTRY_FORMAT, notifyChange),
      loadStoredCollection(storage, getKey("drafts/"), DRAFT_FORMAT),
      loadStoredState(storage, getKey("dialedCall"), DIALED_CALL_FORMAT, null, notifyChange),
      loadRecordCache(context),
      loadRecordChoices(context),
      loadExclusions(context),
      loadFeedbackQueue(context),
      loadAlertStatusQueue(context),
      loadServerFeed(context),
    ]);
  const captureState = await loadStoredState(
    storage,
    getKey(CAPTURE_STATE_NAME),
    CAPTURE_STATE_FORMAT,
    createInitialCaptureState(entries.getAll().map(({ interaction }) => interaction.capturedAt)),
    notifyChange,
  );
  const ownRecordPull = await loadOwnRecordPull(context, records);

  return {
    entries,
    drafts,
    captureState,
    dialedCall,
    records,
    ownRecordPull,
    choices,
    exclusions,
    feedback,
    alertChanges,
    feed,
  };
};

/** Keeps the exclusions and the SIM choice, which protect the member's personal calls. */
export const clearMemberData = async (data: MemberData, now: number): Promise<void> => {
  // First, so that an interruption cannot make a scan capture the removed rows again.
  await data.captureState.update((state) => ({ ...state, cursors: createCursors(now) }));
  await Promise.all([
    data.entries.clear(),
    data.drafts.clear(),
    data.dialedCall.update(() => null),
    data.records.clear(),
    data.ownRecordPull.reset(),
    data.choices.clear(),
    data.feedback.clear(),
    data.alertChanges.clear(),
    data.feed.clearStoredPage(),
  ]);
};
