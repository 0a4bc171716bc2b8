import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export default StyleSheet.create({
  options: { gap: spacing.xs, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  hint: { flexShrink: 1 },
});
