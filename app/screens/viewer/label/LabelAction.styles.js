import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../../theme";

export default StyleSheet.create({
  done: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.sm,
  },
  framed: { borderRadius: radii.control, backgroundColor: colors.successSurface },
  text: { flexShrink: 1 },
});
