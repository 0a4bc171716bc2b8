import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../theme";

export default StyleSheet.create({
  list: { flex: 1 },
  listContent: { flexGrow: 1, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  row: {
    flexDirection: "row",
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  activeRow: {
    borderTopWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.accent,
    backgroundColor: colors.surfaceRaised,
  },
  content: { flex: 1 },
  handle: { width: 52, alignItems: "center", justifyContent: "center" },
});
