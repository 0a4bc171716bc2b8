import { StyleSheet } from "react-native";
import { sizes, spacing, typography } from "../../theme";

export default StyleSheet.create({
  banner: { marginHorizontal: spacing.screen, marginBottom: spacing.sm },
  title: { ...typography.heading, minHeight: sizes.touchTarget, marginTop: spacing.sm },
  body: { flexGrow: 1, minHeight: 160, lineHeight: 24 },
});
