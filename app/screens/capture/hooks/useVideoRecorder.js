import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import useAccountPreference from "../../../hooks/useAccountPreference";
import useServices from "../../../hooks/useServices";
import { RESERVED_FREE_BYTES } from "../../../media/saveCapture";

const MAX_VIDEO_BYTES = 100e6;

/** The recorder stops a little short of its size limit. */
const LIMIT_REACHED_RATIO = 0.9;

/** Records videos through the camera `session`, and stops when the screen is no longer visible. */
export default function useVideoRecorder({ session, isVisible, displayNotice }) {
  const { t } = useTranslation();
  const { camera, fileSystem } = useServices();
  const [isSoundOn, setIsSoundOn] = useAccountPreference("isVideoSoundOn", true);
  const [startedAt, setStartedAt] = useState(null);
  const stopController = useRef(null);
  const isPermissionDialogOpen = useRef(false);

  useEffect(() => {
    // Android reports the app as backgrounded during its permission dialog.
    if (!isVisible && !isPermissionDialogOpen.current) stopController.current?.abort();
  }, [isVisible]);

  async function showPermissionDialog() {
    isPermissionDialogOpen.current = true;
    try {
      return await camera.requestMicrophonePermission();
    } finally {
      isPermissionDialogOpen.current = false;
    }
  }

  /** A denial turns the sound switch off, so the user is not asked again at every video. */
  async function requestMicrophone() {
    const permission = await camera.getMicrophonePermission();
    const { granted } = permission.granted ? permission : await showPermissionDialog();
    if (!granted) {
      setIsSoundOn(false);
      displayNotice(t("capture.notices.microphoneDenied"));
    }
    return granted;
  }

  /** Resolves to `{ uri, takenAt, durationMs }` when the recording ends, or null if none began. */
  async function recordVideo() {
    stopController.current = new AbortController();
    const hasSound = isSoundOn && (await requestMicrophone());
    const maxFileSize = Math.min(MAX_VIDEO_BYTES, fileSystem.getFreeBytes() - RESERVED_FREE_BYTES);
    let takenAt;
    try {
      const video = await session.recordVideo({
        hasSound,
        maxFileSize,
        signal: stopController.current.signal,
        onStart: () => {
          takenAt = Date.now();
          setStartedAt(takenAt);
        },
      });
      return video && { uri: video.uri, takenAt, durationMs: Date.now() - takenAt };
    } finally {
      setStartedAt(null);
    }
  }

  function announceSaved(video) {
    if (stopController.current.signal.aborted) {
      displayNotice(t("capture.notices.videoSaved"), { tone: "success" });
      return;
    }
    // Below the size limit, the phone ended it: the disk filled, or a call took the camera.
    const isAtLimit = video.byteSize >= MAX_VIDEO_BYTES * LIMIT_REACHED_RATIO;
    displayNotice(t(`capture.notices.${isAtLimit ? "videoLimit" : "videoInterrupted"}`), {
      isPersistent: true,
    });
  }

  return {
    startedAt,
    isSoundOn,
    setIsSoundOn,
    recordVideo,
    announceSaved,
    stopRecording: () => stopController.current?.abort(),
  };
}
