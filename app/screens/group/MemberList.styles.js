import { StyleSheet } from "react-native";

export default StyleSheet.create({
  badge: { alignSelf: "center" },
});
