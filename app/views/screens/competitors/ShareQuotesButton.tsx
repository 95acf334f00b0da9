import {
  listQuotesOperation,
  MAX_QUOTE_COUNT,
  type QuoteFilter,
} from "@ringnote/domains/competitors/operations";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { IconButton } from "../../components/IconButton";
import { showErrorSnackbar } from "../../components/Snackbar";
import { useOperationMutation } from "../../hooks/useOperationMutation";
import { useMembership } from "../../hooks/useSession";
import { useShareCsv } from "../../hooks/useShareCsv";
import { toQuoteTable } from "./quoteCsv";

type ShareQuotesButtonProps = { filter: QuoteFilter; fileTitle: string };

/** Shares every quote that `filter` selects, also those that the screen has not loaded. */
export const ShareQuotesButton = ({ filter, fileTitle }: ShareQuotesButtonProps): ReactElement => {
  const shareCsv = useShareCsv();
  const { timezone } = useMembership().member;
  const { mutateAsync: listQuotes, isPending } = useOperationMutation(listQuotesOperation);

  const shareQuotes = async (): Promise<void> => {
    if (isPending) return;
    const { quotes } = await listQuotes({ ...filter, limit: MAX_QUOTE_COUNT });
    shareCsv(fileTitle, toQuoteTable(quotes, timezone));
  };

  return (
    <IconButton
      icon={isPending ? "progress-download" : "share-variant-outline"}
      label={t("competitors.detail.share")}
      onPress={() => void shareQuotes().catch(showErrorSnackbar)}
    />
  );
};
