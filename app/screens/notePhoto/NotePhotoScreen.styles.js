import { StyleSheet } from "react-native";

export default StyleSheet.create({
  page: { flex: 1, overflow: "hidden" },
});
