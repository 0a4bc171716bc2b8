import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.screen },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
