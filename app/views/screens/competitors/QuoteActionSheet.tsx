import { useNavigation } from "@react-navigation/native";
import type { Quote } from "@ringnote/domains/competitors/competitorReport";
import { markMentionOperation } from "@ringnote/domains/competitors/operations";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { ActionSheet, type SheetAction } from "../../components/ActionSheet";
import { showErrorSnackbar, showSnackbar } from "../../components/Snackbar";
import { COUNT_OPERATIONS } from "../../helpers/countOperations";
import { useOperationMutation } from "../../hooks/useOperationMutation";
import { getQuoteTitle } from "./QuoteRow";

type QuoteActionSheetProps = {
  /** Null hides the sheet. */
  quote: Quote | null;
  onDismiss: () => void;
};

export const QuoteActionSheet = ({ quote, onDismiss }: QuoteActionSheetProps): ReactElement => {
  const navigation = useNavigation();
  const { mutateAsync: markMention } = useOperationMutation(markMentionOperation, COUNT_OPERATIONS);

  const markWrong = (mentionId: string): void => {
    const onUndo = (): void =>
      void markMention({ mentionId, isWrong: false }).catch(showErrorSnackbar);
    markMention({ mentionId, isWrong: true }).then(
      () => showSnackbar(t("competitors.detail.markedWrong"), { onUndo }),
      showErrorSnackbar,
    );
  };

  const listActions = ({ id, interactionId, competitorName }: Quote): SheetAction[] => [
    {
      icon: "message-text-outline",
      title: t("competitors.detail.openSource"),
      onPress: () => navigation.navigate("InteractionDetail", { interactionId }),
    },
    {
      icon: "thumb-down-outline",
      title: t("competitors.detail.markWrong"),
      subtitle: t("competitors.detail.markWrongHint", { name: competitorName }),
      onPress: () => markWrong(id),
    },
  ];

  return (
    <ActionSheet
      isVisible={quote !== null}
      title={quote ? getQuoteTitle(quote) : undefined}
      actions={quote ? listActions(quote) : []}
      onDismiss={onDismiss}
    />
  );
};
