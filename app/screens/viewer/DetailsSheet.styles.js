import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.lg, padding: 14 },
  label: { maxWidth: "40%" },
  value: { flex: 1, textAlign: "right" },
  hint: { paddingHorizontal: spacing.xs },
});
