import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";

export default StyleSheet.create({
  timer: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.dangerBorder,
    backgroundColor: colors.dangerSurface,
  },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.danger },
});
