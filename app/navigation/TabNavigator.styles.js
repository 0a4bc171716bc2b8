import { StyleSheet } from "react-native";
import { colors, fonts, spacing } from "../theme";

export default StyleSheet.create({
  bar: { paddingTop: 2, borderTopWidth: 1, borderTopColor: colors.border },
  label: {
    marginHorizontal: -spacing.sm,
    maxWidth: 90,
    fontFamily: fonts.medium,
    fontSize: 11,
    lineHeight: 16,
  },
});
