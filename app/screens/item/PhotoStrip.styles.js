import { StyleSheet } from "react-native";
import { colors, spacing } from "../../theme";

export default StyleSheet.create({
  strip: { flexDirection: "row", gap: spacing.sm },
  cell: { flex: 1 },
  thumbnail: { aspectRatio: 1 },
  overflow: {
    ...StyleSheet.absoluteFill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.scrim,
  },
});
