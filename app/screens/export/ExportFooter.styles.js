import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  wide: { flex: 1 },
  progressCard: { gap: 0, paddingTop: spacing.xs },
});
