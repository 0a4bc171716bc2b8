import { StyleSheet } from "react-native";
import { colors, radii, sizes } from "../../theme";

export default StyleSheet.create({
  row: { flexDirection: "row", gap: 6, pointerEvents: "box-none" },
  leading: { flex: 1, flexDirection: "row", pointerEvents: "box-none" },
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
