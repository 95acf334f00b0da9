import { useNavigation } from "@react-navigation/native";
import type { HistoryEntry } from "@ringnote/domains/crm/recordDetail";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../../i18n";
import { formatDay, formatDuration } from "../../../i18n/formatters";
import { getDirectionLabel, getInteractionIcon } from "../../helpers/describeRow";
import { SPACING } from "../../theme/metrics";
import { AppText } from "../AppText";
import { Avatar } from "../Avatar";
import { Touchable } from "../Touchable";

export const HistoryRow = ({ entry }: { entry: HistoryEntry }): ReactElement => {
  const navigation = useNavigation();
  const { kind, direction, interactionId } = entry;
  const details = joinDetails(
    kind !== "task" && direction && getDirectionLabel(kind, direction),
    entry.durationSec > 0 && formatDuration(entry.durationSec),
    entry.ownerName,
    entry.source === "salesforce" && t("records.detail.enteredInCrm"),
  );
  const content = (
    <View style={styles.row}>
      <Avatar
        size={36}
        tone={direction === "missed" ? "error" : "neutral"}
        icon={kind === "task" ? "checkbox-marked-outline" : getInteractionIcon(kind, direction)}
      />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="rowTitle" numberOfLines={1} style={styles.text}>
            {entry.subject || t(`activity.kinds.${kind}`)}
          </AppText>
          <AppText variant="caption">{formatDay(entry.occurredAt)}</AppText>
        </View>
        {details ? (
          <AppText variant="secondary" numberOfLines={2}>
            {details}
          </AppText>
        ) : null}
        {entry.summary ? (
          <AppText variant="secondary" color="onSurface" numberOfLines={3} style={styles.summary}>
            {entry.summary}
          </AppText>
        ) : null}
      </View>
    </View>
  );
  if (!interactionId) return content;
  return (
    <Touchable onPress={() => navigation.navigate("InteractionDetail", { interactionId })}>
      {content}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 13,
  },
  text: { flex: 1 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  summary: { marginTop: SPACING.xs },
});
