import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
  notices: { gap: spacing.md, paddingBottom: spacing.md },
  retention: { paddingHorizontal: spacing.xs },
});
