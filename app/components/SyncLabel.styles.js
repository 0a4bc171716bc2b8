import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  label: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flexShrink: 1 },
});
