import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/metrics";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";

/** A detail inside a card, such as a date or a location. */
export const IconText = ({ icon, text }: { icon: IconName; text: string }): ReactElement => (
  <View style={styles.row}>
    <Icon name={icon} size={18} />
    <AppText variant="secondary" style={styles.text} selectable>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  text: { flex: 1 },
});
