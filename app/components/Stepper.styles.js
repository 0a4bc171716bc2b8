import { StyleSheet } from "react-native";
import { colors, sizes, spacing } from "../theme";

export default StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
  button: { backgroundColor: colors.surfaceRaised },
  value: { minWidth: sizes.touchTarget, paddingHorizontal: spacing.xs },
});
