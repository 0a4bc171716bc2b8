import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export default StyleSheet.create({
  viewfinder: {
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    paddingTop: spacing.xxl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.viewfinder,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  target: {
    flex: 1,
    aspectRatio: 1,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radii.viewfinder,
  },
  caption: {
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.control,
    backgroundColor: colors.cameraOverlay,
  },
  notice: { alignItems: "center", paddingTop: spacing.xxl },
});
