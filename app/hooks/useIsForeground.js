import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function subscribe(listener) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

/** True unless the app is in the background. iOS's "inactive", as under a dialog, counts as true. */
export default function useIsForeground() {
  return useSyncExternalStore(subscribe, () => AppState.currentState !== "background");
}
