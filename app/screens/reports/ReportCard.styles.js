import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export default StyleSheet.create({
  card: {
    marginBottom: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  covers: { height: 94, flexDirection: "row", gap: 2 },
  firstCover: { flex: 3, borderRadius: 0 },
  cover: { flex: 2, borderRadius: 0 },
  body: { gap: 2, paddingHorizontal: 14, paddingTop: spacing.md },
  titleRow: { flexDirection: "row", alignItems: "flex-start", gap: spacing.sm },
  title: { flex: 1, paddingTop: 1 },
  footer: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingTop: 6,
    paddingBottom: spacing.md,
  },
  counts: { flex: 1 },
});
