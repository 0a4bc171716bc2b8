import { createStore } from "zustand/vanilla";
import { CaptureError } from "./CaptureError";

/** How long the camera may take to start, to deliver a photo, or to finish a stopped video. */
export const CAMERA_TIMEOUT_MS = 10_000;

const PICTURE_OPTIONS = { quality: 0.85 };

/**
 * Drives one CameraView. The view renders from `store`: it remounts when `mountKey` changes and
 * reports back through the `handle...` functions. Every reconfiguration is a remount, because iOS
 * calls `onCameraReady` only once per mount.
 */
export function createCameraSession() {
  const store = createStore(() => ({
    mode: "picture",
    isMuted: true,
    mountKey: 0,
    status: "starting",
  }));
  let view = null;

  function restart(configuration) {
    store.setState(({ mountKey }) => ({
      ...configuration,
      mountKey: mountKey + 1,
      status: "starting",
    }));
  }

  /** A camera that does not answer in time is remounted, so that the next capture works. */
  async function withTimeout(promise) {
    let timer;
    const timeout = new Promise((resolve, reject) => {
      timer = setTimeout(() => {
        restart();
        reject(new CaptureError("timeout", `The camera took over ${CAMERA_TIMEOUT_MS} ms`));
      }, CAMERA_TIMEOUT_MS);
    });
    try {
      return await Promise.race([promise, timeout]);
    } finally {
      clearTimeout(timer);
    }
  }

  async function waitUntilReady() {
    if (store.getState().status === "ready") return;
    let unsubscribe;
    const readiness = new Promise((resolve) => {
      unsubscribe = store.subscribe(({ status }) => status === "ready" && resolve());
    });
    await withTimeout(readiness).finally(unsubscribe);
  }

  function setMode(mode) {
    if (mode !== store.getState().mode) restart({ mode });
  }

  /** Resolves to expo-camera's `{ uri, width, height }`. */
  async function capturePhoto() {
    // A shot can be queued behind a recording, and Android binds no photo output in video mode.
    setMode("picture");
    await waitUntilReady();
    return withTimeout(view.takePictureAsync(PICTURE_OPTIONS));
  }

  /**
   * Records until `signal` aborts or the file reaches `maxFileSize` bytes. Resolves to `{ uri }`, or
   * to null if `signal` aborted before the recording began. The microphone is attached only during
   * a recording that `hasSound`.
   */
  async function recordVideo({ hasSound, maxFileSize, signal, onStart }) {
    if (hasSound) restart({ mode: "video", isMuted: false });
    else setMode("video");
    try {
      await waitUntilReady();
      if (signal.aborted) return null;
      // iOS defaults to HEVC, which many clients' computers cannot play.
      const recording = view.recordAsync({ maxFileSize, codec: "avc1" });
      onStart();
      const stopRequest = new Promise((resolve) => signal.addEventListener("abort", resolve));
      await Promise.race([recording, stopRequest]);
      if (signal.aborted) view.stopRecording();
      return await withTimeout(recording);
    } finally {
      store.setState({ isMuted: true });
    }
  }

  return {
    store,
    restart,
    setMode,
    capturePhoto,
    recordVideo,
    setView: (cameraView) => {
      view = cameraView;
    },
    handleReady: () => store.setState({ status: "ready" }),
    handleMountError: () => store.setState({ status: "failed" }),
    handleUnmount: () => store.setState({ status: "starting" }),
  };
}
