import DateTimePicker from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Platform } from "react-native";

type TimePickerProps = { value: Date; onChange: (value: Date) => void; onClose: () => void };

/** The system time picker: a dialog on Android, an inline wheel on iOS. It opens when mounted. */
export const TimePicker = ({ value, onChange, onClose }: TimePickerProps): ReactElement => (
  <DateTimePicker
    mode="time"
    display={Platform.OS === "ios" ? "spinner" : "default"}
    value={value}
    onDismiss={onClose}
    onValueChange={(_event, date) => {
      // Android's dialog reports once; the iOS wheel reports each turn and stays open.
      if (Platform.OS === "android") onClose();
      onChange(date);
    }}
  />
);
