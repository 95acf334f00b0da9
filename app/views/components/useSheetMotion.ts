import { useLayoutEffect, useMemo, useState } from "react";
import { Animated, Easing, PanResponder, type GestureResponderHandlers } from "react-native";

const ENTRY_DISTANCE = 160;
const DISMISS_DISTANCE = 60;
const SLIDE_DURATION_MS = 220;

const animateToOpenPosition = (translateY: Animated.Value): void =>
  Animated.timing(translateY, {
    toValue: 0,
    duration: SLIDE_DURATION_MS,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: true,
  }).start();

/** Slides a sheet in when it becomes visible, and lets a downward drag dismiss it. */
export const useSheetMotion = (
  isVisible: boolean,
  onDismiss: () => void,
): { translateY: Animated.Value; dragHandlers: GestureResponderHandlers } => {
  const [translateY] = useState(() => new Animated.Value(0));

  useLayoutEffect(() => {
    if (!isVisible) return;
    translateY.setValue(ENTRY_DISTANCE);
    animateToOpenPosition(translateY);
  }, [isVisible, translateY]);

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_event, { dy }) => translateY.setValue(Math.max(dy, 0)),
        onPanResponderEnd: (_event, { dy }) => {
          if (dy > DISMISS_DISTANCE) onDismiss();
          animateToOpenPosition(translateY);
        },
      }),
    [onDismiss, translateY],
  );

  return { translateY, dragHandlers: panHandlers };
};
