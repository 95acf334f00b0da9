import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/metrics";
import { Card } from "../Card";
import { Skeleton, SkeletonRows } from "../Skeleton";
import { StatCardRow } from "./StatCard";

const BAR_HEIGHTS = [72, 96, 64, 104, 80, 48, 88];

const StatSkeleton = (): ReactElement => (
  <Card style={styles.stat}>
    <Skeleton width="55%" />
    <Skeleton width="40%" height={26} />
    <Skeleton width="80%" />
  </Card>
);

/** The loading state of two `StatCard`s, a `BarChart` and a list. */
export const ChartsSkeleton = (): ReactElement => (
  <>
    <StatCardRow>
      <StatSkeleton />
      <StatSkeleton />
    </StatCardRow>
    <Card>
      <Skeleton width="45%" height={16} />
      <View style={styles.bars}>
        {BAR_HEIGHTS.map((height) => (
          <Skeleton key={height} width={24} height={height} />
        ))}
      </View>
    </Card>
    <SkeletonRows rowCount={3} />
  </>
);

const styles = StyleSheet.create({
  stat: { flex: 1 },
  bars: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-around",
    paddingVertical: SPACING.lg,
  },
});
