import { StyleSheet } from "react-native";
import { radii, spacing } from "../../theme";

export default StyleSheet.create({
  card: { marginBottom: spacing.sm },
  thumbnail: { width: 52, height: 52, borderRadius: radii.tile },
  icon: { width: 52, alignItems: "center" },
});
