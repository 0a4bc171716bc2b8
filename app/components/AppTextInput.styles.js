import { StyleSheet } from "react-native";
import { colors, fonts } from "../theme";

export default StyleSheet.create({
  input: {
    minWidth: 0,
    padding: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
});
