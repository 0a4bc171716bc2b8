import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  column: { flex: 1 },
  field: { gap: 6 },
  label: { paddingHorizontal: spacing.xs },
  detailsToggle: { alignSelf: "flex-start" },
});
