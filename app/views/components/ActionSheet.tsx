import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../theme/metrics";
import { BottomSheet } from "./BottomSheet";
import type { IconName } from "./Icon";
import { Row } from "./Row";

export type SheetAction = {
  title: string;
  subtitle?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
};

type ActionSheetProps = {
  isVisible: boolean;
  title?: string;
  actions: SheetAction[];
  onDismiss: () => void;
};

export const ActionSheet = ({ actions, ...sheetProps }: ActionSheetProps): ReactElement => (
  <BottomSheet {...sheetProps}>
    <View style={styles.actions}>
      {actions.map(({ onPress, ...rowProps }) => (
        <Row
          key={rowProps.title}
          {...rowProps}
          trailing={null}
          onPress={() => {
            sheetProps.onDismiss();
            onPress();
          }}
        />
      ))}
    </View>
  </BottomSheet>
);

const styles = StyleSheet.create({
  actions: { marginHorizontal: -SPACING.lg },
});
