import { useEffect, useRef, type RefObject } from "react";
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps } from "react-native";

/** Leaves room for the error or the hint below the input. */
const CLEARANCE = 32;

type RevealProps = Pick<ScrollViewProps, "onScroll" | "scrollEventThrottle"> & {
  ref: RefObject<ScrollView | null>;
};

/**
 * Returns the props of a `ScrollView` that scrolls the focused input into view when the keyboard
 * has opened. iOS does not do that for a multiline input, or for one behind a footer.
 */
export const useRevealFocusedInput = (): RevealProps => {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => {
      const scrollView = scrollViewRef.current;
      const viewport = scrollView?.getNativeScrollRef();
      const input = TextInput.State.currentlyFocusedInput();
      if (!scrollView || !viewport || !input || !viewport.contains(input)) return;
      const overflow =
        input.getBoundingClientRect().bottom + CLEARANCE - viewport.getBoundingClientRect().bottom;
      if (overflow > 0) scrollView.scrollTo({ y: scrollOffsetRef.current + overflow });
    });
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollViewRef,
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => {
      scrollOffsetRef.current = nativeEvent.contentOffset.y;
    },
  };
};
