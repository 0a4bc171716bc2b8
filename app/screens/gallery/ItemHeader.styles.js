import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export default StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.screen + 2,
    paddingRight: spacing.sm,
  },
  titles: {
    flex: 1,
    flexDirection: "row",
    alignItems: "baseline",
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingRight: spacing.sm,
  },
  name: { flexShrink: 1 },
});
