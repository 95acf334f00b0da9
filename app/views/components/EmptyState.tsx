import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "../theme/colors";
import { SPACING } from "../theme/metrics";
import { AppText } from "./AppText";
import { Avatar } from "./Avatar";
import { Button } from "./Button";
import type { IconName } from "./Icon";

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
};

export const EmptyState = ({
  icon,
  title,
  message,
  tone = "primary",
  action,
}: EmptyStateProps): ReactElement => (
  <View style={styles.container}>
    <Avatar icon={icon} tone={tone} size={72} />
    <AppText variant="heading" isCentered style={styles.title}>
      {title}
    </AppText>
    {message ? (
      <AppText color="onSurfaceVariant" isCentered>
        {message}
      </AppText>
    ) : null}
    {action && <Button {...action} variant="secondary" style={styles.action} />}
  </View>
);

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: 56,
  },
  title: { marginTop: SPACING.sm },
  action: { marginTop: SPACING.md },
});
