import { StyleSheet } from "react-native";
import { spacing } from "../../theme";
import { GRID_GAP } from "./galleryRows";

export default StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: GRID_GAP,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.md,
  },
});
