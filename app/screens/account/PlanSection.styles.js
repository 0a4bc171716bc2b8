import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  usageBar: { marginTop: spacing.sm, marginBottom: spacing.xs },
  note: { paddingHorizontal: spacing.xs },
});
