import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export default StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "center",
    columnGap: spacing.sm,
    rowGap: 2,
    paddingHorizontal: spacing.screen,
  },
  badge: { alignSelf: "center", maxWidth: "100%" },
});
