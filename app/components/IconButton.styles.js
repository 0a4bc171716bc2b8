import { StyleSheet } from "react-native";
import { colors, radii, sizes } from "../theme";

export default StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
  },
  framed: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  active: { backgroundColor: colors.accentSurface, borderColor: colors.accentBorder },
});
