import { useRef } from "react";
import { ScrollView, View } from "react-native";
import { spacing } from "../theme";

/** Room for the error or hint beneath an input. */
const INPUT_CLEARANCE = 2 * spacing.xxl;

/**
 * Keeps the focused input visible while the keyboard shrinks a sheet, which iOS does not do.
 * KeyboardAwareScrollView does not fit here: it assumes a frame that the keyboard does not move.
 */
export default function SheetScrollView({ style, contentStyle, children }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const focusedInput = useRef(null);
  const scrollOffset = useRef(0);

  function revealFocusedInput(visibleHeight) {
    focusedInput.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + INPUT_CLEARANCE - visibleHeight);
      if (y > scrollOffset.current) scrollRef.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      style={style}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => revealFocusedInput(nativeEvent.layout.height)}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={contentStyle}
        onFocus={({ target }) => (focusedInput.current = target)}
        onBlur={() => (focusedInput.current = null)}
      >
        {children}
      </View>
    </ScrollView>
  );
}
