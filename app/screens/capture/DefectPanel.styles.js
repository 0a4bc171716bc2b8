import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";

export default StyleSheet.create({
  panel: { gap: spacing.sm, marginTop: 10, paddingHorizontal: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  summary: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
  classButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
  tallyOffer: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentSurface,
  },
  tallyText: { flex: 1 },
});
