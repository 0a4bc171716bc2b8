import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  identity: { alignItems: "center", gap: spacing.xs, padding: spacing.md },
  email: { alignSelf: "stretch", marginTop: spacing.sm },
  actions: { marginTop: spacing.sm },
});
