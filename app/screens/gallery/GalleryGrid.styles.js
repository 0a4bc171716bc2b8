import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  content: { paddingBottom: spacing.xxl },
  emptyItem: { paddingHorizontal: spacing.screen + 2, paddingBottom: spacing.md },
});
