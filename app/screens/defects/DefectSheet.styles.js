import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  thumbnail: { width: 64, height: 64 },
  label: { marginBottom: -6, paddingHorizontal: spacing.xs },
});
