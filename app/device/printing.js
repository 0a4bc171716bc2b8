import { printAsync } from "expo-print";
import { fileSystem } from "./fileSystem";

// iOS rejects with this code when the preview is closed without printing.
const DISMISSED_CODE = "ERR_PRINT_INCOMPLETE";

let isPreviewOpen = false;

export const printing = {
  async previewPdf(uri) {
    // Android reads the file after resolving, and crashes if it cannot.
    if (!fileSystem.exists(uri)) throw new Error(`Cannot preview the PDF: no file at ${uri}`);
    // expo-print rejects the second call of a double tap.
    if (isPreviewOpen) return;
    isPreviewOpen = true;
    try {
      await printAsync({ uri });
    } catch (error) {
      if (error.code !== DISMISSED_CODE) throw error;
    } finally {
      isPreviewOpen = false;
    }
  },
};
