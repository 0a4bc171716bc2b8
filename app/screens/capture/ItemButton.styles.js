import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";

export default StyleSheet.create({
  button: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.cameraOverlay,
  },
  name: { flexShrink: 1 },
  progress: { flexShrink: 0 },
});
