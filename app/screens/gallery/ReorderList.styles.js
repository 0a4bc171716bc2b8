import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export const ROW_HEIGHT = 72;

export default StyleSheet.create({
  list: { flex: 1 },
  row: {
    height: ROW_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
  },
  activeRow: { backgroundColor: colors.surfaceRaised },
  thumbnail: { width: 60, height: 60, borderRadius: radii.tile },
  name: { flex: 1, userSelect: "none" },
});
