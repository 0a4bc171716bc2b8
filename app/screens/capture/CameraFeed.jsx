import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { CARTON_BARCODE_TYPES } from "../../domain/barcodes";
import useServices from "../../hooks/useServices";

const BARCODE_SETTINGS = { barcodeTypes: CARTON_BARCODE_TYPES };

/** At this rate the size limit holds about three minutes of 720p. */
const VIDEO_BITS_PER_SECOND = 4_000_000;

/**
 * On Android a destroyed CameraView unbinds every camera, its replacement included, so the
 * replacement is created only after it has gone.
 */
const REMOUNT_DELAY_MS = 100;

/** The CameraView of a camera `session`. Mount it keyed by the session's `mountKey`. */
export default function CameraFeed({ session, flashMode, zoom, onBarcodeScanned }) {
  const { CameraView } = useServices().camera;
  const { mode, isMuted, mountKey } = useStore(session.store);
  const { setView, handleReady, handleMountError, handleUnmount } = session;
  const isTorchOn = flashMode === "torch";
  const [isMountDue, setIsMountDue] = useState(mountKey === 0);

  useEffect(() => {
    const timer = setTimeout(() => setIsMountDue(true), REMOUNT_DELAY_MS);
    return () => {
      clearTimeout(timer);
      handleUnmount();
    };
  }, [handleUnmount]);

  if (!isMountDue) return null;
  return (
    <CameraView
      ref={setView}
      style={StyleSheet.absoluteFill}
      facing="back"
      mode={mode}
      mute={isMuted}
      flash={isTorchOn ? "off" : flashMode}
      enableTorch={isTorchOn}
      zoom={zoom}
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      responsiveOrientationWhenOrientationLocked
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={mode === "picture" ? onBarcodeScanned : undefined}
      onCameraReady={handleReady}
      onMountError={handleMountError}
    />
  );
}
