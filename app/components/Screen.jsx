import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import styles from "./Screen.styles";

/**
 * The frame of a screen: safe area, `header`, content and a `footer` that stays above the keyboard.
 * Content scrolls with the screen margin; pass `isScrollable={false}` for a list or a canvas,
 * which then gets the full width.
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
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = hasTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-paddingBottom}
      style={styles.screen}
    >
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom }]}>
        {header}
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            style={styles.fill}
            contentContainerStyle={[styles.content, contentStyle]}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
