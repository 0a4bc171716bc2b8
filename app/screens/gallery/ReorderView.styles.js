import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  hint: { paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
