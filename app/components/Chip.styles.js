import { StyleSheet } from "react-native";
import { colors, radii, sizes } from "../theme";

export default StyleSheet.create({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: 300,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  texts: { flexShrink: 1 },
});
