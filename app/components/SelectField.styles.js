import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  frame: { minHeight: 52, gap: spacing.xs, paddingLeft: 14, paddingRight: spacing.md },
  value: { flexGrow: 1, flexShrink: 1, fontSize: 16, lineHeight: 22 },
});
