import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import useServices from "../../../hooks/useServices";

/**
 * Watches the position while `gpsStamp` is on and the screen is focused. Returns a function that
 * gives the latest position or null at once, so the shutter never waits for a fix.
 */
export default function useLatestPosition(gpsStamp, displayNotice) {
  const { t } = useTranslation();
  const { location } = useServices();
  const isWatching = useIsFocused() && gpsStamp.isEnabled;
  const position = useRef(null);

  const startWatching = useEffectEvent(async () => {
    try {
      // The permission may have been withdrawn, or the setting restored from another phone.
      if (!(await gpsStamp.confirmPermission())) return null;
      return await location.watchPosition((newPosition) => {
        position.current = newPosition;
      });
    } catch (error) {
      console.warn("Watching the position failed", error);
      displayNotice(t("capture.notices.locationUnavailable"));
      return null;
    }
  });

  useEffect(() => {
    if (!isWatching) return undefined;
    const watching = startWatching();
    return () => {
      watching.then((stopWatching) => stopWatching?.());
    };
  }, [isWatching]);

  return () => (gpsStamp.isEnabled ? position.current : null);
}
