import { getRecordName, type CrmRecord } from "@ringnote/domains/crm/crmRecord";
import type { NewRecord } from "@ringnote/domains/crm/newRecord";
import { crmSearchOperation } from "@ringnote/domains/crm/operations";
import {
  approveSuggestionOperation,
  dismissSuggestionOperation,
} from "@ringnote/domains/suggestions/operations";
import type { Suggestion } from "@ringnote/domains/suggestions/suggestion";
import { t } from "../../../i18n";
import { confirmAction } from "../../components/ConfirmDialog";
import { showErrorSnackbar, showSnackbar } from "../../components/Snackbar";
import { useOperationMutation } from "../../hooks/useOperationMutation";
import { useRuntime } from "../../hooks/useRuntime";

export const getSuggestedName = ({ fields }: Pick<Suggestion, "fields">): string =>
  getRecordName(fields) || fields.email;

const confirmDuplicate = (records: CrmRecord[]): Promise<boolean> =>
  confirmAction({
    title: t("records.create.duplicateTitle"),
    message:
      records.length > 0
        ? t("suggestions.duplicate.message", { names: records.map(getRecordName).join(", ") })
        : t("records.create.hiddenDuplicateMessage"),
    confirmLabel: t("records.create.createAnyway"),
  });

type SuggestionActions = {
  /** Resolves to true once the suggestion is settled. A refusal is in `approvalError`. */
  approveSuggestion: (record: NewRecord) => Promise<boolean>;
  dismissSuggestion: () => Promise<void>;
  approvalError: Error | null;
  isApproving: boolean;
  isDismissing: boolean;
};

export const useSuggestionActions = (suggestion: Suggestion): SuggestionActions => {
  const { adapters, callOperation } = useRuntime();
  const approval = useOperationMutation(approveSuggestionOperation, [crmSearchOperation]);
  const dismissal = useOperationMutation(dismissSuggestionOperation);
  const suggestionId = suggestion.id;

  const approveSuggestion = async (record: NewRecord, allowDuplicate = false): Promise<boolean> => {
    const result = await approval
      .mutateAsync({ suggestionId, record, allowDuplicate })
      .catch(() => null);
    if (!result) return false;
    if (result.status === "duplicate") {
      return (await confirmDuplicate(result.records)) && approveSuggestion(record, true);
    }
    adapters.playHaptic();
    const name = getRecordName(record);
    showSnackbar(
      t(result.status === "created" ? "records.create.created" : "suggestions.existing", { name }),
    );
    return true;
  };

  // The card is unmounted when Undo is pressed, so the call does not go through its mutation.
  const undoDismissal = (): void =>
    void callOperation(dismissSuggestionOperation, { suggestionId, isDismissed: false }).catch(
      showErrorSnackbar,
    );

  const dismissSuggestion = (): Promise<void> =>
    dismissal.mutateAsync({ suggestionId, isDismissed: true }).then(() => {
      const message = t("suggestions.dismissed", { name: getSuggestedName(suggestion) });
      showSnackbar(message, { onUndo: undoDismissal });
    }, showErrorSnackbar);

  return {
    approveSuggestion,
    dismissSuggestion,
    approvalError: approval.error,
    isApproving: approval.isPending,
    isDismissing: dismissal.isPending,
  };
};
