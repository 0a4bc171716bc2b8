import { shareAsync } from "expo-sharing";

export const sharing = {
  // iOS takes the type from the file's extension, and Android from `mimeType`.
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
};
