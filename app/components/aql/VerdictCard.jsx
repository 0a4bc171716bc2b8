import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { tones } from "../../theme";
import AppText from "../AppText";
import Icon from "../Icon";
import { RESULT_APPEARANCE } from "../resultAppearance";
import styles from "./VerdictCard.styles";

/** A report result or AQL verdict, with the `reason` for it. */
export default function VerdictCard({ result, reason, isCompact = false }) {
  const { t } = useTranslation();
  const { tone, icon } = RESULT_APPEARANCE[result];
  const { color, surface, border } = tones[tone];
  return (
    <View
      accessible
      accessibilityLiveRegion="polite"
      style={[
        styles.card,
        isCompact && styles.compactCard,
        { backgroundColor: surface, borderColor: border },
      ]}
    >
      <Icon name={icon} size={isCompact ? 28 : 38} color={color} />
      <View style={styles.texts}>
        <AppText variant={isCompact ? "rowTitle" : "heading"} color={color}>
          {t(`result.value.${result}`).toUpperCase()}
        </AppText>
        <AppText variant="secondary">{reason}</AppText>
      </View>
    </View>
  );
}
