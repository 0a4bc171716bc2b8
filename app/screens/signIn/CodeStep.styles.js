import { StyleSheet } from "react-native";
import { fonts, spacing } from "../../theme";

export default StyleSheet.create({
  codeInput: {
    minWidth: 0,
    minHeight: 60,
    fontFamily: fonts.semibold,
    fontSize: 26,
    letterSpacing: 8,
    textAlign: "center",
  },
  submitButton: { marginTop: spacing.md },
});
