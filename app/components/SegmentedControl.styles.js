import { StyleSheet } from "react-native";
import { colors, radii, sizes } from "../theme";

export default StyleSheet.create({
  control: {
    flexDirection: "row",
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  option: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  pill: { flexGrow: 1, justifyContent: "center", paddingHorizontal: 2, borderRadius: radii.tile },
  selectedPill: { backgroundColor: colors.accentSurface },
});
