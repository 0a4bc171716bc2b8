import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  start: { flex: 1, alignItems: "flex-start" },
  end: { flex: 1, alignItems: "flex-end" },
});
