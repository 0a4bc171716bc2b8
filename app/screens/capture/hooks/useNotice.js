import { useCallback, useEffect, useRef, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { showToast } from "../../../stores/showToast";

const NOTICE_DURATION_MS = 5000;

/**
 * The notice in the top row. `displayNotice` takes showToast's arguments, plus `isPersistent` for a
 * notice that must not be missed: it stays until it is dismissed, and returns after a later timed
 * notice. Once the screen has closed, a notice is shown as a toast.
 */
export default function useNotice() {
  const [timedNotice, setTimedNotice] = useState(null);
  const [persistentNotice, setPersistentNotice] = useState(null);
  const isClosed = useRef(false);

  const displayNotice = useCallback((message, { isPersistent, ...options } = {}) => {
    if (isClosed.current) {
      showToast(message, options);
      return;
    }
    AccessibilityInfo.announceForAccessibility(message);
    const notice = { message, tone: "accent", ...options };
    setTimedNotice(isPersistent ? null : notice);
    if (isPersistent) setPersistentNotice(notice);
  }, []);

  useEffect(() => {
    isClosed.current = false;
    return () => {
      isClosed.current = true;
    };
  }, []);

  useEffect(() => {
    if (!timedNotice) return undefined;
    const timer = setTimeout(() => setTimedNotice(null), NOTICE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [timedNotice]);

  return {
    notice: timedNotice ?? persistentNotice,
    displayNotice,
    dismissNotice: () => (timedNotice ? setTimedNotice(null) : setPersistentNotice(null)),
    dismissPersistentNotice: () => setPersistentNotice(null),
  };
}
