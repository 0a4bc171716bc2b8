import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Icon from "../../components/Icon";
import Touchable from "../../components/Touchable";
import { colors, tones } from "../../theme";
import styles from "./CaptureNotice.styles";

/** A tap runs the notice's action, if it has one, and dismisses it. */
export default function CaptureNotice({ notice, onDismiss }) {
  const { t } = useTranslation();
  const { color, surface, border } = tones[notice.tone];

  function handlePress() {
    notice.onAction?.();
    onDismiss();
  }

  return (
    <Touchable
      accessibilityLabel={notice.message}
      accessibilityHint={notice.actionLabel ?? t("common.close")}
      onPress={handlePress}
      style={[styles.notice, { backgroundColor: surface, borderColor: border }]}
    >
      <Icon
        name={notice.tone === "success" ? "checkmark-circle" : "alert-circle"}
        size={18}
        color={color}
      />
      <AppText variant="caption" style={styles.message}>
        {notice.message}
      </AppText>
      <Icon
        name={notice.onAction ? "settings-outline" : "close"}
        size={16}
        color={colors.textMuted}
      />
    </Touchable>
  );
}
