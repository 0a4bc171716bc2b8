import { StyleSheet } from "react-native";
import { colors, radii, sizes, spacing } from "../../theme";

export default StyleSheet.create({
  area: { flexShrink: 1, marginHorizontal: spacing.sm },
  frame: {
    height: "100%",
    alignSelf: "center",
    borderRadius: radii.viewfinder,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  failure: { backgroundColor: colors.surface },
  defectFrame: { flex: 1, borderRadius: radii.viewfinder, borderWidth: 4, pointerEvents: "none" },
  overlay: {
    position: "absolute",
    inset: 0,
    justifyContent: "space-between",
    padding: 10,
    pointerEvents: "box-none",
  },
  controls: { flexDirection: "row", gap: 6, pointerEvents: "box-none" },
  footer: { flex: 1, flexDirection: "row", pointerEvents: "box-none" },
  button: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.cameraOverlay },
  zoomButton: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: radii.control,
  },
});
