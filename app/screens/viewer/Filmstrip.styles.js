import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";

export const CELL_WIDTH = 52;

export default StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, height: CELL_WIDTH, marginBottom: spacing.sm },
  content: { flexGrow: 1, justifyContent: "center" },
  cell: {
    width: CELL_WIDTH,
    height: CELL_WIDTH,
    padding: 1,
    borderWidth: 2,
    borderRadius: radii.tile,
    borderColor: colors.transparent,
  },
  currentCell: { borderColor: colors.accent },
  thumbnail: { flex: 1, borderRadius: radii.badge },
});
