import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { width: "33.33%", padding: spacing.xs },
  thumbnail: { aspectRatio: 1 },
});
