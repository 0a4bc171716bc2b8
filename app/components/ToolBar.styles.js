import { StyleSheet } from "react-native";
import { colors, fonts, sizes, spacing } from "../theme";

export default StyleSheet.create({
  bar: {
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: 60,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
  },
  label: { fontFamily: fonts.medium },
});
