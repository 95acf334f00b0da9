import type { CompetitorDetail, Quote } from "@ringnote/domains/competitors/competitorReport";
import type { MentionSide } from "@ringnote/domains/competitors/mention";
import {
  listQuotesOperation,
  type CompetitorScope,
} from "@ringnote/domains/competitors/operations";
import { useState, type ReactElement } from "react";
import { t } from "../../../i18n";
import { formatNumber } from "../../../i18n/formatters";
import { AppText } from "../../components/AppText";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { ChipGroup } from "../../components/ChipGroup";
import { ErrorState } from "../../components/ErrorState";
import { RowGroup } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";
import { SkeletonRows } from "../../components/Skeleton";
import { useOperationQuery } from "../../hooks/useOperationQuery";
import type { OpenQuotes } from "./openQuotes";
import { QuoteActionSheet } from "./QuoteActionSheet";
import { QuoteRow } from "./QuoteRow";

const QUOTE_COUNT = 5;

type QuoteSectionProps = {
  detail: CompetitorDetail;
  scope: CompetitorScope;
  openQuotes: OpenQuotes;
};

export const QuoteSection = ({ detail, scope, openQuotes }: QuoteSectionProps): ReactElement => {
  const [side, setSide] = useState<MentionSide>("customer");
  const [selected, setSelected] = useState<Quote | null>(null);
  const { data, error, refetch } = useOperationQuery(
    listQuotesOperation,
    { ...scope, side, limit: QUOTE_COUNT },
    { keepOffline: true },
  );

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
          <QuoteRow key={quote.id} quote={quote} onShowActions={() => setSelected(quote)} />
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
        onChange={setSide}
      />
      {renderQuotes()}
      {data && data.totalCount > data.quotes.length && (
        <Button
          variant="secondary"
          label={t("competitors.detail.allQuotes", { total: formatNumber(data.totalCount) })}
          onPress={() => openQuotes({ side }, t(`competitors.detail.quotes.${side}`))}
        />
      )}
      <QuoteActionSheet quote={selected} onDismiss={() => setSelected(null)} />
    </>
  );
};
