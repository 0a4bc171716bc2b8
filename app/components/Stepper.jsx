import { selectionAsync } from "expo-haptics";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "./AppText";
import IconButton from "./IconButton";
import styles from "./Stepper.styles";

/** `label` names the quantity for screen readers. */
export default function Stepper({
  label,
  value,
  valueColor,
  onDecrement,
  onIncrement,
  canDecrement = value > 0,
  canIncrement = true,
}) {
  const { t } = useTranslation();

  function applyStep(onStep) {
    selectionAsync();
    onStep();
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={t("common.decrease", { label })}
        disabled={!canDecrement}
        onPress={() => applyStep(onDecrement)}
        style={styles.button}
      />
      <AppText
        variant="heading"
        color={valueColor}
        accessibilityLabel={`${label}: ${value}`}
        accessibilityLiveRegion="polite"
        isCentered
        isTabular
        style={styles.value}
      >
        {value}
      </AppText>
      <IconButton
        icon="add"
        label={t("common.increase", { label })}
        disabled={!canIncrement}
        onPress={() => applyStep(onIncrement)}
        style={styles.button}
      />
    </View>
  );
}
