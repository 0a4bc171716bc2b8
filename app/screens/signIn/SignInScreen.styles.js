import { StyleSheet } from "react-native";
import { spacing } from "../../theme";

export default StyleSheet.create({
  languageSwitch: { alignSelf: "flex-end", width: 108 },
  main: { flexGrow: 1, justifyContent: "center", gap: spacing.md },
  brand: { gap: spacing.xs, marginBottom: spacing.md },
  name: { marginTop: spacing.md, fontSize: 36, lineHeight: 44 },
  tagline: { fontSize: 17, lineHeight: 24 },
  revocation: { gap: spacing.sm, marginBottom: spacing.xs },
  resetLink: { alignSelf: "flex-end" },
  signUpPrompt: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
  },
});
