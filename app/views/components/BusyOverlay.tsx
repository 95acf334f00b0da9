import type { ReactElement } from "react";
import Spinner from "react-native-loading-spinner-overlay";
import { useAppTheme } from "../theme/theme";
import { BusyCard } from "./BusyCard";
import { useModalQueue } from "./useModalQueue";

type BusyOverlayProps = { isVisible: boolean; label: string };

/** Blocks the screen during sign-out and deletion. Content that loads uses a skeleton. */
export const BusyOverlay = ({ isVisible, label }: BusyOverlayProps): ReactElement | null => {
  const { colors } = useAppTheme();
  const isPresented = useModalQueue(isVisible);
  if (!isPresented) return null;
  return (
    <Spinner visible overlayColor={colors.backdrop}>
      <BusyCard label={label} />
    </Spinner>
  );
};
