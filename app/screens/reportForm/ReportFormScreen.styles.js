import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  column: { flex: 1 },
  // As wide as its text needs, since a date cannot wrap.
  dateColumn: { minWidth: "48%" },
  field: { gap: 6 },
  label: { paddingHorizontal: spacing.xs },
  detailsToggle: { alignSelf: "flex-start" },
});
