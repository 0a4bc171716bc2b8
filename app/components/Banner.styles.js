import { StyleSheet } from "react-native";
import { radii, sizes } from "../theme";

export default StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  message: { flex: 1, paddingVertical: 10 },
});
