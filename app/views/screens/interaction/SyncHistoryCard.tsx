import { isSameDay } from "date-fns/isSameDay";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { ActivityRow } from "../../../activity/activityTypes";
import { formatDay, formatTime } from "../../../i18n/formatters";
import { AppText } from "../../components/AppText";
import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { SPACING } from "../../theme/metrics";
import { listSyncEvents } from "./listSyncEvents";

type SyncHistoryCardProps = { row: ActivityRow; isOwn: boolean };

export const SyncHistoryCard = ({ row, isOwn }: SyncHistoryCardProps): ReactElement => {
  const now = useCurrentTime();
  return (
    <Card style={styles.card}>
      {listSyncEvents(row, isOwn, now).map(({ icon, color, label, occurredAt }) => (
        <View key={label} style={styles.event}>
          <Icon name={icon} size={18} color={color} />
          <AppText style={styles.label}>{label}</AppText>
          {occurredAt !== undefined && (
            <AppText variant="caption">
              {isSameDay(occurredAt, now) ? formatTime(occurredAt) : formatDay(occurredAt, now)}
            </AppText>
          )}
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  event: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  label: { flex: 1 },
});
