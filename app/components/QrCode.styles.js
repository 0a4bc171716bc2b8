import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../theme";

export default StyleSheet.create({
  frame: {
    alignSelf: "center",
    marginTop: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.viewfinder,
    backgroundColor: colors.white,
  },
});
