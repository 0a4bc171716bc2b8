import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg },
  details: { flex: 1, gap: 6 },
});
