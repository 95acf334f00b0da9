import type { ReactElement } from "react";
import { StyleSheet, View, type DimensionValue } from "react-native";
import { t } from "../../i18n";
import { RADIUS, SPACING } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";
import { Card } from "./Card";
import { RowGroup } from "./RowGroup";

type SkeletonProps = { width?: DimensionValue; height?: number; radius?: number };

export const Skeleton = ({
  width = "100%",
  height = 12,
  radius = RADIUS.badge,
}: SkeletonProps): ReactElement => {
  const { colors } = useAppTheme();
  return (
    <View style={{ width, height, borderRadius: radius, backgroundColor: colors.surfaceVariant }} />
  );
};

/** The loading state of a group of avatar rows. */
export const SkeletonRows = ({ rowCount = 5 }: { rowCount?: number }): ReactElement => (
  <View accessible role="progressbar" aria-label={t("common.loading")}>
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={44} height={44} radius={RADIUS.full} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? "55%" : "42%"} height={14} />
            <Skeleton width={index % 2 === 0 ? "75%" : "85%"} />
          </View>
        </View>
      ))}
    </RowGroup>
  </View>
);

/** The loading state of a column of cards, each with a body of `bodyHeight`. */
export const SkeletonCards = ({
  cardCount = 3,
  bodyHeight = 48,
}: {
  cardCount?: number;
  bodyHeight?: number;
}): ReactElement => (
  <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.cards}>
    {Array.from({ length: cardCount }, (_, index) => (
      <Card key={index} style={styles.cards}>
        <Skeleton width="35%" height={16} />
        <Skeleton width="65%" />
        <Skeleton height={bodyHeight} />
      </Card>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 13,
  },
  lines: { flex: 1, gap: SPACING.sm },
  cards: { gap: SPACING.md },
});
