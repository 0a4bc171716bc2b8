import { StyleSheet } from "react-native";

export default StyleSheet.create({
  pager: { flex: 1, overflow: "hidden" },
});
