import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.xxl,
  },
  title: { marginTop: spacing.md },
  action: { marginTop: spacing.lg, paddingHorizontal: spacing.xxl },
});
