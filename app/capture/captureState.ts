import type { ScanCursor } from "@ringnote/domains/capture/scanWindow";
import { array, boolean, number, object, string } from "yup";
import type { Sim } from "../activity/activityTypes";
import type { StoredFormat } from "../storage/storedValue";

export type CaptureCursors = { call: ScanCursor; text: ScanCursor };

export type CaptureState = {
  /** Null while the member is signed out: calls of that period are someone else's. */
  cursors: CaptureCursors | null;
  /** Whether the last scan could read the call log. */
  couldReadCalls: boolean;
  isStalled: boolean;
  sims: Sim[];
  selectedSimId: string | null;
};

const cursorSchema = object({
  captureStartedAt: number().required(),
  scannedAt: number().required(),
});

export const CAPTURE_STATE_FORMAT: StoredFormat<CaptureState> = {
  version: 1,
  hasBackup: true,
  schema: object({
    cursors: object({ call: cursorSchema, text: cursorSchema }).nullable().defined(),
    couldReadCalls: boolean().required(),
    isStalled: boolean().required(),
    sims: array(
      object({ id: string().required(), name: string().nullable().defined() }),
    ).required(),
    selectedSimId: string().nullable().defined(),
  }),
};

export const createCursors = (captureStartedAt: number): CaptureCursors => {
  const cursor = { captureStartedAt, scannedAt: captureStartedAt };
  return { call: cursor, text: cursor };
};

/** When the stored state is unreadable, capture resumes from the entries' latest `captureTimes`. */
export const createInitialCaptureState = (captureTimes: number[]): CaptureState => ({
  cursors: captureTimes.length > 0 ? createCursors(Math.max(...captureTimes)) : null,
  couldReadCalls: false,
  isStalled: false,
  sims: [],
  selectedSimId: null,
});
