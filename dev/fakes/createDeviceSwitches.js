import { createStore } from "zustand/vanilla";

const DEFAULT_SWITCHES = {
  // "granted"; "undetermined" (a request is granted); "denied" (a request is refused);
  // "blocked" (refused, and the system no longer asks).
  cameraPermission: "granted",
  microphonePermission: "undetermined",
  locationPermission: "undetermined",
  isOnline: true,
  freeBytes: 32 * 1024 ** 3,
  // A pattern: reads or writes of a URI that contains it fail.
  failingReadPattern: null,
  failingWritePattern: null,
  // The name of the sample photo in the viewfinder. With null, each shot moves to the next one.
  samplePhoto: null,
  shotCount: 0,
  // `{ type, data }`, reported repeatedly to the camera's `onBarcodeScanned`.
  liveBarcode: null,
  isCameraHanging: false,
  // Turning this on ends a running recording, as an incoming call does.
  isRecordingInterrupted: false,
  hasCameraMountError: false,
  // Null means that no position arrives.
  position: { latitude: 10.9804, longitude: 106.6519 },
  // Sample photo names, or `{ name, exif }`. Empty means that the user cancels.
  pickedImages: ["mug-front"],
  // `{ name, base64 }`. Null means that the user cancels.
  pickedDocument: null,
  // Text that the recognizer returns for every photo, one line per row. Null reads the sample.
  recognizedText: null,
  // What the store answers: "purchased", "cancelled", "pending", "failed" or "unavailable".
  purchaseOutcome: "purchased",
};

/**
 * The state of a fake phone. Fakes read it with `getState()`, and tests change it with
 * `setState()`. Fakes append what the app asked of the system to `calls`, as `{ name, ...details }`.
 */
export function createDeviceSwitches(overrides = {}) {
  const store = createStore(() => ({ ...DEFAULT_SWITCHES, ...overrides }));
  return { ...store, calls: [] };
}
