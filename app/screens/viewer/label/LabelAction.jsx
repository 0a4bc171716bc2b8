import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/AppText";
import Button from "../../../components/Button";
import Icon from "../../../components/Icon";
import { colors } from "../../../theme";
import styles from "./LabelAction.styles";

/** The button of an action from useLabelActions, or a confirmation once the report has the value. */
export default function LabelAction({ action, variant, style }) {
  const { t } = useTranslation();
  if (!action.isDone) {
    return (
      <Button
        variant={variant}
        label={t(`label.actions.${action.target}`)}
        onPress={action.run}
        style={style}
      />
    );
  }
  return (
    <View style={[styles.done, variant !== "link" && styles.framed, style]}>
      <Icon name="checkmark-circle" size={18} color={colors.success} />
      <AppText
        variant="control"
        accessibilityRole="alert"
        color={colors.success}
        style={styles.text}
      >
        {t(`label.done.${action.target}`)}
      </AppText>
    </View>
  );
}
