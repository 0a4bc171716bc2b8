import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  card: { alignItems: "center", gap: spacing.xs, padding: spacing.xl },
  title: { marginTop: spacing.sm },
  progress: { alignSelf: "stretch", marginVertical: spacing.sm },
});
