import { StyleSheet } from "react-native";

export default StyleSheet.create({
  avatar: {
    width: 38,
    height: 38,
    borderRadius: 19,
    alignItems: "center",
    justifyContent: "center",
  },
  large: { width: 72, height: 72, borderRadius: 36 },
});
