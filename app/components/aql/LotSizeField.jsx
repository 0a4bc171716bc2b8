import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { colors } from "../../theme";
import AppText from "../AppText";
import AppTextInput from "../AppTextInput";
import styles from "./LotSizeField.styles";

export default function LotSizeField({ error, ...inputProps }) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <View style={[styles.frame, error && styles.invalid]}>
        <AppText isMuted>{t("aql.lotSize")}</AppText>
        <AppTextInput
          accessibilityLabel={t("aql.lotSize")}
          placeholder="0"
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
          style={styles.input}
          {...inputProps}
        />
        <AppText variant="secondary" isMuted>
          {t("aql.pieces")}
        </AppText>
      </View>
      {error ? (
        <AppText
          variant="secondary"
          color={colors.danger}
          accessibilityRole="alert"
          style={styles.error}
        >
          {error}
        </AppText>
      ) : null}
    </View>
  );
}
