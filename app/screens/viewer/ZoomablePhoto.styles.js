import { StyleSheet } from "react-native";
import { radii } from "../../theme";

export default StyleSheet.create({
  page: { flex: 1, alignItems: "center", justifyContent: "center" },
  frame: { overflow: "hidden" },
  rounded: { borderRadius: radii.viewfinder },
});
