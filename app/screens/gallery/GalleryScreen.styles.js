import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  banner: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
});
