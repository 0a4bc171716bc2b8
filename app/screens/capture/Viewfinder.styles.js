import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export default StyleSheet.create({
  frame: {
    flexShrink: 1,
    marginHorizontal: spacing.sm,
    borderRadius: radii.viewfinder,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  picture: { height: "100%", alignSelf: "center" },
  failure: { backgroundColor: colors.surface },
  defectBorder: { borderRadius: radii.viewfinder, borderWidth: 4, pointerEvents: "none" },
  overlay: { justifyContent: "space-between", padding: 10, pointerEvents: "box-none" },
});
