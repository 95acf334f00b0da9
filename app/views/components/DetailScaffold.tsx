import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { SPACING } from "../theme/metrics";
import { ScreenFrame, useContentPadding, type ScreenFrameProps } from "./ScreenFrame";
import { useRefreshControl } from "./useRefreshControl";
import { useRevealFocusedInput } from "./useRevealFocusedInput";

export type DetailScaffoldProps = ScreenFrameProps & {
  children: ReactNode;
  /** Enables pull to refresh. */
  onRefresh?: () => unknown;
  contentStyle?: StyleProp<ViewStyle>;
};

/** A screen with one scrolling column. */
export const DetailScaffold = ({
  children,
  onRefresh,
  contentStyle,
  ...frameProps
}: DetailScaffoldProps): ReactElement => {
  const refreshControl = useRefreshControl(onRefresh);
  const revealProps = useRevealFocusedInput();
  const paddingBottom = useContentPadding(frameProps);
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        {...revealProps}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
