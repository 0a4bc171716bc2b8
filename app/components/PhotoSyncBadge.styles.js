import { StyleSheet } from "react-native";
import { colors, radii } from "../theme";

export default StyleSheet.create({
  badge: {
    position: "absolute",
    top: 6,
    left: 6,
    maxWidth: "90%",
    minHeight: 20,
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    paddingHorizontal: 5,
    borderRadius: radii.badge,
    backgroundColor: colors.scrim,
    pointerEvents: "none",
  },
  text: { flexShrink: 1, fontSize: 11 },
});
