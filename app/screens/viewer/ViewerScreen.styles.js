import { StyleSheet } from "react-native";

export default StyleSheet.create({
  pagerAboveSheet: { maxHeight: "44%" },
});
