/** The fields of a `react-native-call-log` row that capture reads. */
export type CallLogRow = {
  /** Null, empty, `-1` or `-2` for a withheld number. */
  phoneNumber: string | null;
  /** The name in the phone's address book. */
  name: string | null;
  /** Epoch milliseconds of the start of the call. */
  timestamp: string;
  /** Seconds. */
  duration: number;
  /** `android.provider.CallLog.Calls.TYPE`. */
  rawType: number;
  /** An opaque SIM identifier. */
  phoneAccountId: string | null;
  simDisplayName: string | null;
};

export const CALL_TYPES = {
  incoming: 1,
  outgoing: 2,
  missed: 3,
  voicemail: 4,
  rejected: 5,
  blocked: 6,
  answeredExternally: 7,
  wifiIncoming: 100,
  wifiOutgoing: 101,
} as const;

/** The columns of a `content://sms` row that capture reads. The library omits null columns. */
export type SmsRow = {
  address?: string;
  body?: string;
  /** Epoch milliseconds. */
  date: number;
  /** `android.provider.Telephony.TextBasedSmsColumns.TYPE`. */
  type: number;
  /** The subscription id of the SIM. */
  sub_id?: number;
};

export const SMS_TYPES = { inbox: 1, sent: 2 } as const;
