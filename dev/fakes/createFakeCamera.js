import { createFakePermission } from "./createFakePermission";

/** The Camera service, without `CameraView`. */
export function createFakeCamera({ switches, findPrintedText }) {
  const cameraPermission = createFakePermission(switches, "cameraPermission");
  const microphonePermission = createFakePermission(switches, "microphonePermission");
  return {
    getPermission: cameraPermission.get,
    requestPermission: cameraPermission.request,
    getMicrophonePermission: microphonePermission.get,
    requestMicrophonePermission: microphonePermission.request,
    scanBarcodes: async (uri) => (await findPrintedText(uri))?.barcodes ?? [],
  };
}
