import { StyleSheet } from "react-native";
import { colors, spacing } from "../theme";

export default StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  texts: { flex: 1 },
  value: { maxWidth: "52%", textAlign: "right" },
});
