import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export default StyleSheet.create({
  notices: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  list: { paddingHorizontal: spacing.screen, paddingBottom: 84 },
  empty: { flexGrow: 1, paddingHorizontal: spacing.screen },
  newButton: {
    position: "absolute",
    right: spacing.screen,
    bottom: spacing.lg,
    width: 60,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.viewfinder,
    backgroundColor: colors.accent,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
});
