import { printAsync } from "expo-print";

// iOS rejects with this code when the preview is closed without printing.
const DISMISSED_CODE = "ERR_PRINT_INCOMPLETE";

export const printing = {
  async previewPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      if (error.code !== DISMISSED_CODE) throw error;
    }
  },
};
