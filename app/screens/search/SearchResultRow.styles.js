import { StyleSheet } from "react-native";
import { colors } from "../../theme";

export default StyleSheet.create({
  thumbnail: { width: 56, height: 56 },
  match: { color: colors.accent },
});
