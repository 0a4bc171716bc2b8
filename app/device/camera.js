import { Camera, CameraView, scanFromURLAsync } from "expo-camera";
import { CARTON_BARCODE_TYPES } from "../domain/barcodes";

// For a file, Android reports ML Kit's format constant instead of the type's name.
const ANDROID_BARCODE_TYPES = {
  1: "code128",
  32: "ean13",
  64: "ean8",
  128: "itf14",
  256: "qr",
  512: "upc_a",
  1024: "upc_e",
};

/** @type {import("./services").Camera} */
export const camera = {
  CameraView,
  getPermission: () => Camera.getCameraPermissionsAsync(),
  requestPermission: () => Camera.requestCameraPermissionsAsync(),
  getMicrophonePermission: () => Camera.getMicrophonePermissionsAsync(),
  requestMicrophonePermission: () => Camera.requestMicrophonePermissionsAsync(),

  async scanBarcodes(uri) {
    const barcodes = await scanFromURLAsync(uri, CARTON_BARCODE_TYPES);
    return barcodes.map(({ type, data }) => ({ type: ANDROID_BARCODE_TYPES[type] ?? type, data }));
  },
};
