import { StyleSheet } from "react-native";
import { radii, spacing } from "../../theme";

export default StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  compactCard: { paddingVertical: 6 },
  texts: { flex: 1 },
});
