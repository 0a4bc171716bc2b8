import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  notices: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  list: { paddingHorizontal: spacing.screen, paddingBottom: 84 },
  empty: { flexGrow: 1, paddingHorizontal: spacing.screen },
});
