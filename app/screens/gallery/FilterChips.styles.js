import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
});
