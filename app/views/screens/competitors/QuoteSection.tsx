import { useNavigation } from "@react-navigation/native";
import type { CompetitorDetail, Quote } from "@ringnote/domains/competitors/competitorReport";
import type { MentionSide } from "@ringnote/domains/competitors/mention";
import {
  listQuotesOperation,
  markMentionOperation,
  MAX_QUOTE_COUNT,
  type CompetitorScope,
} from "@ringnote/domains/competitors/operations";
import { useState, type ReactElement } from "react";
import { t } from "../../../i18n";
import { ActionSheet, type SheetAction } from "../../components/ActionSheet";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ChipGroup } from "../../components/ChipGroup";
import { ErrorState } from "../../components/ErrorState";
import { RowGroup } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";
import { SkeletonRows } from "../../components/Skeleton";
import { showErrorSnackbar, showSnackbar } from "../../components/Snackbar";
import { useOperationMutation } from "../../hooks/useOperationMutation";
import { useOperationQuery } from "../../hooks/useOperationQuery";
import { COUNT_OPERATIONS } from "../../helpers/countOperations";
import { getQuoteTitle, QuoteRow } from "./QuoteRow";

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 25;

type QuoteSectionProps = { detail: CompetitorDetail; scope: CompetitorScope };

export const QuoteSection = ({ detail, scope }: QuoteSectionProps): ReactElement => {
  const navigation = useNavigation();
  const [side, setSide] = useState<MentionSide>("customer");
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const [selected, setSelected] = useState<Quote | null>(null);
  const isFirstPage = limit === FIRST_PAGE_SIZE;
  const { data, error, refetch, isPlaceholderData } = useOperationQuery(
    listQuotesOperation,
    { ...scope, side, limit },
    { keepPrevious: !isFirstPage, keepOffline: isFirstPage },
  );
  const { mutateAsync: markMention } = useOperationMutation(markMentionOperation, COUNT_OPERATIONS);

  const openSource = ({ interactionId }: Quote): void =>
    navigation.navigate("InteractionDetail", { interactionId });

  const markWrong = ({ id: mentionId }: Quote): void => {
    const onUndo = (): void =>
      void markMention({ mentionId, isWrong: false }).catch(showErrorSnackbar);
    markMention({ mentionId, isWrong: true }).then(
      () => showSnackbar(t("competitors.detail.markedWrong"), { onUndo }),
      showErrorSnackbar,
    );
  };

  const listActions = (quote: Quote): SheetAction[] => [
    {
      icon: "message-text-outline",
      title: t("competitors.detail.openSource"),
      onPress: () => openSource(quote),
    },
    {
      icon: "thumb-down-outline",
      title: t("competitors.detail.markWrong"),
      subtitle: t("competitors.detail.markWrongHint", { name: detail.name }),
      onPress: () => markWrong(quote),
    },
  ];

  const renderQuotes = (): ReactElement => {
    if (!data) {
      return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows rowCount={3} />;
    }
    if (data.quotes.length === 0) {
      return (
        <Card>
          <AppText color="onSurfaceVariant">
            {t(`competitors.detail.noQuotes.${side}`, { name: detail.name })}
          </AppText>
        </Card>
      );
    }
    return (
      <RowGroup>
        {data.quotes.map((quote) => (
          <QuoteRow
            key={quote.id}
            quote={quote}
            onPress={() => openSource(quote)}
            onShowActions={() => setSelected(quote)}
          />
        ))}
      </RowGroup>
    );
  };

  return (
    <>
      <SectionTitle title={t(`competitors.detail.quotes.${side}`)} />
      <ChipGroup<MentionSide>
        accessibilityLabel={t("competitors.detail.sideLabel")}
        options={[
          {
            value: "customer",
            label: t("competitors.detail.customerSide", { count: detail.customerCount }),
          },
          { value: "team", label: t("competitors.detail.teamSide", { count: detail.teamCount }) },
        ]}
        value={side}
        onChange={(nextSide) => {
          setSide(nextSide);
          setLimit(FIRST_PAGE_SIZE);
        }}
      />
      {renderQuotes()}
      {data && data.totalCount > data.quotes.length && (
        <Button
          variant="secondary"
          label={t("competitors.detail.moreQuotes")}
          isLoading={isPlaceholderData}
          onPress={() => setLimit(Math.min(limit + PAGE_SIZE, MAX_QUOTE_COUNT))}
        />
      )}
      <ActionSheet
        isVisible={selected !== null}
        title={selected ? getQuoteTitle(selected) : undefined}
        actions={selected ? listActions(selected) : []}
        onDismiss={() => setSelected(null)}
      />
    </>
  );
};
