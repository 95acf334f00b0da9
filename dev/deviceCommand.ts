/** What the control page asks of a running dev app. */
export type DeviceCommand =
  | {
      type: "addCall";
      phoneNumber: string;
      callType: "outgoing" | "incoming" | "missed";
      durationSec: number;
    }
  | { type: "addText"; phoneNumber: string; body: string; textType: "inbox" | "sent" }
  | { type: "setOnline"; isOnline: boolean };

export type DeviceCommandPage = { commands: DeviceCommand[]; nextIndex: number };
