import { shareAsync } from "expo-sharing";

// Android rejects the second call of a double tap with this code.
const IN_PROGRESS_CODE = "ERR_SHARING_IN_PROGRESS";

export const sharing = {
  async shareFile({ uri, mimeType }) {
    try {
      // iOS takes the type from the file's extension, and Android from `mimeType`.
      await shareAsync(uri, { mimeType });
    } catch (error) {
      if (error.code !== IN_PROGRESS_CODE) throw error;
    }
  },
};
