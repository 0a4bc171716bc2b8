import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";

export default StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  modes: { flex: 1 },
  recordButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  recordMark: { width: 18, height: 18, borderRadius: 9, backgroundColor: colors.danger },
  stopMark: { borderRadius: 4 },
});
