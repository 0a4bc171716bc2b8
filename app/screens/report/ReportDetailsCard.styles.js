import { StyleSheet } from "react-native";
import { fonts, spacing } from "../../theme";

export default StyleSheet.create({
  details: { flexDirection: "row", padding: spacing.xs },
  fields: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: spacing.md,
    paddingVertical: 10,
  },
  field: { width: "50%", paddingLeft: 10 },
  value: { fontFamily: fonts.medium },
});
