import { StyleSheet } from "react-native";
import { sizes, spacing } from "../theme";

export default StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  controls: {
    minWidth: sizes.touchTarget,
    flexDirection: "row",
    justifyContent: "flex-end",
    gap: spacing.sm,
  },
});
