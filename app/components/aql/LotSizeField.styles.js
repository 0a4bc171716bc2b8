import { StyleSheet } from "react-native";
import { colors, fonts, radii, spacing } from "../../theme";

export default StyleSheet.create({
  field: { gap: 6 },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, minHeight: 54, fontFamily: fonts.bold, fontSize: 22, textAlign: "right" },
  error: { paddingHorizontal: spacing.xs },
});
