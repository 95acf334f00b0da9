import type { ReactElement } from "react";
import { Calendar } from "react-native-calendars";
import { useAppTheme } from "../theme/theme";
import { FONT_FAMILIES } from "../theme/typography";
import { DayPickerHeader } from "./DayPickerHeader";

/** Every date is `yyyy-MM-dd`. */
type DayPickerProps = {
  date: string;
  minDate?: string;
  maxDate?: string;
  onChange: (date: string) => void;
};

export const DayPicker = ({ date, minDate, maxDate, onChange }: DayPickerProps): ReactElement => {
  const { colors, dark } = useAppTheme();
  return (
    <Calendar
      // Calendar reads `theme` only when it mounts.
      key={String(dark)}
      current={date}
      minDate={minDate}
      maxDate={maxDate}
      markedDates={{ [date]: { selected: true } }}
      hideExtraDays
      disableAllTouchEventsForDisabledDays
      onDayPress={({ dateString }) => onChange(dateString)}
      customHeader={DayPickerHeader}
      theme={{
        calendarBackground: colors.surface,
        dayTextColor: colors.onSurface,
        textDisabledColor: colors.outline,
        todayTextColor: colors.primary,
        selectedDayBackgroundColor: colors.primary,
        selectedDayTextColor: colors.onPrimary,
        textDayFontFamily: FONT_FAMILIES.regular,
        textDayFontSize: 15,
      }}
    />
  );
};
