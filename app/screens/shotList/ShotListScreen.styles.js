import { StyleSheet } from "react-native";

export default StyleSheet.create({
  // Keeps a 44-point target without making the row taller or indenting its title.
  removeButton: { margin: -10 },
});
