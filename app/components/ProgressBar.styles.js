import { StyleSheet } from "react-native";
import { colors } from "../theme";

export default StyleSheet.create({
  track: { height: 4, borderRadius: 2, backgroundColor: colors.border, overflow: "hidden" },
  fill: { height: "100%", borderRadius: 2 },
});
