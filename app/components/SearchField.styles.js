import { StyleSheet } from "react-native";
import { colors, radii } from "../theme";

export default StyleSheet.create({
  field: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  placeholder: { flex: 1 },
  input: { flex: 1, minHeight: 46 },
});
