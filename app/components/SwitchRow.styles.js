import { StyleSheet } from "react-native";
import { colors } from "../theme";

export default StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.border },
  trackOn: { alignItems: "flex-end", backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.textMuted },
  thumbOn: { backgroundColor: colors.white },
});
