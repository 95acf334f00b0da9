import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useAppTheme } from "../theme/theme";
import { showErrorSnackbar } from "./Snackbar";

/** Returns a control whose spinner shows until the promise of `onRefresh` settles. */
export const useRefreshControl = (
  onRefresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined => {
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refreshContent = async (): Promise<void> => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } catch (error) {
      showErrorSnackbar(error);
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={colors.onSurfaceVariant}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
};
