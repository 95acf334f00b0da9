import type { ActivityFigures, Report } from "@ringnote/domains/reports/report";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import { sum } from "es-toolkit/math/sum";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../../i18n";
import { formatNumber } from "../../../i18n/formatters";
import { AppText } from "../../components/AppText";
import { BarPlot } from "../../components/charts/BarPlot";
import { Touchable } from "../../components/Touchable";
import { useAppTheme } from "../../theme/theme";
import { MIN_TOUCH_TARGET, SPACING } from "../../theme/metrics";
import { formatChange } from "../../helpers/formatComparison";
import { groupDays } from "./groupDays";

type MemberFigures = ActivityFigures["members"][number];

const PLOT_HEIGHT = 30;

const getBarValues = (report: Report, { dailyCounts }: MemberFigures): number[] =>
  groupDays(report, dailyCounts).map(({ values }) => sum(values));

/** Returns the tallest bar of any member, so that all rows share one scale. */
export const getMaxBarValue = (report: Report): number =>
  Math.max(1, ...report.activity.members.flatMap((member) => getBarValues(report, member)));

type MemberActivityRowProps = {
  report: Report;
  member: MemberFigures;
  maxBarValue: number;
  onPress: () => void;
};

export const MemberActivityRow = ({
  report,
  member,
  maxBarValue,
  onPress,
}: MemberActivityRowProps): ReactElement => {
  const { colors } = useAppTheme();
  const average = Math.round((member.count / member.dailyCounts.length) * 10) / 10;
  const detail = t("reports.members.perDay", { average: formatNumber(average) });
  const change =
    report.activity.previousCount > 0 && formatChange(member.count, member.previousCount);

  return (
    <Touchable
      aria-label={joinDetails(member.displayName, formatNumber(member.count), change, detail)}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.names}>
        <AppText numberOfLines={1}>{member.displayName}</AppText>
        <AppText variant="caption" numberOfLines={1}>
          {detail}
        </AppText>
      </View>
      <View style={[styles.plot, { borderBottomColor: colors.outline }]}>
        <BarPlot
          stacks={getBarValues(report, member).map((value) => [value])}
          colors={["primary"]}
          maxValue={maxBarValue}
          height={PLOT_HEIGHT}
        />
      </View>
      <View style={styles.total}>
        <AppText variant="rowTitle">{formatNumber(member.count)}</AppText>
        {change ? <AppText variant="caption">{change}</AppText> : null}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_TARGET, flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  names: { flex: 1 },
  plot: { width: "38%", borderBottomWidth: 1 },
  total: { minWidth: 44, alignItems: "flex-end" },
});
