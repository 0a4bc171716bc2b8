import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  field: { gap: spacing.sm },
  scroller: { marginHorizontal: -spacing.screen },
  suggestions: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
