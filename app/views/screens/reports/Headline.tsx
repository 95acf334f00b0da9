import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { SPACING } from "../../theme/metrics";
import type { Comparison } from "../../helpers/formatComparison";

/** The main figure of a card, with its context beside it. */
export const Headline = ({
  value,
  detail,
  detailColor,
}: Comparison & { value: string }): ReactElement => (
  <View style={styles.line}>
    <AppText variant="figure">{value}</AppText>
    <AppText variant="caption" color={detailColor}>
      {detail}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACING.sm },
});
