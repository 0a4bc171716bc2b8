import { Camera, CameraView, scanFromURLAsync } from "expo-camera";

const BARCODE_TYPES = ["ean13", "ean8", "upc_a", "upc_e", "itf14", "code128", "qr"];

/** @type {import("./services").Camera} */
export const camera = {
  CameraView,
  getPermission: () => Camera.getCameraPermissionsAsync(),
  requestPermission: () => Camera.requestCameraPermissionsAsync(),
  getMicrophonePermission: () => Camera.getMicrophonePermissionsAsync(),
  requestMicrophonePermission: () => Camera.requestMicrophonePermissionsAsync(),

  async scanBarcodes(uri) {
    const barcodes = await scanFromURLAsync(uri, BARCODE_TYPES);
    return barcodes.map(({ type, data }) => ({ type, data }));
  },
};
