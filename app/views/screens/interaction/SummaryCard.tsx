import type { InteractionKind } from "@ringnote/domains/interactions/interaction";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { ActivityRow } from "../../../activity/activityTypes";
import { t } from "../../../i18n";
import { AppText } from "../../components/AppText";
import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { FollowUpField } from "../../components/summary/FollowUpField";
import { getSummaryLabel, SummaryField } from "../../components/summary/SummaryField";
import { selectOutcome } from "../../helpers/summaryInput";
import { useRuntime } from "../../hooks/useRuntime";
import type { SummaryDraft } from "../../hooks/useSummaryDraft";
import { OutcomePicker } from "./OutcomePicker";

type SummaryCardProps = { kind: InteractionKind; draft: SummaryDraft };

export const SummaryCard = ({ kind, draft }: SummaryCardProps): ReactElement => {
  const { getTime } = useRuntime().adapters;
  const { input, isEdited, updateInput } = draft;
  return (
    <Card
      title={getSummaryLabel(kind)}
      action={isEdited && <AppText variant="caption">{t("activity.detail.draft")}</AppText>}
    >
      <SummaryField
        kind={kind}
        isLabelHidden
        value={input.summary}
        onChangeText={(summary) => updateInput({ summary })}
        style={styles.field}
      />
      <OutcomePicker
        kind={kind}
        value={input.outcome}
        onChange={(outcome) => updateInput(selectOutcome(outcome, getTime()))}
      />
      {input.followUpDate && (
        <FollowUpField
          date={input.followUpDate}
          onChange={(followUpDate) => updateInput({ followUpDate })}
        />
      )}
    </Card>
  );
};

export const ReadOnlySummaryCard = ({ row }: { row: ActivityRow }): ReactElement => (
  <Card
    title={getSummaryLabel(row.kind)}
    action={row.outcome && <Badge label={t(`activity.summary.outcomes.${row.outcome}`)} />}
  >
    <AppText selectable color={row.summary ? "onSurface" : "onSurfaceVariant"}>
      {row.summary || t("activity.detail.noSummary")}
    </AppText>
  </Card>
);

const styles = StyleSheet.create({
  field: { minHeight: 88 },
});
