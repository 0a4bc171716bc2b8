import { StyleSheet } from "react-native";
import { PRESSED_OPACITY } from "../../theme";

export default StyleSheet.create({
  settings: { gap: 10 },
  locked: { pointerEvents: "none", opacity: PRESSED_OPACITY },
});
