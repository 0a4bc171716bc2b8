import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { tones } from "../../theme";
import AppText from "../AppText";
import Icon from "../Icon";
import { RESULT_APPEARANCE } from "../resultAppearance";
import styles from "./VerdictCard.styles";

/** A report result or AQL verdict in large type, with the `reason` for it. */
export default function VerdictCard({ result, reason }) {
  const { t } = useTranslation();
  const { tone, icon } = RESULT_APPEARANCE[result];
  const { color, surface, border } = tones[tone];
  return (
    <View
      accessible
      accessibilityLiveRegion="polite"
      style={[styles.card, { backgroundColor: surface, borderColor: border }]}
    >
      <Icon name={icon} size={38} color={color} />
      <View style={styles.texts}>
        <AppText variant="heading" color={color}>
          {t(`result.value.${result}`).toUpperCase()}
        </AppText>
        <AppText variant="secondary">{reason}</AppText>
      </View>
    </View>
  );
}
