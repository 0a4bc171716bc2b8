import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../../theme";

export default StyleSheet.create({
  keys: { flexDirection: "row", gap: 6 },
  key: { flexGrow: 1, minWidth: sizes.touchTarget, paddingHorizontal: spacing.xs },
});
