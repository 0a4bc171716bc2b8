import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  content: { padding: spacing.screen, paddingTop: spacing.sm },
});
