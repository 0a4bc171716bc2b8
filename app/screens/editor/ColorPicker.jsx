import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Touchable from "../../components/Touchable";
import { annotationColors } from "../../theme";
import styles from "./ColorPicker.styles";

export default function ColorPicker({ color, onChange }) {
  const { t } = useTranslation();
  return (
    <View accessibilityRole="radiogroup" style={styles.row}>
      {Object.entries(annotationColors).map(([name, value]) => (
        <Touchable
          key={name}
          accessibilityRole="radio"
          accessibilityLabel={t(`editor.colors.${name}`)}
          aria-checked={value === color}
          onPress={() => onChange(value)}
          style={[styles.option, value === color && styles.selectedOption]}
        >
          <View style={[styles.swatch, { backgroundColor: value }]} />
        </Touchable>
      ))}
    </View>
  );
}
