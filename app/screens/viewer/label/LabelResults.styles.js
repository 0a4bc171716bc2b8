import { StyleSheet } from "react-native";
import { spacing } from "../../../theme";

export default StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  links: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    marginTop: spacing.xs,
  },
  buttons: { flexDirection: "row", gap: spacing.sm },
  copyButton: { minWidth: 104 },
  mainButton: { flex: 1 },
});
