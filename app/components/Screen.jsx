import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext, useState } from "react";
import { View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import styles from "./Screen.styles";

/** Room between the caret and the footer for a field's error or suggestions. */
const CARET_CLEARANCE = 72;

/**
 * The frame of a screen: safe area, `header`, content and a `footer` that stays above the keyboard.
 * Content scrolls with the screen margin and keeps the caret in view. Pass `isScrollable={false}`
 * for a list or a canvas, which then gets the full width and shrinks above the keyboard.
 */
export default function Screen({
  header,
  footer,
  isScrollable = true,
  contentStyle,
  scrollRef,
  children,
}) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const paddingBottom = tabBarHeight === undefined ? insets.bottom : 0;
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <KeyboardAvoidingView
      enabled={!isScrollable}
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      style={styles.screen}
    >
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom }]}>
        {header}
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={(footer ? footerHeight : 0) + CARET_CLEARANCE}
            style={styles.fill}
            contentContainerStyle={[styles.content, contentStyle]}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? (
          <KeyboardStickyView
            enabled={isScrollable}
            offset={{ opened: tabBarHeight ?? insets.bottom }}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={styles.footer}
          >
            {footer}
          </KeyboardStickyView>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}
