import * as Haptics from "expo-haptics";
import { useState } from "react";
import { getLocationStamp, getTimeStamp } from "../../../domain/captureStamps";
import { createBarcodeHistory } from "../../../domain/createBarcodeHistory";
import useAccountContext from "../../../hooks/useAccountContext";
import useCaptureQueue from "./useCaptureQueue";
import useLatestPosition from "./useLatestPosition";
import useVideoRecorder from "./useVideoRecorder";

/**
 * Takes photos and videos. `filing` is `{ itemId, description, defect? }` as it was when the shutter
 * was pressed. Both actions resolve to the saved row, or to null after showing the failure.
 */
export default function useShutter({ session, gpsStamp, isVisible, displayNotice }) {
  const { mediaStorage } = useAccountContext();
  const [barcodeHistory] = useState(createBarcodeHistory);
  const getPosition = useLatestPosition(gpsStamp, displayNotice);
  const recorder = useVideoRecorder({ session, isVisible, displayNotice });
  const { enqueueCapture, isBusy } = useCaptureQueue({
    displayNotice,
    onLeave: recorder.stopRecording,
  });

  function getStamps(takenAt) {
    return { ...getTimeStamp(takenAt), ...getLocationStamp(getPosition(), takenAt) };
  }

  async function takePhoto(filing) {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    const fields = {
      ...filing,
      ...getStamps(Date.now()),
      barcodes: barcodeHistory.listRecentBarcodes(),
    };
    const photo = await enqueueCapture(async () => {
      const { uri, width, height } = await session.capturePhoto();
      return { sourceUri: uri, photoFields: { ...fields, kind: "photo", width, height } };
    });
    if (photo) {
      // A missing rendition is rebuilt when it is first needed.
      mediaStorage
        .prepareRenditions(photo)
        .catch((error) => console.warn("Resizing failed", error));
    }
    return photo;
  }

  async function recordVideo(filing) {
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
    const video = await enqueueCapture(async () => {
      const recording = await recorder.recordVideo();
      if (!recording) return null;
      const { uri, takenAt, durationMs } = recording;
      return {
        sourceUri: uri,
        photoFields: { ...filing, ...getStamps(takenAt), kind: "video", durationMs },
      };
    });
    if (video) recorder.announceSaved(video);
    return video;
  }

  return {
    takePhoto,
    recordVideo,
    recorder,
    isBusy,
    handleBarcodeScanned: barcodeHistory.addBarcode,
  };
}
