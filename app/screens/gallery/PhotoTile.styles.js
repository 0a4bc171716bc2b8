import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export default StyleSheet.create({
  tile: { gap: 6 },
  thumbnail: { width: "100%", aspectRatio: 1 },
  name: { userSelect: "none" },
  badges: {
    position: "absolute",
    left: 6,
    right: 6,
    bottom: 6,
    alignItems: "flex-start",
    gap: spacing.xs,
  },
  duration: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.scrim,
  },
  selectedOutline: {
    position: "absolute",
    inset: 0,
    borderRadius: radii.control,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  checkbox: {
    position: "absolute",
    top: 7,
    right: 7,
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.scrim,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
});
