import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../theme";

export default StyleSheet.create({
  button: {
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
