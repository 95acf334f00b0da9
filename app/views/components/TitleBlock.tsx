import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/metrics";
import { AppText } from "./AppText";

type TitleBlockProps = { title: string; subtitle: string };

/** The large title of a screen whose header has none. */
export const TitleBlock = ({ title, subtitle }: TitleBlockProps): ReactElement => (
  <View style={styles.block}>
    <AppText variant="screenTitle" role="heading">
      {title}
    </AppText>
    <AppText color="onSurfaceVariant">{subtitle}</AppText>
  </View>
);

const styles = StyleSheet.create({
  block: { gap: 6, marginVertical: SPACING.xs },
});
