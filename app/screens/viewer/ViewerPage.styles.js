import { StyleSheet } from "react-native";
import { colors } from "../../theme";

export default StyleSheet.create({
  page: { position: "absolute", inset: 0, overflow: "hidden" },
  poster: { flex: 1, backgroundColor: colors.background },
});
