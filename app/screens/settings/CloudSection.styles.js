import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  progress: { marginTop: spacing.sm, marginBottom: 2 },
});
