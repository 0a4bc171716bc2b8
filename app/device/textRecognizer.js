import TextRecognition from "@react-native-ml-kit/text-recognition";
import { fileSystem } from "./fileSystem";

/** @type {import("./services").TextRecognizer} */
export const textRecognizer = {
  async recognizeText(uri) {
    // The iOS module crashes on a missing image instead of rejecting.
    if (!fileSystem.exists(uri)) throw new Error(`Cannot recognize text: no file at ${uri}`);
    return TextRecognition.recognize(uri);
  },
};
