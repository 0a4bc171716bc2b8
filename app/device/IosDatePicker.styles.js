import { StyleSheet } from "react-native";

export default StyleSheet.create({
  calendar: { alignSelf: "center" },
});
