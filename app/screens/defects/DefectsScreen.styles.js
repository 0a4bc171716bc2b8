import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  list: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxl,
  },
});
