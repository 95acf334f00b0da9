import { addDays } from "date-fns/addDays";
import { startOfWeek } from "date-fns/startOfWeek";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../i18n";
import { formatMonth, formatWeekday } from "../../i18n/formatters";
import { AppText } from "./AppText";
import { IconButton } from "./IconButton";

/** The props that react-native-calendars passes to a custom header. */
type DayPickerHeaderProps = {
  month: Pick<Date, "getFullYear" | "getMonth">;
  addMonth: (monthCount: number) => void;
};

/** Replaces the library's header, whose names are English and whose arrows have no labels. */
export const DayPickerHeader = ({ month, addMonth }: DayPickerHeaderProps): ReactElement => {
  // `month` is in UTC, so its instant can fall in another local month.
  const monthStart = new Date(month.getFullYear(), month.getMonth()).getTime();
  const sunday = startOfWeek(monthStart);
  const weekdays = Array.from({ length: 7 }, (_, index) =>
    formatWeekday(addDays(sunday, index).getTime()),
  );
  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label={t("common.previousMonth")}
          onPress={() => addMonth(-1)}
        />
        <AppText variant="rowTitle" aria-live="polite" isCentered style={styles.cell}>
          {formatMonth(monthStart)}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t("common.nextMonth")}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weekdays.map((weekday) => (
          <AppText key={weekday} variant="caption" isCentered style={styles.cell}>
            {weekday}
          </AppText>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  cell: { flex: 1 },
});
