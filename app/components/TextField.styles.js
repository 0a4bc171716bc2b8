import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../theme";

export default StyleSheet.create({
  field: { gap: 6 },
  caption: { paddingHorizontal: spacing.xs },
  frame: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  input: { flex: 1, minHeight: 50, paddingLeft: 14, paddingRight: 10 },
  multilineInput: {
    minHeight: 112,
    maxHeight: 220,
    paddingVertical: spacing.md,
    textAlignVertical: "top",
  },
});
