import { StyleSheet } from "react-native";
import { spacing } from "../../../theme";

export default StyleSheet.create({
  summary: { maxWidth: "52%", flexDirection: "row", alignItems: "center", gap: spacing.sm },
  value: { flexShrink: 1, textAlign: "right" },
  samples: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md, marginTop: 2 },
});
