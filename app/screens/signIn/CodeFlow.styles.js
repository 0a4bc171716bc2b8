import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  submitButton: { marginTop: spacing.md },
});
