import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent, type ReactElement } from "react";
import { Platform } from "react-native";

type TimePickerProps = { value: Date; onChange: (value: Date) => void; onClose: () => void };

/** The library's component would reset the open dialog to `value` on each render. */
const DialogTimePicker = ({ value, onChange, onClose }: TimePickerProps): null => {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: "time",
      value,
      onDismiss: onClose,
      onValueChange: (_event, date) => {
        onClose();
        onChange(date);
      },
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss("time");
  }, []);
  return null;
};

const WheelTimePicker = ({ value, onChange }: TimePickerProps): ReactElement => (
  <DateTimePicker
    mode="time"
    display="spinner"
    value={value}
    onValueChange={(_event, date) => onChange(date)}
  />
);

/** The system time picker: a dialog on Android, an inline wheel on iOS. It opens when mounted. */
export const TimePicker = Platform.OS === "android" ? DialogTimePicker : WheelTimePicker;
