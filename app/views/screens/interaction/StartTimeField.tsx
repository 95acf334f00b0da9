import { getDeviceDate } from "@ringnote/domains/shared/localTime";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../../i18n";
import { formatDay, formatTime } from "../../../i18n/formatters";
import { BottomSheet } from "../../components/BottomSheet";
import { DayPicker } from "../../components/DayPicker";
import { SelectField } from "../../components/SelectField";
import { TimePicker } from "../../components/TimePicker";
import { useRuntime } from "../../hooks/useRuntime";
import { SPACING } from "../../theme/metrics";

type StartTimeFieldProps = {
  value: number;
  error: string | null;
  onChange: (instant: number) => void;
};

export const StartTimeField = ({ value, error, onChange }: StartTimeFieldProps): ReactElement => {
  const { getTime } = useRuntime().adapters;
  const [openPicker, setOpenPicker] = useState<"day" | "time" | null>(null);
  const closePicker = (): void => setOpenPicker(null);

  const selectDay = (date: string): void => {
    const day = parseISO(date);
    onChange(new Date(value).setFullYear(day.getFullYear(), day.getMonth(), day.getDate()));
    closePicker();
  };

  return (
    <>
      <View style={styles.row}>
        <View style={styles.column}>
          <SelectField
            label={t("activity.log.day")}
            icon="calendar-outline"
            value={formatDay(value)}
            onPress={() => setOpenPicker("day")}
          />
        </View>
        <View style={styles.column}>
          <SelectField
            label={t("activity.log.time")}
            icon="clock-outline"
            value={formatTime(value)}
            error={error}
            onPress={() => setOpenPicker(openPicker === "time" ? null : "time")}
          />
        </View>
      </View>
      {openPicker === "time" && (
        <TimePicker
          value={new Date(value)}
          onChange={(date) => onChange(date.getTime())}
          onClose={closePicker}
        />
      )}
      <BottomSheet isVisible={openPicker === "day"} onDismiss={closePicker}>
        <DayPicker
          date={getDeviceDate(value)}
          maxDate={getDeviceDate(getTime())}
          onChange={selectDay}
        />
      </BottomSheet>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.md },
  column: { flex: 1 },
});
