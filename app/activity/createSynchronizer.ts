import { delay } from "es-toolkit/promise/delay";
import type { Matcher } from "../capture/createMatcher";
import type { Reclaimer } from "../capture/createReclaimer";
import type { Scan, ScanTrigger } from "../capture/createScanner";
import type { Outbox } from "../outbox/createOutbox";
import { pruneEntries } from "../outbox/pruneEntries";
import type { DeviceRegistration } from "./deviceRegistration";
import type { MemberContext } from "../runtime/memberContext";
import type { MemberData } from "./memberData";
import { runStep } from "./runStep";

/** Android can write a call's row shortly after it reports the end of the call. */
const RESCAN_DELAY_MS = 2500;

/** The passes that move data between the phone and the server. None of them rejects. */
export type Synchronizer = {
  /** Matches and uploads what is due. */
  upload: () => Promise<void>;
  /** Answers a request from Android, doing no more than the new rows need. */
  captureForSystem: () => Promise<void>;
  /** Does everything, without waiting for any backoff. */
  synchronize: (trigger: ScanTrigger) => Promise<void>;
  rematch: () => Promise<void>;
};

type SynchronizerParts = {
  data: MemberData;
  scan: Scan;
  matcher: Matcher;
  reclaimer: Reclaimer;
  outbox: Outbox;
  registration: DeviceRegistration;
};

export const createSynchronizer = (
  context: MemberContext,
  { data, scan, matcher, reclaimer, outbox, registration }: SynchronizerParts,
): Synchronizer => {
  const flushEntries = (skipBackoff: boolean): Promise<void> =>
    runStep("Outbox flush", () => outbox.flush({ skipBackoff }));

  const lookUpAndFlush = async (includeUnmatched: boolean): Promise<void> => {
    await runStep("Number lookup", () => matcher.lookUpEntries({ includeUnmatched }));
    await flushEntries(false);
  };

  const upload = async (isFullPass: boolean): Promise<void> => {
    if (!context.canReachServer()) return;
    // In parallel, so that a slow lookup does not delay a save.
    await Promise.all([
      flushEntries(isFullPass),
      lookUpAndFlush(isFullPass),
      runStep("Exclusion upload", data.exclusions.flush),
      runStep("Feedback upload", data.feedback.flush),
    ]);
  };

  const cleanUpEntries = async (): Promise<void> => {
    await runStep("Overdue upload check", reclaimer.checkOverdueUploads);
    await runStep("Entry pruning", () =>
      pruneEntries(context, data.entries, (id) => data.drafts.get(id) !== null),
    );
  };

  const pullOwnRecords = (): Promise<void> => runStep("Record pull", data.ownRecordPull.runIfDue);

  return {
    upload: () => upload(false),
    captureForSystem: async () => {
      await runStep("Scan", async () => {
        const newCallCount = await scan("system");
        if (newCallCount > 0) return;
        await delay(RESCAN_DELAY_MS);
        await scan("system");
      });
      await upload(false);
      await cleanUpEntries();
    },
    synchronize: async (trigger) => {
      await runStep("Scan", () => scan(trigger));
      await Promise.all([
        upload(true),
        pullOwnRecords(),
        runStep("Device registration", registration.register),
      ]);
      await cleanUpEntries();
    },
    rematch: async () => {
      await Promise.all([lookUpAndFlush(true), pullOwnRecords()]);
    },
  };
};
