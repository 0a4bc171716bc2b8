import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  texts: { alignItems: "center", gap: 2 },
  url: { alignSelf: "stretch" },
});
