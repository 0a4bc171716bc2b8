import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginTop: 10,
    paddingLeft: spacing.md,
  },
  chips: { flexDirection: "row", gap: spacing.sm, paddingRight: spacing.md },
});
