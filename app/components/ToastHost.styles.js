import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../theme";

export default StyleSheet.create({
  toast: {
    alignSelf: "stretch",
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    marginHorizontal: spacing.screen,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.handle,
    backgroundColor: colors.surfacePressed,
  },
  message: { flex: 1, marginVertical: spacing.md },
});
