import { StyleSheet } from "react-native";
import { colors, sizes, spacing } from "../../theme";

const SWATCH_SIZE = 32;

export default StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center", gap: spacing.xs },
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selectedOption: { borderColor: colors.text },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: SWATCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.handle,
  },
});
