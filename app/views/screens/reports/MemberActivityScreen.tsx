import { getReportOperation } from "@ringnote/domains/reports/operations";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../../i18n";
import { ErrorState } from "../../components/ErrorState";
import { ListScaffold } from "../../components/ListScaffold";
import { RowGroupItem } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";
import { SkeletonRows } from "../../components/Skeleton";
import { StackHeader } from "../../components/StackHeader";
import { useOperationQuery } from "../../hooks/useOperationQuery";
import type { RootScreenProps } from "../../navigation/types";
import { SPACING } from "../../theme/metrics";
import { getMaxBarValue, MemberActivityRow } from "./MemberActivityRow";

export const MemberActivityScreen = ({
  navigation,
  route,
}: RootScreenProps<"MemberActivity">): ReactElement => {
  const { periodDays } = route.params;
  const {
    data: report,
    error,
    refetch,
  } = useOperationQuery(getReportOperation, { periodDays, memberId: null }, { keepOffline: true });
  const members = report?.activity.members ?? [];
  const maxBarValue = report ? getMaxBarValue(report) : 0;

  return (
    <ListScaffold
      header={<StackHeader title={t("reports.members.title")} />}
      data={members}
      keyExtractor={({ memberId }) => memberId}
      onRefresh={refetch}
      ListHeaderComponent={
        report && <SectionTitle isInList title={t("reports.lastDays", { count: periodDays })} />
      }
      ListEmptyComponent={error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonRows />}
      renderItem={({ item, index }) =>
        report ? (
          <RowGroupItem isFirst={index === 0} isLast={index === members.length - 1}>
            <View style={styles.row}>
              <MemberActivityRow
                report={report}
                member={item}
                maxBarValue={maxBarValue}
                onPress={() =>
                  navigation.push("ReportRows", {
                    query: { list: "activities", periodDays, memberId: item.memberId },
                    title: item.displayName,
                  })
                }
              />
            </View>
          </RowGroupItem>
        ) : null
      }
    />
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
