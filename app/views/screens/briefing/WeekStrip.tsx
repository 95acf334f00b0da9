import type { AgendaMeeting } from "@ringnote/domains/briefings/brief";
import { getDay } from "date-fns/getDay";
import { parseISO } from "date-fns/parseISO";
import { useMemo, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { CalendarProvider, WeekCalendar } from "react-native-calendars";
import { t } from "../../../i18n";
import { SPACING } from "../../theme/metrics";
import { WeekDay, WEEK_DAY_HEIGHT } from "./WeekDay";
import { formatLongDate } from "./formatMeeting";

/** The library reads its theme once, so the background must not depend on the color scheme. */
const CALENDAR_THEME = { calendarBackground: "transparent" };

type WeekStripProps = {
  /** Dates are `yyyy-MM-dd`. */
  today: string;
  selectedDate: string;
  meetingsByDate: Record<string, AgendaMeeting[]>;
  onSelectDate: (date: string) => void;
};

/** Seven days that start today. A swipe shows the next seven. */
export const WeekStrip = ({
  today,
  selectedDate,
  meetingsByDate,
  onSelectDate,
}: WeekStripProps): ReactElement => {
  const { width, fontScale } = useWindowDimensions();
  const height = WEEK_DAY_HEIGHT * Math.max(fontScale, 1);
  const markedDates = useMemo(
    () =>
      Object.fromEntries(
        Object.entries(meetingsByDate).map(([date, { length: count }]) => [
          date,
          {
            marked: true,
            accessibilityLabel: t("briefing.day.label", { date: formatLongDate(date), count }),
          },
        ]),
      ),
    [meetingsByDate],
  );

  return (
    <View style={[styles.strip, { height }]}>
      {/* The library computes its pages once, for one width and one first weekday. */}
      <CalendarProvider
        key={`${today}:${width}:${height}`}
        date={selectedDate}
        onDateChanged={onSelectDate}
      >
        <WeekCalendar
          firstDay={getDay(parseISO(today))}
          calendarWidth={width}
          calendarHeight={height}
          markedDates={markedDates}
          dayComponent={WeekDay}
          theme={CALENDAR_THEME}
          style={styles.week}
          allowShadow={false}
          hideDayNames
        />
      </CalendarProvider>
    </View>
  );
};

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.lg, marginBottom: -SPACING.xs },
  week: { marginTop: 0, marginBottom: 0, paddingLeft: SPACING.md, paddingRight: SPACING.md },
});
