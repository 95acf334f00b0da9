import { canViewTeam } from "@ringnote/domains/accounts/member";
import type { Quote } from "@ringnote/domains/competitors/competitorReport";
import { listQuotesOperation, MAX_QUOTE_COUNT } from "@ringnote/domains/competitors/operations";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import { useState, type ReactElement } from "react";
import { t } from "../../../i18n";
import { formatNumber } from "../../../i18n/formatters";
import { EmptyState } from "../../components/EmptyState";
import { ErrorState } from "../../components/ErrorState";
import { ListScaffold } from "../../components/ListScaffold";
import { RowGroupItem } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";
import { SkeletonRows } from "../../components/Skeleton";
import { StackHeader } from "../../components/StackHeader";
import { formatDateRange } from "../../helpers/formatComparison";
import { useMemberName } from "../../hooks/useMemberName";
import { useOperationQuery } from "../../hooks/useOperationQuery";
import { useMembership } from "../../hooks/useSession";
import type { RootScreenProps } from "../../navigation/types";
import { QuoteActionSheet } from "./QuoteActionSheet";
import { QuoteRow } from "./QuoteRow";
import { ShareQuotesButton } from "./ShareQuotesButton";

const FIRST_PAGE_SIZE = 50;

/** The quotes behind one figure of a competitor's detail. */
export const CompetitorQuotesScreen = ({
  navigation,
  route,
}: RootScreenProps<"CompetitorQuotes">): ReactElement => {
  const { filter, competitorName, filterLabel } = route.params;
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const [selected, setSelected] = useState<Quote | null>(null);
  const { data, error, refetch } = useOperationQuery(
    listQuotesOperation,
    { ...filter, limit },
    { keepPrevious: true },
  );
  const { quotes = [], totalCount = 0 } = data ?? {};
  const memberName = useMemberName(canViewTeam(useMembership().member) ? filter.memberId : null);

  // Each request returns the list from its start, so doubling keeps the total reads linear.
  const loadOlder = (): void => {
    if (quotes.length === limit && totalCount > limit)
      setLimit(Math.min(2 * limit, MAX_QUOTE_COUNT));
  };

  const description = joinDetails(
    filterLabel,
    memberName,
    filter.dates
      ? formatDateRange(filter.dates)
      : t("reports.lastDays", { count: filter.periodDays }),
    t("reports.rows.total", { total: formatNumber(totalCount) }),
  );

  const renderPlaceholder = (): ReactElement => {
    if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows />;
    return (
      <EmptyState
        icon="format-quote-open-outline"
        tone="tertiary"
        title={t("competitors.quotes.empty")}
        action={{
          label: t("competitors.quotes.emptyAction", { name: competitorName }),
          onPress: navigation.goBack,
        }}
      />
    );
  };

  return (
    <>
      <ListScaffold
        header={
          <StackHeader
            title={competitorName}
            action={
              totalCount > 0 && <ShareQuotesButton filter={filter} fileTitle={competitorName} />
            }
          />
        }
        data={quotes}
        keyExtractor={({ id }) => id}
        onRefresh={refetch}
        onEndReached={loadOlder}
        ListHeaderComponent={totalCount > 0 ? <SectionTitle isInList title={description} /> : null}
        ListEmptyComponent={renderPlaceholder()}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === quotes.length - 1}>
            <QuoteRow quote={item} onShowActions={() => setSelected(item)} />
          </RowGroupItem>
        )}
      />
      <QuoteActionSheet quote={selected} onDismiss={() => setSelected(null)} />
    </>
  );
};
