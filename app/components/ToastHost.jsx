import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";
import { useDialogStore } from "../stores/dialogStore";
import { spacing, tones } from "../theme";
import AppText from "./AppText";
import Button from "./Button";
import Icon from "./Icon";
import styles from "./ToastHost.styles";

/** Clears the tab bar and the floating button, so that Undo never lies on top of "+". */
const BOTTOM_OFFSET = 144;

/** Clears the button that sits on the keyboard. */
const KEYBOARD_OFFSET = 80;

const ICONS = { success: "checkmark-circle", danger: "alert-circle" };

/** Moves a toast to the screen's bottom edge, where it leaves a dialog's buttons free. */
const BELOW_DIALOG_STYLE = { transform: [{ translateY: BOTTOM_OFFSET - spacing.md }] };

function Notice({ isVisible, text1, props: { tone, actionLabel, onAction }, hide }) {
  const isDialogOpen = useDialogStore((state) => state.dialog !== null);
  if (!isVisible) return null;

  function runAction() {
    hide();
    onAction();
  }

  return (
    <View style={[styles.toast, isDialogOpen && BELOW_DIALOG_STYLE]}>
      {ICONS[tone] ? <Icon name={ICONS[tone]} size={18} color={tones[tone].color} /> : null}
      <AppText
        accessibilityRole="alert"
        accessibilityLiveRegion="polite"
        numberOfLines={4}
        style={styles.message}
      >
        {text1}
      </AppText>
      {onAction ? <Button variant="link" label={actionLabel} onPress={runAction} /> : null}
    </View>
  );
}

const TOAST_CONFIG = { notice: (toastProps) => <Notice {...toastProps} /> };

/** Shows the notice that `showToast` requested. */
export default function ToastHost() {
  const insets = useSafeAreaInsets();
  // The library's own `avoidKeyboard` works only on iOS.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return (
    <Toast
      config={TOAST_CONFIG}
      type="notice"
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={Math.max(insets.bottom + BOTTOM_OFFSET, keyboardHeight + KEYBOARD_OFFSET)}
    />
  );
}
