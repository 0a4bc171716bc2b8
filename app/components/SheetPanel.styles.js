import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../theme";

export default StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end" },
  scrim: { backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  header: { gap: 2, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  handle: {
    alignSelf: "center",
    width: 38,
    height: 4,
    marginTop: 10,
    marginBottom: spacing.md,
    borderRadius: 2,
    backgroundColor: colors.handle,
  },
  body: { flexGrow: 0, flexShrink: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
});
