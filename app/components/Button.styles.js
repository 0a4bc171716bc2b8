import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../theme";

export default StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: 16,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.control },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surfaceRaised, borderWidth: 1, borderColor: colors.border },
  text: { minWidth: sizes.touchTarget, gap: spacing.xs, paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
