import { defineAction, type ControlPanelFactory } from "../panel";

const PHONE_NUMBER_FIELD = { label: "Number", defaultValue: "(415) 555-0101" };

export const createPhonePanel: ControlPanelFactory = ({ sendDeviceCommand, runSchedule }) => ({
  title: "Phone",
  actions: [
    defineAction({
      label: "End a call",
      fields: {
        phoneNumber: PHONE_NUMBER_FIELD,
        callType: { label: "Type", options: ["outgoing", "incoming", "missed"] },
        durationSec: { label: "Seconds", defaultValue: "240" },
      },
      run: ({ phoneNumber, callType, durationSec }) =>
        sendDeviceCommand({
          type: "addCall",
          phoneNumber,
          callType: callType as "outgoing" | "incoming" | "missed",
          durationSec: Number(durationSec),
        }),
    }),
    defineAction({
      label: "Add a text",
      fields: {
        phoneNumber: PHONE_NUMBER_FIELD,
        textType: { label: "Box", options: ["inbox", "sent"] },
        body: { label: "Text", defaultValue: "Thursday at 3 works for me." },
      },
      run: ({ phoneNumber, textType, body }) =>
        sendDeviceCommand({
          type: "addText",
          phoneNumber,
          body,
          textType: textType as "inbox" | "sent",
        }),
    }),
    defineAction({
      label: "Set the network",
      fields: { state: { label: "State", options: ["offline", "online"] } },
      run: ({ state }) => sendDeviceCommand({ type: "setOnline", isOnline: state === "online" }),
    }),
    defineAction({ label: "Run the one-minute schedule now", fields: {}, run: runSchedule }),
  ],
  tables: [],
});
