import type { SmsRow } from "@ringnote/domains/capture/deviceRows";
import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import { AppRegistry, NativeModules } from "react-native";
import type { PhoneHistoryAdapter } from "../deviceAdapters";
import { logError } from "../logger";

/** Equal to SCAN_TASK_NAME in app/modules/call-end. */
const CALL_END_TASK_NAME = "RingnoteCallEnd";
const PERIODIC_TASK_NAME = "RingnotePeriodicScan";
/** The shortest period that Android allows. */
const PERIODIC_INTERVAL_MINUTES = 15;
const NO_LIMIT = -1;

/** The native module of `react-native-get-sms-android`, which ships no types. */
type SmsModule = {
  list: (
    filterJson: string,
    onError: (message: string) => void,
    onSuccess: (rowCount: number, rowsJson: string) => void,
  ) => void;
};

const readTexts = (since: number): Promise<SmsRow[]> =>
  new Promise((resolve, reject) => {
    // An empty `box` reads every box. `minDate` would filter only after reading every row.
    const filter = { box: "", selection: `date >= ${Math.floor(since)}` };
    (NativeModules.Sms as SmsModule).list(
      JSON.stringify(filter),
      (message) => reject(new Error(message)),
      // The module yields null for a row that it cannot convert.
      (_rowCount, rowsJson) =>
        resolve((JSON.parse(rowsJson) as (SmsRow | null)[]).filter((row) => row !== null)),
    );
  });

/** Defines background tasks, so it must be called while the entry module loads. */
export const createPhoneHistory = (): PhoneHistoryAdapter => {
  const listeners = new Set<() => Promise<void>>();
  const requestScan = async (): Promise<void> => {
    await Promise.all([...listeners].map((listener) => listener()));
  };

  AppRegistry.registerHeadlessTask(CALL_END_TASK_NAME, () => requestScan);
  TaskManager.defineTask(PERIODIC_TASK_NAME, async () => {
    await requestScan();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
  BackgroundTask.registerTaskAsync(PERIODIC_TASK_NAME, {
    minimumInterval: PERIODIC_INTERVAL_MINUTES,
  }).catch((error) => logError("Periodic scan registration failed", error));

  return {
    readCalls: async (since) => {
      // The package throws on import where it is not linked.
      const { default: CallLogs } = await import("react-native-call-log");
      return CallLogs.load(NO_LIMIT, { minTimestamp: since });
    },
    readTexts,
    subscribeToScanRequests: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
