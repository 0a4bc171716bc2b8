import { StyleSheet } from "react-native";
import { spacing } from "../../../theme";

export default StyleSheet.create({
  fields: { flexDirection: "row", gap: spacing.sm },
  field: { flex: 1 },
  wideField: { flex: 2.5 },
});
