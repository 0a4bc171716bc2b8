import { useEffect, useRef, useState } from "react";
import useIsForeground from "./useIsForeground";
import useServices from "./useServices";

/**
 * Returns "pending", "granted" or "denied". It asks once per mount, and reads the permission again
 * whenever the app returns from the background, where the user may have changed it in Settings.
 */
export default function useCameraPermission() {
  const { camera } = useServices();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState("pending");
  const firstRequest = useRef(null);

  useEffect(() => {
    if (!isForeground) return;
    firstRequest.current ??= camera
      .getPermission()
      .then(({ granted, canAskAgain }) => !granted && canAskAgain && camera.requestPermission());
    firstRequest.current
      .then(() => camera.getPermission())
      .then(({ granted }) => setStatus(granted ? "granted" : "denied"));
  }, [camera, isForeground]);

  return status;
}
