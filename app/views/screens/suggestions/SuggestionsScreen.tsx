import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../../i18n";
import { AppText } from "../../components/AppText";
import { ListScaffold } from "../../components/ListScaffold";
import { OfflineBanner } from "../../components/OfflineBanner";
import { RowGroupItem } from "../../components/RowGroup";
import { SegmentedControl } from "../../components/SegmentedControl";
import { StackHeader } from "../../components/StackHeader";
import { useIsOffline } from "../../hooks/useIsOffline";
import { useSyncAccounts } from "../../hooks/useSyncAccounts";
import { SPACING } from "../../theme/metrics";
import { AddedRow } from "./AddedRow";
import { SuggestionCard } from "./SuggestionCard";
import { SuggestionsPlaceholder } from "./SuggestionsPlaceholder";
import { useSuggestions, type SuggestionList } from "../../hooks/useSuggestions";

const LIST_OPTIONS = (["review", "added"] as const).map((value) => ({
  value,
  label: t(`suggestions.tabs.${value}`),
}));

export const SuggestionsScreen = (): ReactElement => {
  const [list, setList] = useState<SuggestionList>("review");
  const suggestions = useSuggestions(list);
  const isOffline = useIsOffline();
  const syncAccounts = useSyncAccounts();
  const isReview = list === "review";
  const itemCount = suggestions?.length ?? 0;

  return (
    <ListScaffold
      header={
        <StackHeader title={t("suggestions.title")}>
          <SegmentedControl
            accessibilityLabel={t("suggestions.title")}
            options={LIST_OPTIONS}
            value={list}
            onChange={setList}
          />
        </StackHeader>
      }
      listKey={list}
      onRefresh={syncAccounts}
      hasItemGap={isReview}
      data={suggestions}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) =>
        isReview ? (
          // The key keeps a recycled card from showing another suggestion's request state.
          <SuggestionCard key={item.id} suggestion={item} />
        ) : (
          <RowGroupItem isFirst={index === 0} isLast={index === itemCount - 1}>
            <AddedRow suggestion={item} />
          </RowGroupItem>
        )
      }
      ListHeaderComponent={
        isReview && itemCount > 0 ? (
          <View style={styles.listHeader}>
            {isOffline ? (
              <OfflineBanner message={t("suggestions.offlineMessage")} />
            ) : (
              <AppText variant="secondary">{t("suggestions.intro")}</AppText>
            )}
          </View>
        ) : null
      }
      ListEmptyComponent={
        <SuggestionsPlaceholder list={list} isLoading={!suggestions} onSelectList={setList} />
      }
    />
  );
};

const styles = StyleSheet.create({
  listHeader: { paddingBottom: SPACING.md },
});
