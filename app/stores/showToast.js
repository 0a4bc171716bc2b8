import Toast from "react-native-toast-message";

const VISIBILITY_MS = 3500;
const VISIBILITY_WITH_ACTION_MS = 7000;

/**
 * Shows a short notice above the bottom bar, with an optional action such as Undo.
 *
 * @param {string} message
 * @param {{ tone?: "neutral" | "success" | "danger", actionLabel?: string,
 *   onAction?: () => void }} [options]
 */
export function showToast(message, { tone = "neutral", actionLabel, onAction } = {}) {
  Toast.show({
    type: "notice",
    text1: message,
    visibilityTime: onAction || tone === "danger" ? VISIBILITY_WITH_ACTION_MS : VISIBILITY_MS,
    props: { tone, actionLabel, onAction },
  });
}

export function hideToast() {
  Toast.hide();
}
