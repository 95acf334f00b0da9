import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { DateData } from "react-native-calendars";
import { t } from "../../../i18n";
import { formatWeekday } from "../../../i18n/formatters";
import { AppText } from "../../components/AppText";
import { Touchable } from "../../components/Touchable";
import { RADIUS, SPACING } from "../../theme/metrics";
import { useAppTheme } from "../../theme/theme";
import { formatLongDate } from "./formatMeeting";

export const WEEK_DAY_HEIGHT = 66;

type WeekDayProps = {
  date?: DateData;
  state?: string;
  marking?: { marked?: boolean; accessibilityLabel?: string };
  onPress?: (date?: DateData) => void;
};

/** One day of the week strip. react-native-calendars supplies the props. */
export const WeekDay = ({ date, state, marking, onPress }: WeekDayProps): ReactElement | null => {
  const { colors } = useAppTheme();
  if (!date) return null;
  const isSelected = state === "selected";
  const numberColor = state === "today" ? "primary" : "onSurface";
  const label =
    marking?.accessibilityLabel ??
    t("briefing.day.label", { date: formatLongDate(date.dateString), count: 0 });

  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress?.(date)}
      style={styles.day}
    >
      <AppText variant="caption" numberOfLines={1}>
        {formatWeekday(date.dateString)}
      </AppText>
      <View style={[styles.circle, isSelected && { backgroundColor: colors.primary }]}>
        <AppText variant="rowTitle" color={isSelected ? "onPrimary" : numberColor}>
          {date.day}
        </AppText>
      </View>
      <View style={[styles.dot, marking?.marked && { backgroundColor: colors.primary }]} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  day: { alignSelf: "stretch", alignItems: "center", gap: SPACING.xs },
  circle: {
    minWidth: 36,
    minHeight: 36,
    borderRadius: RADIUS.full,
    alignItems: "center",
    justifyContent: "center",
    // Android drops the radius of a view whose background appears after its first layout.
    overflow: "hidden",
  },
  dot: { width: 4, height: 4, borderRadius: RADIUS.full, overflow: "hidden" },
});
