import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../components/AppText";
import { TextButton } from "../../components/TextButton";
import { SPACING } from "../../theme/metrics";

type AlternativeActionProps = { question: string; label: string; onPress: () => void };

export const AlternativeAction = ({
  question,
  ...buttonProps
}: AlternativeActionProps): ReactElement => (
  <View style={styles.row}>
    <AppText variant="secondary">{question}</AppText>
    <TextButton {...buttonProps} />
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
});
