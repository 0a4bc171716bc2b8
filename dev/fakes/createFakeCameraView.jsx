import { useEffect, useEffectEvent, useImperativeHandle, useRef } from "react";
import { Image, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import sampleVideo from "../samplePhotos/carton-stack.mp4";
import { SAMPLE_PHOTOS, getSamplePhotoSize } from "../samplePhotos/samplePhotos";

const BARCODE_INTERVAL_MS = 250;
const SAMPLE_NAMES = Object.keys(SAMPLE_PHOTOS);

function selectSampleName({ samplePhoto, shotCount }) {
  return samplePhoto ?? SAMPLE_NAMES[shotCount % SAMPLE_NAMES.length];
}

function waitUntilResponsive(switches) {
  return new Promise((resolve) => {
    if (!switches.getState().isCameraHanging) return resolve();
    const unsubscribe = switches.subscribe(({ isCameraHanging }) => {
      if (isCameraHanging) return;
      unsubscribe();
      resolve();
    });
  });
}

/** Returns a stand-in for expo-camera's CameraView that shows and captures the sample photos. */
export function createFakeCameraView({ switches, fileSystem, createId, readSamplePhoto }) {
  async function writeCapture(extension, bytes) {
    const uri = `${fileSystem.cacheDirectoryUri}camera/${createId()}.${extension}`;
    await fileSystem.writeBytes(uri, bytes);
    return uri;
  }

  async function takePictureAsync() {
    await waitUntilResponsive(switches);
    const name = selectSampleName(switches.getState());
    switches.setState(({ shotCount }) => ({ shotCount: shotCount + 1 }));
    const uri = await writeCapture("jpg", await readSamplePhoto(name));
    return { uri, format: "jpg", ...getSamplePhotoSize(name) };
  }

  return function FakeCameraView({ ref, style, mode, mute = false, ...callbacks }) {
    const sampleName = useStore(switches, selectSampleName);
    const liveBarcode = useStore(switches, (state) => state.liveBarcode);
    const isRecordingInterrupted = useStore(switches, (state) => state.isRecordingInterrupted);
    const stopRecordingRef = useRef(null);

    async function recordAsync({ maxDuration } = {}) {
      if (mode !== "video") throw new Error(`recordAsync needs mode "video", not "${mode}"`);
      if (!mute && switches.getState().microphonePermission !== "granted") {
        throw new Error("Recording with sound needs the microphone permission");
      }
      switches.calls.push({ name: "recordVideo", mute });
      let timer;
      await new Promise((resolve) => {
        stopRecordingRef.current = resolve;
        if (maxDuration) timer = setTimeout(resolve, maxDuration * 1000);
      });
      clearTimeout(timer);
      return { uri: await writeCapture("mp4", await fileSystem.readAsset(sampleVideo)) };
    }

    useImperativeHandle(ref, () => ({
      takePictureAsync,
      recordAsync,
      stopRecording: () => stopRecordingRef.current?.(),
    }));

    const reportMount = useEffectEvent(() => {
      const { hasCameraMountError } = switches.getState();
      if (hasCameraMountError) callbacks.onMountError?.({ message: "Camera is in use" });
      else callbacks.onCameraReady?.();
    });
    const reportBarcode = useEffectEvent(() => callbacks.onBarcodeScanned?.(liveBarcode));

    useEffect(() => {
      reportMount();
      return () => stopRecordingRef.current?.();
    }, []);

    useEffect(() => {
      if (isRecordingInterrupted) stopRecordingRef.current?.();
    }, [isRecordingInterrupted]);

    useEffect(() => {
      if (!liveBarcode) return undefined;
      const timer = setInterval(() => reportBarcode(), BARCODE_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [liveBarcode]);

    return (
      <View testID="camera" style={style}>
        <Image source={SAMPLE_PHOTOS[sampleName]} resizeMode="cover" style={styles.image} />
      </View>
    );
  };
}

const styles = StyleSheet.create({
  image: { position: "absolute", width: "100%", height: "100%" },
});
