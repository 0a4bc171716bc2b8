import { StyleSheet } from "react-native";
import { documentColors, radii, spacing } from "../../theme";

export default StyleSheet.create({
  page: {
    gap: 10,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: documentColors.paper,
  },
  pageHeader: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: documentColors.rule,
  },
  logo: { height: 40, maxWidth: 120, borderRadius: 0, backgroundColor: documentColors.paper },
  name: { flex: 1 },
  textLine: { height: 8, borderRadius: 4, backgroundColor: documentColors.headerFill },
  shortTextLine: { width: "45%" },
});
