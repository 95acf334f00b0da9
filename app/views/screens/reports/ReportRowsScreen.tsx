import { canViewTeam } from "@ringnote/domains/accounts/member";
import { listReportRowsOperation } from "@ringnote/domains/reports/operations";
import { joinDetails } from "@ringnote/domains/shared/joinDetails";
import type { ReactElement } from "react";
import { t } from "../../../i18n";
import { formatNumber } from "../../../i18n/formatters";
import { EmptyState } from "../../components/EmptyState";
import { ErrorState } from "../../components/ErrorState";
import { IconButton } from "../../components/IconButton";
import { ListScaffold } from "../../components/ListScaffold";
import { RowGroupItem } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";
import { SkeletonRows } from "../../components/Skeleton";
import { StackHeader } from "../../components/StackHeader";
import { useMemberName } from "../../hooks/useMemberName";
import { useOperationQuery } from "../../hooks/useOperationQuery";
import { useMembership } from "../../hooks/useSession";
import { useShareCsv } from "../../hooks/useShareCsv";
import type { RootScreenProps } from "../../navigation/types";
import { toRowsTable } from "./reportCsv";
import { ReportRowItem } from "./ReportRowItem";

/** The other lists show the present, whatever the period. */
const PERIOD_LISTS = ["activities", "responses", "accounts", "untouchedLeads"];

export const ReportRowsScreen = ({
  navigation,
  route,
}: RootScreenProps<"ReportRows">): ReactElement => {
  const { query } = route.params;
  const listName = t(`reports.lists.${query.list}`);
  const title = route.params.title ?? listName;
  const shareCsv = useShareCsv();
  const { data, error, refetch } = useOperationQuery(listReportRowsOperation, query);
  const { rows = [], totalCount = 0 } = data ?? {};
  const hasPreviousScores = rows.some((row) => row.type === "account" && row.previousScore > 0);
  const memberName = useMemberName(canViewTeam(useMembership().member) ? query.memberId : null);

  const counts = { shown: formatNumber(rows.length), total: formatNumber(totalCount) };
  const countLabel = t(
    rows.length < totalCount ? "reports.rows.truncated" : "reports.rows.total",
    counts,
  );
  const hasPeriod = PERIOD_LISTS.includes(query.list) && !query.dates;
  const periodLabel = hasPeriod && t("reports.lastDays", { count: query.periodDays });

  const renderPlaceholder = (): ReactElement => {
    if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows />;
    const action = { label: t("common.goBack"), onPress: navigation.goBack };
    return <EmptyState icon="chart-box-outline" title={t("reports.rows.empty")} action={action} />;
  };

  return (
    <ListScaffold
      header={
        <StackHeader
          title={title}
          action={
            rows.length > 0 && (
              <IconButton
                icon="share-variant-outline"
                label={t("reports.share")}
                onPress={() => shareCsv(title, toRowsTable(rows))}
              />
            )
          }
        />
      }
      data={rows}
      onRefresh={refetch}
      ListHeaderComponent={
        rows.length > 0 ? (
          <SectionTitle
            isInList
            title={joinDetails(
              title !== listName && listName,
              title !== memberName && memberName,
              periodLabel,
              countLabel,
            )}
          />
        ) : null
      }
      ListEmptyComponent={renderPlaceholder()}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <ReportRowItem
            row={item}
            hasPreviousScores={hasPreviousScores}
            scope={{ periodDays: query.periodDays, memberId: query.memberId }}
          />
        </RowGroupItem>
      )}
    />
  );
};
