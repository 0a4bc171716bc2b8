import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
  header: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1, paddingLeft: spacing.xs },
  // Keeps a 44-point target without making the header taller than its label.
  action: { marginVertical: -13 },
});
