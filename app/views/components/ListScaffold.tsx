import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/metrics";
import { ScreenFrame, useContentPadding, type ScreenFrameProps } from "./ScreenFrame";
import { useRefreshControl } from "./useRefreshControl";

/** FlashList anchors the first visible item by default, which would hide new items above it. */
const UNANCHORED_SCROLL = { disabled: true };

type ListScaffoldProps<Item> = ScreenFrameProps &
  Omit<FlashListProps<Item>, "onRefresh"> & {
    /** Enables pull to refresh. */
    onRefresh?: () => unknown;
    /** Separates items that are cards. */
    hasItemGap?: boolean;
    /** A change of this value, such as a filter, scrolls the list back to its start. */
    listKey?: string;
  };

const ItemGap = (): ReactElement => <View style={styles.itemGap} />;

/** A screen with one virtualized list. `ListEmptyComponent` holds its skeleton and its states. */
export const ListScaffold = <Item,>({
  header,
  footer,
  floatingButton,
  onRefresh,
  hasItemGap = false,
  listKey,
  ...listProps
}: ListScaffoldProps<Item>): ReactElement => {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useContentPadding({ footer, floatingButton });
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  return (
    <ScreenFrame {...{ header, footer, floatingButton }}>
      <FlashList
        key={listKey}
        ref={listRef}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={UNANCHORED_SCROLL}
        ItemSeparatorComponent={hasItemGap ? ItemGap : undefined}
        contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
        {...listProps}
      />
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  itemGap: { height: SPACING.md },
});
