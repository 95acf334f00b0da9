import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS, SPACING } from "../../theme/metrics";
import { Card } from "../Card";
import { Skeleton, SkeletonRows } from "../Skeleton";

const ACTION_COUNT = 4;

/** The loading state of a `PersonCard` and the rows below it. */
export const PersonSkeleton = (): ReactElement => (
  <>
    <Card style={styles.card}>
      <Skeleton width={64} height={64} radius={RADIUS.full} />
      <Skeleton width="45%" height={18} />
      <Skeleton width="70%" />
      <View style={styles.actions}>
        {Array.from({ length: ACTION_COUNT }, (_, index) => (
          <Skeleton key={index} width={44} height={44} radius={RADIUS.full} />
        ))}
      </View>
    </Card>
    <SkeletonRows rowCount={3} />
  </>
);

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: SPACING.md },
  actions: { flexDirection: "row", gap: SPACING.xl, paddingVertical: SPACING.sm },
});
