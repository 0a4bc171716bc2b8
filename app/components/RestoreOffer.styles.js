import { StyleSheet } from "react-native";
import { colors } from "../theme";

export default StyleSheet.create({
  offer: { alignSelf: "stretch", borderColor: colors.accentBorder },
});
