import { useNavigation } from "@react-navigation/native";
import { syncNowOperation } from "@ringnote/domains/connections/operations";
import type { ListRenderItemInfo } from "@shopify/flash-list";
import { useMemo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { t } from "../../../i18n";
import { formatDay } from "../../../i18n/formatters";
import { FloatingButton } from "../../components/FloatingButton";
import { ListScaffold } from "../../components/ListScaffold";
import { InteractionRow } from "../../components/records/InteractionRow";
import { RowGroupItem } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";
import { useActivity } from "../../hooks/useActivity";
import { useConnections } from "../../hooks/useConnections";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { useRuntime } from "../../hooks/useRuntime";
import { useMembership } from "../../hooks/useSession";
import { SPACING } from "../../theme/metrics";
import { ActivityHeader } from "./ActivityHeader";
import { ActivityPlaceholder } from "./ActivityPlaceholder";
import { groupRowsByDay, type ActivityListItem } from "./groupRowsByDay";

export const ActivityScreen = (): ReactElement => {
  const navigation = useNavigation();
  const { activity, callOperation } = useRuntime();
  const { region } = useMembership().member;
  const connections = useConnections() ?? [];
  const now = useCurrentTime();
  const rows = useActivity((state) => state.rows);
  const filter = useActivity((state) => state.filter);
  const hasMore = useActivity((state) => state.hasMore);
  const items = useMemo(() => groupRowsByDay(rows), [rows]);

  const refreshActivity = (): Promise<unknown> =>
    Promise.all([
      activity.refresh(),
      connections.length > 0 && callOperation(syncNowOperation, {}),
    ]);

  const renderItem = ({ item, index }: ListRenderItemInfo<ActivityListItem>): ReactElement =>
    item.type === "day" ? (
      <View style={index === 0 && styles.firstDay}>
        <SectionTitle title={formatDay(item.dayStart, now)} isInList />
      </View>
    ) : (
      <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <InteractionRow row={item.row} region={region} />
      </RowGroupItem>
    );

  return (
    <ListScaffold
      header={<ActivityHeader connections={connections} />}
      floatingButton={
        <FloatingButton
          icon="phone-plus-outline"
          label={t("activity.logCall")}
          onPress={() => navigation.navigate("LogInteraction")}
        />
      }
      listKey={filter}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      onRefresh={refreshActivity}
      onEndReached={activity.loadMore}
      onEndReachedThreshold={0.5}
      ListEmptyComponent={<ActivityPlaceholder connections={connections} />}
      ListFooterComponent={
        hasMore && rows.length > 0 ? (
          <ActivityIndicator aria-label={t("common.loading")} style={styles.pageIndicator} />
        ) : null
      }
    />
  );
};

const styles = StyleSheet.create({
  firstDay: { marginTop: -SPACING.md },
  pageIndicator: { paddingTop: SPACING.xl },
});
