import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  overview: { gap: 10, paddingBottom: spacing.md },
  title: { paddingHorizontal: spacing.xs },
});
