import { StyleSheet } from "react-native";
import { colors, spacing } from "../../theme";

export default StyleSheet.create({
  figures: { flexDirection: "row" },
  figure: { flex: 1, paddingHorizontal: 14, paddingTop: spacing.md, paddingBottom: spacing.sm },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.border },
});
