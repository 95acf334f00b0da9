import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import type { ActivityRow } from "../../../activity/activityTypes";
import { t } from "../../../i18n";
import { Button } from "../../components/Button";
import { ButtonRow } from "../../components/ButtonRow";
import { showSnackbar } from "../../components/Snackbar";
import { getExcessLength } from "../../helpers/summaryInput";
import { tryLocalWrite } from "../../helpers/tryLocalWrite";
import { useRuntime } from "../../hooks/useRuntime";
import { useSaveFeedback } from "../../hooks/useSaveFeedback";
import type { SummaryDraft } from "../../hooks/useSummaryDraft";

type InteractionFooterProps = { row: ActivityRow; draft: SummaryDraft };

export const InteractionFooter = ({ row, draft }: InteractionFooterProps): ReactElement => {
  const navigation = useNavigation();
  const { activity } = useRuntime();
  const showSaveFeedback = useSaveFeedback();
  const [isSaving, setIsSaving] = useState(false);
  const isUnmatched = row.matchState === "unmatched";
  const isIgnored = row.syncState === "ignored";
  const logsAsNoAnswer = row.ignoreReason === "no_answer" && !draft.isEdited;

  const saveInteraction = async (): Promise<void> => {
    setIsSaving(true);
    const isSaved = await tryLocalWrite(
      logsAsNoAnswer ? activity.logAsNoAnswer(row.id) : activity.saveSummary(row.id, draft.input),
    );
    setIsSaving(false);
    if (!isSaved) return;
    draft.resetInput();
    showSaveFeedback({ isUnmatched });
    // An unmatched row stays open, because its next step is on this screen.
    if (!isUnmatched) navigation.goBack();
  };

  const ignoreInteraction = async (): Promise<void> => {
    if (!(await tryLocalWrite(activity.ignore(row.id)))) return;
    showSnackbar(t("activity.detail.ignored"), {
      onUndo: () => tryLocalWrite(activity.restore(row.id)),
    });
  };

  const getSaveLabel = (): string => {
    if (isUnmatched) return t("common.save");
    if (logsAsNoAnswer) return t("activity.detail.logAsNoAnswer");
    return t(isIgnored ? "activity.detail.logAnyway" : "activity.summary.save");
  };

  return (
    <ButtonRow>
      {!isIgnored && (
        <Button
          label={t("activity.detail.ignore")}
          variant="secondary"
          onPress={ignoreInteraction}
        />
      )}
      <Button
        label={getSaveLabel()}
        isExpanded
        isLoading={isSaving}
        isDisabled={getExcessLength(draft.input.summary) > 0}
        onPress={saveInteraction}
      />
    </ButtonRow>
  );
};
