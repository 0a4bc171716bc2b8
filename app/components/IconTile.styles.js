import { StyleSheet } from "react-native";
import { radii } from "../theme";

export default StyleSheet.create({
  tile: {
    width: 38,
    height: 38,
    borderRadius: radii.tile,
    alignItems: "center",
    justifyContent: "center",
  },
  largeTile: { width: 84, height: 84, borderRadius: 26 },
});
