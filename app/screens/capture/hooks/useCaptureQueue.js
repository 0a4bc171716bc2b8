import { useNavigation, usePreventRemove } from "@react-navigation/native";
import * as Haptics from "expo-haptics";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import useAccountContext from "../../../hooks/useAccountContext";
import useFormatters from "../../../hooks/useFormatters";
import useServices from "../../../hooks/useServices";
import { assertFreeSpace, isDiskFull, saveCapture } from "../../../media/saveCapture";
import { createTaskQueue } from "../../../utils/createTaskQueue";

const LOW_SPACE_BYTES = 500e6;
const EXPLAINED_ERROR_CODES = ["diskFull", "emptyFile", "timeout"];

/**
 * Runs captures one at a time in shutter order, saves them, and reports failures. Leaving the screen
 * calls `onLeave` and waits for the queue; if a capture then fails, the screen stays to say so.
 */
export default function useCaptureQueue({ displayNotice, onLeave }) {
  const { t } = useTranslation();
  const { formatByteSize } = useFormatters();
  const navigation = useNavigation();
  const { fileSystem } = useServices();
  const { database, mediaStorage } = useAccountContext();
  const [runInQueue] = useState(createTaskQueue);
  const [pendingCount, setPendingCount] = useState(0);
  const failureCount = useRef(0);
  const hasWarnedOfSpace = useRef(false);
  const isLeaving = useRef(false);

  function warnIfSpaceIsLow() {
    const freeBytes = fileSystem.getFreeBytes();
    if (freeBytes >= LOW_SPACE_BYTES || hasWarnedOfSpace.current) return;
    hasWarnedOfSpace.current = true;
    displayNotice(t("capture.notices.lowSpace", { size: formatByteSize(freeBytes) }));
  }

  function reportFailure(error) {
    failureCount.current += 1;
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
    // The camera's own write can fail too, with an error that does not name the cause.
    const code = isDiskFull(fileSystem) ? "diskFull" : error.code;
    const isExplained = EXPLAINED_ERROR_CODES.includes(code);
    if (!isExplained) console.warn("Capture failed", error);
    displayNotice(t(`capture.errors.${isExplained ? code : "unknown"}`), {
      tone: "danger",
      isPersistent: true,
    });
  }

  async function runCapture(capture) {
    try {
      assertFreeSpace(fileSystem);
      const result = await capture();
      if (!result) return null;
      const photo = await saveCapture({ database, fileSystem, mediaStorage }, result);
      warnIfSpaceIsLow();
      return photo;
    } catch (error) {
      reportFailure(error);
      return null;
    } finally {
      setPendingCount((count) => count - 1);
    }
  }

  /** `capture` resolves to saveCapture's argument or null. Resolves to the saved row or null. */
  function enqueueCapture(capture) {
    setPendingCount((count) => count + 1);
    return runInQueue(() => runCapture(capture));
  }

  const warnOnOpen = useEffectEvent(warnIfSpaceIsLow);
  useEffect(() => warnOnOpen(), []);

  usePreventRemove(pendingCount > 0, async ({ data }) => {
    if (isLeaving.current) return;
    isLeaving.current = true;
    const previousFailureCount = failureCount.current;
    onLeave();
    await runInQueue(() => {
      isLeaving.current = false;
    });
    if (failureCount.current === previousFailureCount) navigation.dispatch(data.action);
  });

  return { enqueueCapture, isBusy: pendingCount > 0 };
}
