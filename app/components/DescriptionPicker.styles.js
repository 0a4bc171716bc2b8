import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  // A fixed height keeps the search field still while the results change.
  results: { height: 420, flexShrink: 1, gap: spacing.sm },
  sectionTitle: { paddingHorizontal: 14, paddingTop: spacing.md, paddingBottom: spacing.xs },
  empty: { padding: spacing.xxl },
});
