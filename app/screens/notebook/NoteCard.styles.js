import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  card: { marginBottom: spacing.md },
  content: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: 14 },
  texts: { flex: 1, gap: 2 },
  details: { marginTop: spacing.xs },
  thumbnail: { width: 72, height: 72 },
});
