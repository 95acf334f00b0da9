import {
  CALL_TYPES,
  SMS_TYPES,
  type CallLogRow,
  type SmsRow,
} from "@ringnote/domains/capture/deviceRows";
import { SECOND_MS } from "@ringnote/domains/shared/durations";
import type { PermissionName, PhoneHistoryAdapter } from "../../app/adapters/deviceAdapters";
import { createListenerSet } from "./createListenerSet";

export type FakeCall = {
  phoneNumber: string | null;
  /** Default: `outgoing`. */
  type?: keyof typeof CALL_TYPES;
  /** Default: 30. */
  durationSec?: number;
  /** Default: the start of a call that ends now. */
  startedAt?: number;
  contactName?: string;
  sim?: { id: string; name: string };
  /** True adds the row without the call-end event, as when Android stops background work. */
  isSilent?: boolean;
};

export type FakeText = {
  phoneNumber: string;
  body: string;
  /** Default: `inbox`. */
  type?: keyof typeof SMS_TYPES;
  sentAt?: number;
  isSilent?: boolean;
};

export type FakePhoneHistory = {
  adapter: PhoneHistoryAdapter;
  /** Resolves when the app has scanned. */
  addCall: (call: FakeCall) => Promise<void>;
  addText: (text: FakeText) => Promise<void>;
  /** Fires the call-end event without adding a row. */
  requestScan: () => Promise<void>;
};

export const createFakePhoneHistory = (
  getTime: () => number,
  isGranted: (name: PermissionName) => boolean,
): FakePhoneHistory => {
  const calls: CallLogRow[] = [];
  const texts: SmsRow[] = [];
  const scanRequests = createListenerSet();

  const requirePermission = (name: PermissionName): void => {
    if (!isGranted(name)) throw new Error(`SecurityException: permission "${name}" is not granted`);
  };

  return {
    adapter: {
      readCalls: async (since) => {
        requirePermission("calls");
        return calls
          .filter((row) => Number(row.timestamp) >= since)
          .sort((first, second) => Number(second.timestamp) - Number(first.timestamp));
      },
      readTexts: async (since) => {
        requirePermission("sms");
        return texts
          .filter((row) => row.date >= since)
          .sort((first, second) => second.date - first.date);
      },
      subscribeToScanRequests: scanRequests.subscribe,
    },
    addCall: async ({ phoneNumber, type = "outgoing", durationSec = 30, ...call }) => {
      const elapsedSec = type === "missed" || type === "rejected" ? 0 : durationSec;
      calls.push({
        phoneNumber,
        name: call.contactName ?? null,
        timestamp: String(call.startedAt ?? getTime() - elapsedSec * SECOND_MS),
        duration: durationSec,
        rawType: CALL_TYPES[type],
        phoneAccountId: call.sim?.id ?? "1",
        simDisplayName: call.sim?.name ?? null,
      });
      if (!call.isSilent) await scanRequests.emit();
    },
    addText: async ({ phoneNumber, body, type = "inbox", sentAt = getTime(), isSilent }) => {
      texts.push({ address: phoneNumber, body, date: sentAt, type: SMS_TYPES[type], sub_id: 1 });
      if (!isSilent) await scanRequests.emit();
    },
    requestScan: () => scanRequests.emit(),
  };
};
