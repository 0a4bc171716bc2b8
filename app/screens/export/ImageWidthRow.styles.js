import { StyleSheet } from "react-native";
import { sizes, spacing } from "../../theme";

export default StyleSheet.create({
  row: { paddingHorizontal: 14, paddingTop: spacing.md },
  labels: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  slider: { height: sizes.touchTarget },
});
