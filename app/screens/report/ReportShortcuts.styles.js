import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export default StyleSheet.create({
  shortcuts: { flexDirection: "row", gap: spacing.sm },
  shortcut: {
    flex: 1,
    alignItems: "center",
    paddingHorizontal: 2,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  label: { marginTop: spacing.xs, fontSize: 13 },
});
