import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  bar: { flexDirection: "row", gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
