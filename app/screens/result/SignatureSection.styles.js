import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  preview: { marginTop: spacing.sm },
});
