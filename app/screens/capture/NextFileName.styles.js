import { StyleSheet } from "react-native";
import { colors, fonts, radii, spacing } from "../../theme";

export default StyleSheet.create({
  pill: {
    alignSelf: "center",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.tile,
    backgroundColor: colors.cameraOverlay,
    pointerEvents: "none",
  },
  name: { flexShrink: 1, flexDirection: "row" },
  text: { flexShrink: 0, fontFamily: fonts.semibold },
  stem: { flexShrink: 1 },
});
