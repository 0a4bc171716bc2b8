import { StyleSheet } from "react-native";
import { spacing } from "../../../theme";

export default StyleSheet.create({
  summary: { maxWidth: "52%", flexDirection: "row", alignItems: "center", gap: spacing.sm },
  value: { flexShrink: 1, textAlign: "right" },
  samples: { marginTop: 2 },
});
