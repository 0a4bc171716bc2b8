import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs, paddingHorizontal: 14 },
  plan: { flex: 1, minHeight: 68, justifyContent: "center", gap: spacing.xs, paddingVertical: 10 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  choice: { flexDirection: "row", alignItems: "center", gap: 2 },
  options: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  option: { flexBasis: "22%", flexGrow: 1, justifyContent: "center", paddingHorizontal: 0 },
  wideOption: { flexBasis: "100%", maxWidth: "100%" },
});
