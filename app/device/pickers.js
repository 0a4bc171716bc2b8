import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from "@react-native-documents/picker";
import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";
import AndroidDatePicker from "./AndroidDatePicker";
import { fileSystem } from "./fileSystem";
import IosDatePicker from "./IosDatePicker";

// .xls can be picked, so that the import can explain why it cannot be read.
const DOCUMENT_TYPES = { pdf: [types.pdf], excel: [types.xlsx, types.xls] };
// IN_PROGRESS rejects the second call of a double tap.
const NO_SELECTION_CODES = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

/** A provider's URI is readable only briefly, and its file may not be downloaded yet. */
async function copyToCache(uri) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: "document" }],
    destination: "cachesDirectory",
  });
  if (copy.status !== "success") throw new Error(`Failed to copy ${uri}: ${copy.copyError}`);
  return copy.localUri;
}

/** @type {import("./services").Pickers} */
export const pickers = {
  DatePicker: Platform.OS === "ios" ? IosDatePicker : AndroidDatePicker,

  async pickImages({ allowsMultiple }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: allowsMultiple,
      orderedSelection: allowsMultiple,
      exif: true,
    });
    // For a file that is no image, Android returns the original's URI, which callers would remove.
    const images = (assets ?? []).filter(({ type }) => type !== null);
    return images.map(({ uri, exif }) => ({ uri, exif: exif ?? null }));
  },

  async takePhoto() {
    const { assets } = await launchCameraAsync({ mediaTypes: ["images"] });
    return assets ? { uri: assets[0].uri } : null;
  },

  async pickDocument({ kind }) {
    try {
      const [document] = await pick({ type: DOCUMENT_TYPES[kind] });
      const uri = await copyToCache(document.uri);
      return { uri, name: document.name ?? "", size: fileSystem.getSize(uri) };
    } catch (error) {
      if (isErrorWithCode(error) && NO_SELECTION_CODES.includes(error.code)) return null;
      throw error;
    }
  },
};
