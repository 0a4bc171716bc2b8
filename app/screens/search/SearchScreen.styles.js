import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  field: { flex: 1 },
  list: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingBottom: spacing.xxl },
  sectionTitle: { paddingLeft: spacing.xs, paddingTop: spacing.md, paddingBottom: spacing.sm },
  card: { marginBottom: spacing.sm },
});
