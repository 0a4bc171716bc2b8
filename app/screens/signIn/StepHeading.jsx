import { View } from "react-native";
import AppText from "../../components/AppText";
import styles from "./StepHeading.styles";

export default function StepHeading({ title, message }) {
  return (
    <View style={styles.heading}>
      <AppText variant="title" accessibilityRole="header">
        {title}
      </AppText>
      <AppText isMuted>{message}</AppText>
    </View>
  );
}
