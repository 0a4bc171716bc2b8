import { StyleSheet } from "react-native";
import { SIGNATURE_SIZE } from "../media/renderSignature";
import { documentColors, radii, spacing } from "../theme";

export default StyleSheet.create({
  pad: {
    width: "100%",
    aspectRatio: SIGNATURE_SIZE.width / SIGNATURE_SIZE.height,
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.control,
    backgroundColor: documentColors.paper,
  },
  baseline: {
    position: "absolute",
    left: spacing.xl,
    right: spacing.xl,
    bottom: "22%",
    height: 1,
    backgroundColor: documentColors.rule,
  },
  hint: { position: "absolute", left: spacing.xl, right: spacing.xl },
});
