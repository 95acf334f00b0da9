import { useNavigation } from "@react-navigation/native";
import type { Outcome } from "@ringnote/domains/interactions/interaction";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import type { ReactElement } from "react";
import type { ActivityRow } from "../../../activity/activityTypes";
import { t } from "../../../i18n";
import { formatMoney } from "../../../i18n/formatters";
import {
  getDirectionLabel,
  getDurationLabel,
  getPersonName,
  getRowTitle,
} from "../../helpers/describeRow";
import { toSummaryInput } from "../../helpers/summaryInput";
import { useRecordDetail } from "../../hooks/useRecordDetail";
import { useRuntime } from "../../hooks/useRuntime";
import { useSaveFeedback } from "../../hooks/useSaveFeedback";
import { useMembership } from "../../hooks/useSession";
import { useSummaryDraft } from "../../hooks/useSummaryDraft";
import { SummarySheet } from "./SummarySheet";

const getDefaultOutcome = (row: ActivityRow): Outcome | null => {
  if (row.kind !== "call") return null;
  return row.durationSec > 0 ? "connected" : "no_answer";
};

/** Says which Salesforce record receives the summary. */
const useTargetHint = (row: ActivityRow): string | undefined => {
  const { data } = useRecordDetail(row.opportunityId ? row.matchedRecordId : null);
  if (row.matchState === "unmatched") return t("activity.summary.unmatchedHint");
  const target = row.opportunityName ?? row.matchedRecordName;
  if (!target) return undefined;
  const opportunity = data?.opportunities.find(({ id }) => id === row.opportunityId);
  const amount = opportunity?.amount && formatMoney(opportunity.amount, opportunity.currencyCode);
  return joinDetails(t("activity.summary.logsTo", { target }), amount);
};

type RowSummarySheetProps = { row: ActivityRow; onClose?: () => void };

/** Asks for the summary of a captured call or a meeting that has ended. */
export const RowSummarySheet = ({ row, onClose }: RowSummarySheetProps): ReactElement => {
  const navigation = useNavigation();
  const { activity } = useRuntime();
  const { region } = useMembership().member;
  const showSaveFeedback = useSaveFeedback();
  const hint = useTargetHint(row);
  const draft = useSummaryDraft(row.id, {
    ...toSummaryInput(row),
    outcome: row.outcome ?? getDefaultOutcome(row),
  });

  const saveSummary = async (): Promise<void> => {
    await activity.saveSummary(row.id, draft.input);
    onClose?.();
    const isUnmatched = row.matchState === "unmatched";
    showSaveFeedback({ isUnmatched });
    if (isUnmatched) navigation.navigate("InteractionDetail", { interactionId: row.id });
  };

  return (
    <SummarySheet
      kind={row.kind}
      personName={getPersonName(row)}
      title={getRowTitle(row, region)}
      subtitle={joinDetails(
        row.subject ?? row.matchedCompany,
        getDirectionLabel(row.kind, row.direction),
        getDurationLabel(row),
      )}
      hint={hint}
      draft={draft}
      onSave={saveSummary}
      onLater={() => activity.postponeSummary(row.id).then(onClose)}
      onDismiss={() => activity.dismissPrompt(row.id).then(onClose)}
    />
  );
};
