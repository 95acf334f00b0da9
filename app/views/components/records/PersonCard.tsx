import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../theme/metrics";
import { AppText } from "../AppText";
import { Avatar } from "../Avatar";
import { Card } from "../Card";

type PersonCardProps = {
  personName: string | null;
  title: string;
  /** Secondary lines below the title. Empty ones are left out. */
  lines: (string | null)[];
  children: ReactNode;
};

export const PersonCard = ({
  personName,
  title,
  lines,
  children,
}: PersonCardProps): ReactElement => (
  <Card style={styles.card}>
    <View style={styles.identity}>
      <Avatar name={personName} size={64} />
      <AppText variant="heading" role="heading" isCentered selectable style={styles.title}>
        {title}
      </AppText>
      {lines.filter(Boolean).map((line) => (
        <AppText key={line} variant="secondary" isCentered>
          {line}
        </AppText>
      ))}
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: 14 },
  identity: { alignItems: "center", gap: 2 },
  title: { marginTop: SPACING.sm - 2, maxWidth: "100%" },
});
