import { useCallback, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

const NOTICE_DURATION_MS = 5000;

/**
 * The notice in the top row. `showNotice` takes showToast's arguments, plus `isPersistent` for a
 * notice that must not be missed and therefore stays until it is dismissed.
 */
export default function useNotice() {
  const [notice, setNotice] = useState(null);
  const dismissNotice = useCallback(() => setNotice(null), []);
  const showNotice = useCallback((message, options) => {
    AccessibilityInfo.announceForAccessibility(message);
    setNotice({ message, tone: "accent", ...options });
  }, []);

  useEffect(() => {
    if (!notice || notice.isPersistent) return undefined;
    const timer = setTimeout(dismissNotice, NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notice, dismissNotice]);

  return { notice, showNotice, dismissNotice };
}
