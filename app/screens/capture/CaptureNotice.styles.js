import { StyleSheet } from "react-native";
import { fonts, radii, sizes, spacing } from "../../theme";

export default StyleSheet.create({
  notice: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  message: { flex: 1, fontFamily: fonts.medium },
});
