import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export default StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    justifyContent: "center",
    alignItems: "center",
    gap: spacing.xl,
    padding: spacing.md,
    paddingTop: spacing.xxl,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.viewfinder,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  target: {
    width: 180,
    height: 180,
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
  notice: { flexGrow: 1, justifyContent: "center", alignItems: "center", paddingTop: spacing.xxl },
});
