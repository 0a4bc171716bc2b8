import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import useBackHandler from "../hooks/useBackHandler";
import { hideToast } from "../stores/showToast";
import { durations, spacing } from "../theme";
import AppText from "./AppText";
import styles from "./SheetPanel.styles";
import SheetScrollView from "./SheetScrollView";

const ENTRY_DISTANCE = 80;
const CLOSE_DISTANCE = 70;
const TIMING = { duration: durations.transitionMs };

export default function SheetPanel({
  title,
  accessibilityLabel = title,
  subtitle,
  footer,
  onClose,
  isScrollable = true,
  hasScrim = true,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTRY_DISTANCE);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useBackHandler(true, onClose);
  // An earlier toast would cover the sheet's rows.
  useEffect(() => hideToast(), []);
  useEffect(() => offsetY.set(withTiming(0, TIMING)), [offsetY]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offsetY.set(withTiming(0, TIMING));
      if (translationY > CLOSE_DISTANCE) onClose();
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, hasScrim && styles.scrim, { paddingTop: insets.top + spacing.xxl }]}
    >
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={t("common.close")}
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        role="dialog"
        aria-label={accessibilityLabel}
        onAccessibilityEscape={onClose}
        style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }, panelStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            {title ? (
              <AppText variant="heading" accessibilityRole="header" numberOfLines={2}>
                {title}
              </AppText>
            ) : null}
            {subtitle ? (
              <AppText variant="secondary" isMuted>
                {subtitle}
              </AppText>
            ) : null}
          </View>
        </GestureDetector>
        {isScrollable ? (
          <SheetScrollView style={styles.body} contentStyle={styles.content}>
            {children}
          </SheetScrollView>
        ) : (
          <View style={[styles.body, styles.content]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}
