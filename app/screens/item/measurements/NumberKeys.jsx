import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../../components/Button";
import styles from "./NumberKeys.styles";

/**
 * The characters that a phone's decimal keypad lacks, for fractions and negative values, and the
 * point that a Vietnamese keypad lacks. `children` end the row.
 */
export default function NumberKeys({ text, onChangeText, children }) {
  const { t } = useTranslation();
  const keys = [
    { name: "minus", label: "+/−", newText: text.startsWith("-") ? text.slice(1) : `-${text}` },
    { name: "point", label: ".", newText: `${text}.` },
    { name: "space", label: t("item.measurements.spaceKey"), newText: `${text} ` },
    { name: "slash", label: "/", newText: `${text}/` },
  ];
  return (
    <View style={styles.keys}>
      {keys.map(({ name, label, newText }) => (
        <Button
          key={name}
          variant="secondary"
          isCompact
          label={label}
          accessibilityLabel={t(`item.measurements.keys.${name}`)}
          onPress={() => onChangeText(newText)}
          style={styles.key}
        />
      ))}
      {children}
    </View>
  );
}
