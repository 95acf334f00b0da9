import { useNavigation } from "@react-navigation/native";
import type { HistoryEntry } from "@ringnote/domains/crm/recordDetail";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { formatDay, formatDuration, joinDetails } from "../../../i18n/formatters";
import { AppText } from "../../components/AppText";
import { Avatar } from "../../components/Avatar";
import { Row } from "../../components/Row";
import { getDirectionLabel, getInteractionIcon } from "../activity/describeRow";

export const HistoryRow = ({ entry }: { entry: HistoryEntry }): ReactElement => {
  const navigation = useNavigation();
  const { kind, direction, interactionId } = entry;
  const details = joinDetails(
    kind !== "task" && direction && getDirectionLabel(kind, direction),
    entry.durationSec > 0 && formatDuration(entry.durationSec),
    entry.ownerName,
    entry.source === "salesforce" && t("records.detail.enteredInCrm"),
  );
  return (
    <Row
      leading={
        <Avatar
          size={36}
          tone={direction === "missed" ? "error" : "neutral"}
          icon={kind === "task" ? "checkbox-marked-outline" : getInteractionIcon(kind, direction)}
        />
      }
      title={entry.subject || t(`activity.kinds.${kind}`)}
      subtitle={[details, entry.summary].filter(Boolean).join("\n")}
      subtitleLineCount={3}
      trailing={<AppText variant="caption">{formatDay(entry.occurredAt)}</AppText>}
      onPress={
        interactionId
          ? () => navigation.navigate("InteractionDetail", { interactionId })
          : undefined
      }
    />
  );
};
