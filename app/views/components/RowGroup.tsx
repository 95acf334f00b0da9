import { Children, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "../theme/metrics";
import { useAppTheme } from "../theme/theme";

type RowGroupItemProps = { children: ReactNode; isFirst: boolean; isLast: boolean };

/** One segment of a card of rows, for virtualized lists that render each row separately. */
export const RowGroupItem = ({ children, isFirst, isLast }: RowGroupItemProps): ReactElement => {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.item,
        { backgroundColor: colors.surface, borderColor: colors.outline },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {children}
    </View>
  );
};

/** A card with a divider between its children. */
export const RowGroup = ({ children }: { children: ReactNode }): ReactElement => {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <RowGroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  // Every segment has the same height, because FlashList ignores a change of one point.
  item: { borderWidth: 1, borderTopWidth: 0, paddingTop: 1, overflow: "hidden" },
  first: {
    borderTopWidth: 1,
    paddingTop: 0,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
