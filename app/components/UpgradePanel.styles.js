import { StyleSheet } from "react-native";
import { spacing } from "../theme";

export default StyleSheet.create({
  heading: { gap: spacing.xs },
  benefits: { gap: spacing.sm },
  benefit: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  benefitLabel: { flex: 1 },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
