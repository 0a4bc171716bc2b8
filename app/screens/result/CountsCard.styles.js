import { StyleSheet } from "react-native";
import { colors, spacing } from "../../theme";

export default StyleSheet.create({
  figures: { flexDirection: "row" },
  figure: {
    flex: 1,
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
